import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { MyTickets } from '@/components/ticket/my-tickets';
import { Header, Screen } from '@/components/ui/screen';

export default function TicketsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('ticket.mine')} />
      <SignedInOnly icon="ticket-outline" message={t('ticket.guestHint')}>
        <MyTickets />
      </SignedInOnly>
    </Screen>
  );
}
