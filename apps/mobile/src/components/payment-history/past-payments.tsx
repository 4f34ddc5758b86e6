import { formatPaise } from '@aaiye/rules/format';
import { type Payment } from '@aaiye/schemas/payment';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaymentHistory } from '@/api/payment-history';
import { payeeOf } from '@/components/payment/payee';
import { Beside } from '@/components/ui/beside';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { momentLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';

import { PaymentStatusBadge } from './status-badge';

function PastPayment({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const saved = payment.status === 'paid' ? payment.billAmount - payment.payable : 0;
  return (
    <Card onPress={() => router.push(`/payment/${payment.id}`)}>
      <Beside align="flex-start" aside={<Text type="rounded">{formatPaise(payment.payable)}</Text>}>
        <Text type="strong" numberOfLines={2}>
          {payeeOf(payment)}
        </Text>
        <Text type="small" color="inkSoft">
          {momentLabel(payment.paidAt ?? payment.createdAt, now)}
        </Text>
      </Beside>
      <Row gap="sm" justify="space-between" wrap>
        <PaymentStatusBadge payment={payment} />
        {saved > 0 && (
          <Text type="smallStrong" color="good">
            {t('paymentHistory.saved', { amount: formatPaise(saved) })}
          </Text>
        )}
      </Row>
    </Card>
  );
}

export function PastPayments(): ReactNode {
  const { t } = useTranslation();
  const query = usePaymentHistory();
  return (
    <PagedList
      query={query}
      renderItem={(payment) => <PastPayment payment={payment} />}
      skeleton={<RowsSkeleton />}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t('paymentHistory.none')}
          message={t('paymentHistory.noneHint')}
          action={{ label: t('paymentHistory.find'), onPress: () => router.navigate('/search') }}
        />
      }
    />
  );
}
