import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TicketsWhen, useTickets } from '@/api/tickets';
import { Beside } from '@/components/ui/beside';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Segments } from '@/components/ui/segments';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { momentLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';

import { PERFORATED, Perforation } from './perforation';
import { TicketBadge } from './ticket-badge';
import { TicketRow } from './ticket-row';

const VIEWS: TicketsWhen[] = ['upcoming', 'past'];

export function MyTickets(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [when, setWhen] = useState<TicketsWhen>('upcoming');

  return (
    <PagedList
      query={useTickets(when)}
      header={
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(`ticket.${value}`) }))}
          value={when}
          onChange={setWhen}
        />
      }
      renderItem={(ticket) => (
        <Card style={PERFORATED} onPress={() => router.push(`/ticket/${ticket.id}`)}>
          <TicketRow event={ticket.event}>
            <Text type="small" color="inkSoft">
              {momentLabel(ticket.event.startsAt, now)}
            </Text>
          </TicketRow>
          <Perforation />
          <Beside aside={<TicketBadge ticket={ticket} />}>
            <Text type="strong">{t('ticket.line', { qty: ticket.qty, tier: ticket.tier })}</Text>
          </Beside>
        </Card>
      )}
      skeleton={<RowsSkeleton />}
      empty={
        <EmptyState
          icon="ticket-outline"
          title={t(`ticket.none.${when}`)}
          message={t('ticket.noneHint')}
          action={{ label: t('ticket.find'), onPress: () => router.dismissTo('/events') }}
        />
      }
    />
  );
}
