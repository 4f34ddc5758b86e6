import { type Bill } from '@aaiye/rules/bill';
import { formatPaise } from '@aaiye/rules/format';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Totals } from '@/components/payment/totals';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/stack';

import { discountLabel, whyItWon } from './discount-words';

export function BillBreakdown({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  const [best] = bill.discounts;
  return (
    <Totals
      price={{ label: t('bill.total'), amount: bill.billAmount }}
      discount={
        best && {
          label: discountLabel(best.source, best.percent),
          amount: best.amount,
          reason: whyItWon(best, bill.discounts),
        }
      }
      promoUsed={bill.promoUsed}
      payable={bill.payable}
    >
      {bill.cashback > 0 && (
        <Row>
          <Badge
            tone="good"
            icon="sparkles"
            label={t('payment.willEarn', { amount: formatPaise(bill.cashback) })}
          />
        </Row>
      )}
    </Totals>
  );
}
