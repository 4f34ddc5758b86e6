import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { itemsOf } from '@/api/paging';
import { useKeptTickets } from '@/api/tickets';
import { ListRow } from '@/components/ui/list-row';

/** What the person already holds for an event, so that they don't buy it twice. */
export function OwnTickets({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  return itemsOf(useKeptTickets().data)
    .filter((ticket) => ticket.eventId === eventId && ticket.status === 'valid')
    .map(({ id, qty, tier }) => (
      <ListRow
        key={id}
        icon="qr-code-outline"
        title={t('event.yours', { count: qty })}
        detail={tier}
        onPress={() => router.push(`/ticket/${id}`)}
      />
    ));
}
