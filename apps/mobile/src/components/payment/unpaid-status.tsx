import { formatPaise } from '@aaiye/rules/format';
import { MINUTE_MS } from '@aaiye/rules/time';
import { type Payment } from '@aaiye/schemas/payment';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Emblem } from '@/components/ui/emblem';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useStatusAnnouncement } from '@/lib/use-announcement';
import { useNow } from '@/store/clock';

import { wasLeftUnpaid } from './outcome';

const LOOKS = {
  created: { icon: 'time-outline', tone: 'action' },
  failed: { icon: 'close', tone: 'bad' },
  left: { icon: 'remove', tone: 'neutral' },
  refunded: { icon: 'arrow-undo', tone: 'neutral' },
} as const;

interface Props {
  payment: Payment;
  status: Exclude<Payment['status'], 'paid'>;
}

/** Where the money is, for a payment that doesn't stand paid. */
export function UnpaidStatus({ payment, status }: Props): ReactNode {
  const { t } = useTranslation();
  const minutesLeft = Math.floor((Date.parse(payment.expiresAt) - useNow().getTime()) / MINUTE_MS);
  const outcome = wasLeftUnpaid(payment) ? 'left' : status;
  const meanings = {
    created: t('payment.timeLeft', { count: Math.max(1, minutesLeft) }),
    failed: `${t(`payment.failure.${payment.failure ?? 'declined'}`)} ${t('payment.ifDebited')}`,
    refunded: t(payment.failure ? 'payment.late' : 'payment.refunded', {
      amount: formatPaise(payment.payable),
    }),
  };
  const title = t(`payment.status.${outcome}`);
  // The time left changes every minute, which is no reason to interrupt.
  useStatusAnnouncement(status === 'created' ? title : `${title}. ${meanings[status]}`);
  return (
    <Column align="center" gap="sm" pad="sm" role="status" aria-live="polite">
      <Emblem {...LOOKS[outcome]} />
      <Text type="title" role="heading" centered>
        {title}
      </Text>
      <Text color="inkSoft" centered>
        {meanings[status]}
      </Text>
      {status === 'refunded' && !payment.failure && payment.cashback > 0 && (
        <Text type="small" color="inkSoft" centered>
          {t('payment.cashbackCancelled', { amount: formatPaise(payment.cashback) })}
        </Text>
      )}
    </Column>
  );
}
