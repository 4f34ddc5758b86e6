import { formatPaise } from '@aaiye/rules/format';
import { formatShortCode } from '@aaiye/rules/short-code';
import { type Payment } from '@aaiye/schemas/payment';
import { type PushContent } from '@aaiye/schemas/push';

import { type Db } from '../../core/database';
import { getCancelReason } from '../../queries/events/events';
import { queueMessages, queueStaffPush } from '../../queries/messages/queue';

type Words = Pick<PushContent, 'title' | 'body'>;

function refundWords({ failure, payable }: Payment, paidFor: string): Words {
  const why = failure ? 'arrived after it had been closed, so it' : 'has been refunded, and';
  return {
    title: `${formatPaise(payable)} refunded`,
    body: `Your payment for ${paidFor} ${why} is on its way back to you.`,
  };
}

function billWords(payment: Payment, restaurantName: string): Words {
  const { status, payable, cashback } = payment;
  if (status !== 'paid') return refundWords(payment, restaurantName);
  const earned = cashback ? ` You earned ${formatPaise(cashback)} in promo credit.` : '';
  return {
    title: `Paid ${formatPaise(payable)}`,
    body: `Your bill at ${restaurantName} is settled.${earned}`,
  };
}

async function ticketWords(
  tx: Db,
  payment: Payment,
  { eventId, title, tier, qty }: NonNullable<Payment['tickets']>,
): Promise<Words> {
  const { status, payable } = payment;
  const what = `${qty} × ${tier} for ${title}`;
  if (status === 'paid') return { title: 'Your ticket is ready', body: what };
  const reason = await getCancelReason(tx, eventId);
  if (reason) {
    const refund = payable ? `Your ${formatPaise(payable)} is refunded. ` : '';
    return { title: `${title} is cancelled`, body: `${refund}${reason}` };
  }
  return payable ? refundWords(payment, title) : { title: 'Your ticket is cancelled', body: what };
}

/** Queues the pushes and the mail for the status that a payment has just taken. */
export async function announcePayment(tx: Db, payment: Payment): Promise<void> {
  const { id, userId, restaurantId, status, receiptCode, restaurant, tickets } = payment;
  if (status === 'failed') return;
  const path = tickets?.ticketId ? `/ticket/${tickets.ticketId}` : `/payment/${id}`;
  const isRefund = status === 'refunded';
  const topic = isRefund ? 'always' : 'payments';
  const mail = { paymentId: id, isRefund };
  const tell = (words: Words): Promise<void> =>
    queueMessages(tx, [{ userId, topic, content: { ...words, path }, mail }]);

  if (tickets) await tell(await ticketWords(tx, payment, tickets));
  if (!restaurant || !restaurantId) return;
  await tell(billWords(payment, restaurant.name));
  if (!receiptCode) return;
  await queueStaffPush(tx, restaurantId, isRefund ? 'always' : 'partnerPayments', {
    title: `A bill of ${formatPaise(payment.billAmount)} was ${status}`,
    body: `${restaurant.name} · Receipt ${formatShortCode(receiptCode)}`,
    path: `/partner?restaurantId=${restaurantId}&view=payments`,
  });
}
