import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTicket } from '@/api/tickets';
import { SignedInOnly } from '@/components/account/signed-in-only';
import { TicketPage } from '@/components/ticket/ticket-page';
import { QueryScreen } from '@/components/ui/query-screen';
import { SlipSkeleton } from '@/components/ui/skeleton';
import { sizes } from '@/theme';

export default function TicketRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly isScreen icon="ticket-outline" message={t('ticket.guestHint')}>
      <QueryScreen
        query={useTicket(id)}
        title={t('ticket.title')}
        skeleton={<SlipSkeleton mark={sizes.qrCode} />}
      >
        {(ticket) => <TicketPage ticket={ticket} />}
      </QueryScreen>
    </SignedInOnly>
  );
}
