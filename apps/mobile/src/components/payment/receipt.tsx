import { formatDay, formatPaise, formatTime } from '@aaiye/rules/format';
import { formatShortCode } from '@aaiye/rules/short-code';
import { dayOf, timeOf } from '@aaiye/rules/time';
import { type Payment } from '@aaiye/schemas/payment';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText } from '@/components/ui/text-growth';
import { useStatusAnnouncement } from '@/lib/use-announcement';

/** What the diner holds up for the staff. */
export function Receipt({ payment, payee }: { payment: Payment; payee: string }): ReactNode {
  const { t } = useTranslation();
  const paidAt = new Date(payment.paidAt ?? payment.createdAt);
  const saved = payment.discount + payment.promoUsed;
  useStatusAnnouncement(`${t('payment.status.paid')} ${formatPaise(payment.payable)}. ${payee}`);
  return (
    <Card>
      {/* The code must stay in sight, without scrolling. */}
      <LimitedText>
        <Column align="center" gap="xs" role="status">
          <Emblem small icon="checkmark" tone="good" />
          <Text type="rounded" color="good" role="heading">
            {t('payment.status.paid')}
          </Text>
          <Text type="hero">{formatPaise(payment.payable)}</Text>
          <Text type="lead" centered>
            {payee}
          </Text>
          <Text
            color="inkSoft"
            centered
          >{`${formatDay(dayOf(paidAt), 'EEE, d MMM yyyy')}, ${formatTime(timeOf(paidAt))}`}</Text>
          {saved > 0 && (
            <Badge
              tone="good"
              icon="pricetag"
              label={t('payment.saved', { amount: formatPaise(saved) })}
            />
          )}
        </Column>
        <Divider />
        <Column align="center" gap="xxs">
          <Text type="eyebrow" color="inkSoft">
            {t('payment.code')}
          </Text>
          <Text type="title" selectable centered>
            {payment.receiptCode && formatShortCode(payment.receiptCode)}
          </Text>
          <Text type="small" color="inkSoft" centered>
            {t(payment.tickets ? 'ticket.receiptHint' : 'payment.codeHint')}
          </Text>
        </Column>
      </LimitedText>
    </Card>
  );
}
