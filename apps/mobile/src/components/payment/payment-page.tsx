import { formatPaise } from '@aaiye/rules/format';
import { type Payment } from '@aaiye/schemas/payment';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ActionBar, Body, Header } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { leaveScreen } from '@/lib/navigation';
import { markOutcomeSeen } from '@/store/unseen-payments';

import { OpenActions } from './open-actions';
import { payeeOf } from './payee';
import { Receipt } from './receipt';
import { UnpaidStatus } from './unpaid-status';

interface Props {
  payment: Payment;
  onRetry: () => void;
  /** Shown in place of the status until the payment ends. */
  whileOpen?: ReactNode;
  /** Where a paid one leads, if not back. */
  oncePaid?: ButtonProps;
  /** What was bought, and its totals. */
  children: ReactNode;
}

export function PaymentPage({ payment, onRetry, whileOpen, oncePaid, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, status, cashback, promoUsed } = payment;
  const payee = payeeOf(payment);
  const isPaid = status === 'paid';
  const hasEnded = status !== 'created';
  const credited = isPaid ? cashback : promoUsed;
  useEffect(() => {
    if (hasEnded) markOutcomeSeen(id);
  }, [id, hasEnded]);

  return (
    <>
      <Header
        title={t(isPaid ? 'payment.receipt' : 'payment.title')}
        subtitle={isPaid ? undefined : payee}
      />
      <Body>
        <Column gap="md">
          {isPaid ? (
            <Receipt payment={payment} payee={payee} />
          ) : (
            (!hasEnded && whileOpen) || <UnpaidStatus payment={payment} status={status} />
          )}
          {hasEnded && credited > 0 && (
            <Card>
              <ListRow
                icon="wallet-outline"
                title={t(isPaid ? 'payment.earned' : 'payment.creditBack', {
                  amount: formatPaise(credited),
                })}
                detail={t('payment.seeWallet')}
                onPress={() => router.push('/wallet')}
              />
            </Card>
          )}
          {children}
        </Column>
      </Body>
      <ActionBar>
        {status === 'created' && <OpenActions payment={payment} payee={payee} />}
        {status === 'failed' && <Button label={t('common.retry')} onPress={onRetry} />}
        {(isPaid || status === 'refunded') && (
          <Button label={t('payment.done')} onPress={leaveScreen} {...(isPaid && oncePaid)} />
        )}
      </ActionBar>
    </>
  );
}
