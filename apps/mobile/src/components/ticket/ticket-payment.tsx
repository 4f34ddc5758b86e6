import { type Payment } from '@aaiye/schemas/payment';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefreshKeptTickets } from '@/api/tickets';
import { PaymentPage } from '@/components/payment/payment-page';
import { Totals } from '@/components/payment/totals';
import { Notice } from '@/components/ui/notice';

import { HoldCountdown } from './hold-countdown';

interface Props {
  payment: Payment;
  tickets: NonNullable<Payment['tickets']>;
}

export function TicketPayment({ payment, tickets }: Props): ReactNode {
  const { t } = useTranslation();
  const { status, billAmount, promoUsed, payable } = payment;
  const { eventId, tier, qty, ticketId } = tickets;
  useRefreshKeptTickets(ticketId);

  const retry = (): void =>
    router.dismissTo({
      pathname: '/event/[id]',
      params: { id: eventId, tier, qty, usePromo: String(promoUsed > 0) },
    });
  return (
    <PaymentPage
      payment={payment}
      onRetry={retry}
      whileOpen={<HoldCountdown until={payment.expiresAt} qty={qty} />}
      oncePaid={{
        icon: 'qr-code-outline',
        label: t('ticket.view'),
        onPress: () => router.dismissTo(`/ticket/${ticketId}`),
      }}
    >
      {status === 'failed' && <Notice icon="ticket-outline" title={t('ticket.hold.released')} />}
      <Totals
        price={{ label: t('ticket.line', { qty, tier }), amount: billAmount }}
        promoUsed={promoUsed}
        payable={payable}
        isPaid={status === 'paid' || status === 'refunded'}
      />
    </PaymentPage>
  );
}
