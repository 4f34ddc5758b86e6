import { lightScheme } from '@aaiye/design-tokens/colors';
import { formatShortCode } from '@aaiye/rules/short-code';
import { type Ticket } from '@aaiye/schemas/ticket';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Emblem } from '@/components/ui/emblem';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText } from '@/components/ui/text-growth';
import { momentLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';
import { radii, sizes, space } from '@/theme';

export function TicketCode({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { status, qrCode, shortCode, lastAdmittedAt, event } = ticket;

  if (status === 'refunded' || event.cancelledAt)
    return (
      <Column align="center" gap="md" pad="lg">
        <Emblem icon="arrow-undo" tone="neutral" />
        <Text color="inkSoft" centered>
          {t('ticket.refundedHint')}
        </Text>
      </Column>
    );

  return (
    <Column align="center" gap="xs">
      <View
        accessible
        role="img"
        aria-label={t('ticket.qrCode')}
        style={[styles.paper, status === 'used' && styles.spent]}
      >
        <QRCode
          value={qrCode}
          size={sizes.qrCode}
          color={lightScheme.ink}
          backgroundColor={lightScheme.page}
        />
      </View>
      <LimitedText>
        <Text type="title" selectable centered style={styles.shortCode}>
          {formatShortCode(shortCode)}
        </Text>
      </LimitedText>
      {status === 'valid' && !event.onlineOnly && (
        <Text type="small" color="inkSoft" centered>
          {t('ticket.showHint')}
        </Text>
      )}
      {status === 'used' && lastAdmittedAt && (
        <Text type="smallStrong" centered>
          {t('ticket.usedAt', { when: momentLabel(lastAdmittedAt, now) })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark on white with a quiet margin, whatever the theme.
  paper: { padding: space.xxl, borderRadius: radii.field, backgroundColor: lightScheme.page },
  spent: { opacity: 0.25 },
  shortCode: { letterSpacing: space.xxs, marginTop: space.xs },
});
