import { formatPaise } from '@aaiye/rules/format';
import { type Losses } from '@aaiye/schemas/privacy';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

export function LossList({ losses }: { losses: Losses }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'privacy.deletion' });
  const { credit, bookings, tickets, membership, hasRole } = losses;
  return (
    <Card>
      {credit > 0 && (
        <ListRow
          icon="wallet-outline"
          title={t('credit', { amount: formatPaise(credit) })}
          detail={t('creditHint')}
        />
      )}
      {bookings > 0 && (
        <ListRow
          icon="calendar-outline"
          title={t('bookings', { count: bookings })}
          detail={t('bookingsHint', { count: bookings })}
        />
      )}
      {tickets > 0 && (
        <ListRow
          icon="ticket-outline"
          title={t('tickets', { count: tickets })}
          detail={t('ticketsHint')}
        />
      )}
      {membership && (
        <ListRow icon="diamond-outline" title={t('membership')} detail={t('membershipHint')} />
      )}
      {hasRole && <ListRow icon="storefront-outline" title={t('role')} detail={t('roleHint')} />}
      <ListRow icon="receipt-outline" title={t('history')} detail={t('historyHint')} />
    </Card>
  );
}
