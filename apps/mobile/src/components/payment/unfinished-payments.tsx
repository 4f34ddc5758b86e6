import { formatPaise } from '@aaiye/rules/format';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnfinishedPayments } from '@/api/payments';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

import { payeeOf } from './payee';

interface Props {
  restaurantId?: string;
  eventId?: string;
}

/** Leads back to payments left midway, so that nobody pays twice. */
export function UnfinishedPayments({ restaurantId, eventId }: Props): ReactNode {
  const { t } = useTranslation();
  return useUnfinishedPayments()
    .filter((payment) => !restaurantId || payment.restaurantId === restaurantId)
    .filter((payment) => !eventId || payment.tickets?.eventId === eventId)
    .map((payment) => ({ ...payment, payee: payeeOf(payment) }))
    .map(({ id, status, payable, payee }) => (
      <Notice
        key={id}
        tone={status === 'paid' ? 'good' : 'neutral'}
        icon={status === 'paid' ? 'checkmark-circle' : 'time-outline'}
        title={t(`payment.unfinished.${status}`, { amount: formatPaise(payable) })}
        message={payee}
      >
        <Button
          compact
          look="tinted"
          label={t(status === 'paid' ? 'payment.viewReceipt' : 'payment.view')}
          onPress={() => router.push(`/payment/${id}`)}
        />
      </Notice>
    ));
}
