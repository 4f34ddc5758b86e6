import { formatPaise } from '@aaiye/rules/format';
import { type Payment } from '@aaiye/schemas/payment';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelPayment, useCollectPayment } from '@/api/payments';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';

export function OpenActions({ payment, payee }: { payment: Payment; payee: string }): ReactNode {
  const { t } = useTranslation();
  const collect = useCollectPayment();
  const cancel = useCancelPayment();
  return (
    <>
      <ErrorNotice error={collect.error ?? cancel.error} />
      <Button
        needsNetwork
        label={t('payment.payAmount', { amount: formatPaise(payment.payable) })}
        busy={collect.isPending}
        disabled={cancel.isPending}
        onPress={() => collect.mutate({ payment, description: payee })}
      />
      <Button
        needsNetwork
        compact
        look="quiet"
        label={t('payment.cancel')}
        busy={cancel.isPending}
        disabled={collect.isPending}
        onPress={() => cancel.mutate(payment.id)}
      />
    </>
  );
}
