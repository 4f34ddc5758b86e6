import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePayment } from '@/api/payments';
import { SignedInOnly } from '@/components/account/signed-in-only';
import { BillPayment } from '@/components/bill/bill-payment';
import { TicketPayment } from '@/components/ticket/ticket-payment';
import { QueryScreen } from '@/components/ui/query-screen';
import { SlipSkeleton } from '@/components/ui/skeleton';
import { sizes } from '@/theme';

export default function PaymentRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, ...choices } = useLocalSearchParams<{
    id: string;
    offerId?: string;
    covered?: string;
  }>();
  return (
    <SignedInOnly isScreen icon="receipt-outline" message={t('paymentHistory.guestHint')}>
      <QueryScreen
        query={usePayment(id)}
        title={t('payment.title')}
        skeleton={<SlipSkeleton mark={sizes.emblem} />}
      >
        {(payment) =>
          payment.tickets ? (
            <TicketPayment payment={payment} tickets={payment.tickets} />
          ) : (
            <BillPayment payment={payment} choices={choices} />
          )
        }
      </QueryScreen>
    </SignedInOnly>
  );
}
