import { formatPaise } from '@aaiye/rules/format';
import { type Payment } from '@aaiye/schemas/payment';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentPage } from '@/components/payment/payment-page';
import { Totals } from '@/components/payment/totals';

import { discountLabel } from './discount-words';

interface Props {
  payment: Payment;
  /** What the diner chose on the bill, which the payment doesn't record. */
  choices: { offerId?: string; covered?: string };
}

export function BillPayment({ payment, choices }: Props): ReactNode {
  const { t } = useTranslation();
  const { billAmount, discount, discountSource, discountPercent, promoUsed, payable } = payment;
  const retry = (): void =>
    router.replace({
      pathname: '/restaurant/[id]/pay',
      params: {
        ...choices,
        id: payment.restaurantId ?? '',
        amount: formatPaise(billAmount).replace(/[₹,]/g, ''),
        usePromo: String(promoUsed > 0),
      },
    });
  return (
    <PaymentPage payment={payment} onRetry={retry}>
      <Totals
        price={{ label: t('bill.total'), amount: billAmount }}
        discount={
          discountSource
            ? { label: discountLabel(discountSource, discountPercent), amount: discount }
            : undefined
        }
        promoUsed={promoUsed}
        payable={payable}
        isPaid={payment.status === 'paid' || payment.status === 'refunded'}
      />
    </PaymentPage>
  );
}
