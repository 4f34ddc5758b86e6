import { formatPaise } from '@aaiye/rules/format';
import { formatShortCode } from '@aaiye/rules/short-code';
import { type Payment } from '@aaiye/schemas/payment';

import { type Db } from '../../core/database';
import { queuePushes, queueStaffPush } from '../../queries/push-queue';

function dinerWords({ status, failure, payable, cashback, restaurant }: Payment): {
  title: string;
  body: string;
} {
  const amount = formatPaise(payable);
  if (status === 'paid') {
    const earned = cashback ? ` You earned ${formatPaise(cashback)} in promo credit.` : '';
    return {
      title: `Paid ${amount}`,
      body: `Your bill at ${restaurant.name} is settled.${earned}`,
    };
  }
  const why = failure ? 'arrived after it had been closed, so it' : 'has been refunded, and';
  return {
    title: `${amount} refunded`,
    body: `Your payment for ${restaurant.name} ${why} is on its way back to you.`,
  };
}

/** Queues the pushes for the status that a payment has just taken. */
export async function announcePayment(tx: Db, payment: Payment): Promise<void> {
  const { id, userId, restaurantId, status, receiptCode, billAmount, restaurant } = payment;
  if (status === 'failed') return;
  await queuePushes(tx, [{ userId, content: { ...dinerWords(payment), path: `/payment/${id}` } }]);
  if (!receiptCode) return;
  await queueStaffPush(tx, restaurantId, {
    title: `A bill of ${formatPaise(billAmount)} was ${status}`,
    body: `${restaurant.name} · Receipt ${formatShortCode(receiptCode)}`,
    path: `/partner?restaurantId=${restaurantId}&view=payments`,
  });
}
