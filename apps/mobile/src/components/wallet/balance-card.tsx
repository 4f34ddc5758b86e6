import { formatDay, formatPaise } from '@aaiye/rules/format';
import { type WalletSummary } from '@aaiye/schemas/wallet';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandMark } from '@/components/ui/brand-mark';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-growth';
import { radii, sizes, themedStyles } from '@/theme';

export function BalanceCard({ summary }: { summary: WalletSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { balance, held, nextExpiry } = summary;
  return (
    <Column gap="md" pad="xl" role="group" aria-label={t('wallet.balance')} style={styles.card}>
      <Row gap="md">
        <Column grow>
          <Text type="eyebrow" color="onNightSoft">
            {t('wallet.balance')}
          </Text>
          <Text type="hero" color="onNight">
            {formatPaise(balance)}
          </Text>
        </Column>
        {!isCramped && <BrandMark size={sizes.target} />}
      </Row>
      {held > 0 && (
        <Text type="small" color="onNightSoft">
          {t('wallet.held', { amount: formatPaise(held) })}
        </Text>
      )}
      {nextExpiry && (
        <Text type="smallStrong" color="onNight">
          {t('wallet.expiresNext', {
            amount: formatPaise(nextExpiry.amount),
            day: formatDay(nextExpiry.expiresAt, 'd MMMM'),
          })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.night },
}));
