import { formatPaise, formatTime } from '@aaiye/rules/format';
import { formatShortCode } from '@aaiye/rules/short-code';
import { timeOf } from '@aaiye/rules/time';
import { type PartnerPayment } from '@aaiye/schemas/takings';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentStatusBadge } from '@/components/payment-history/status-badge';
import { Card, Divider } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { dotted } from '@/lib/text';

/** An amount that drops below its label stays in the column of amounts. */
const AT_END = { marginLeft: 'auto' } as const;

/** Leads with the code, which a waiter holds against the one on the guest's phone. */
export function PaidBillCard({ payment }: { payment: PartnerPayment }): ReactNode {
  const { t } = useTranslation();
  const isRefunded = payment.status === 'refunded';
  const lines = [
    ['bill', payment.billAmount],
    [payment.discountSource === 'membership' ? 'membership' : 'offer', -payment.discount],
    ['promo', -payment.promoUsed],
    ['guestPaid', payment.payable],
  ] as const;
  return (
    <Card>
      <Column gap="md" role="group" aria-label={payment.guestName}>
        <Column>
          <Row gap="sm" justify="space-between" wrap>
            <Text type="title" color={isRefunded ? 'inkSoft' : 'ink'}>
              {formatShortCode(payment.receiptCode)}
            </Text>
            <PaymentStatusBadge payment={payment} />
          </Row>
          <Text>{dotted(payment.guestName, formatTime(timeOf(new Date(payment.paidAt))))}</Text>
        </Column>
        <Column gap="xs">
          {lines
            .filter(([, amount]) => amount !== 0)
            .map(([name, amount]) => (
              <Row key={name} gap="xs" wrap>
                <Text type="small" color="inkSoft">
                  {t(`partner.payments.${name}`)}
                </Text>
                <Text type="smallStrong" style={AT_END}>
                  {formatPaise(amount)}
                </Text>
              </Row>
            ))}
        </Column>
        <Divider />
        <Row gap="sm" wrap>
          <Text type="strong">
            {t(isRefunded ? 'partner.payments.nothingOwed' : 'partner.payments.owed')}
          </Text>
          <Text type="heading" style={AT_END}>
            {formatPaise(isRefunded ? 0 : payment.owed)}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}
