import { type Discount } from '@aaiye/rules/bill';
import { formatPaise } from '@aaiye/rules/format';
import { t } from 'i18next';

import { offerHeadline } from '@/components/offer/offer-headline';

export function discountLabel(source: Discount['source'], percent: number | null): string {
  return source === 'membership'
    ? t('bill.memberDiscount', { percent })
    : offerHeadline({ type: source, percent });
}

export function whyItWon(winner: Discount, discounts: Discount[]): string {
  // A booked offer that also runs today is listed twice, and is no rival to itself.
  const rival = discounts.find(({ offerId }) => offerId !== winner.offerId);
  if (!rival) return t('bill.why.only');
  return t(rival.amount === winner.amount ? 'bill.why.tied' : 'bill.why.larger', {
    other: discountLabel(rival.source, rival.percent),
    amount: formatPaise(rival.amount),
  });
}
