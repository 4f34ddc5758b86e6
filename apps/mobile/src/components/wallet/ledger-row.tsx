import { formatDay, formatPaise } from '@aaiye/rules/format';
import { dayOf } from '@aaiye/rules/time';
import { type LedgerLine } from '@aaiye/schemas/wallet';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { nameOfDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

const ICONS = {
  cashback: 'gift-outline',
  billRedeem: 'restaurant-outline',
  ticketRedeem: 'ticket-outline',
  expiry: 'hourglass-outline',
  refund: 'arrow-undo-outline',
} as const;

export function LedgerRow({ line }: { line: LedgerLine }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { kind, amount, place, expiresAt, refId } = line;
  const isCredit = amount > 0;
  const dates = dotted(
    nameOfDay(dayOf(new Date(line.createdAt)), now),
    isCredit && expiresAt && t('wallet.useBy', { day: formatDay(expiresAt, 'd MMM') }),
  );
  return (
    <ListRow
      icon={ICONS[kind]}
      title={t(`wallet.lines.${kind === 'refund' && !isCredit ? 'takenBack' : kind}`)}
      detail={place ? `${place}\n${dates}` : dates}
      onPress={kind === 'expiry' ? undefined : () => router.push(`/payment/${refId}`)}
      amount={
        <Text type="rounded" color={isCredit ? 'good' : 'ink'}>
          {(isCredit ? '+' : '') + formatPaise(amount)}
        </Text>
      }
    />
  );
}
