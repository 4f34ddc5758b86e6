import { formatPaise } from '@aaiye/rules/format';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnfinishedPayments } from '@/api/payments';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

/** Leads back to payments left midway, so that nobody pays twice. */
export function UnfinishedPayments({ restaurantId }: { restaurantId?: string }): ReactNode {
  const { t } = useTranslation();
  return useUnfinishedPayments()
    .filter((payment) => !restaurantId || payment.restaurantId === restaurantId)
    .map(({ id, status, payable, restaurant }) => (
      <Notice
        key={id}
        tone={status === 'paid' ? 'good' : 'neutral'}
        icon={status === 'paid' ? 'checkmark-circle' : 'time-outline'}
        title={t(`payment.unfinished.${status}`, { amount: formatPaise(payable) })}
        message={restaurant?.name}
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
