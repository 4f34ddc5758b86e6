import { BRAND } from '@aaiye/rules/brand';
import { formatDay, formatPaise } from '@aaiye/rules/format';
import { formatShortCode } from '@aaiye/rules/short-code';
import { dayOf } from '@aaiye/rules/time';
import { type Payment } from '@aaiye/schemas/payment';
import { type Ticket } from '@aaiye/schemas/ticket';
import { toBuffer } from 'qrcode';

import { type Db } from '../../core/database';
import { found } from '../../core/errors';
import { findTicket } from '../../queries/events/tickets';
import { type MailContent } from '../../queries/messages/queue';
import { findPayment } from '../../queries/payments/payments';
import { formatMoment } from '../events/moment';
import { type Letter, type Line, writeMail, type WrittenMail } from './letter';

type Details = Omit<Letter, 'title' | 'body'>;

const HOW_TO_STOP = `You choose what ${BRAND.name} sends you in the app, under Profile, then Notifications.`;

/** The lines that have a value. */
function linesOf(values: Record<string, string | null>): Line[] {
  return Object.entries(values).filter((line): line is Line => Boolean(line[1]));
}

function amountsOf({ tickets, billAmount, discount, promoUsed, payable }: Payment): Line[] {
  if (!billAmount) return [];
  const less = (paise: number): string | null => (paise ? `−${formatPaise(paise)}` : null);
  return linesOf({
    [tickets ? 'Tickets' : 'Bill']: formatPaise(billAmount),
    Discount: less(discount),
    'Promo credit': less(promoUsed),
    Paid: formatPaise(payable),
  });
}

function recordOf({ receiptCode, paidAt }: Payment): Line[] {
  return linesOf({
    Receipt: receiptCode && formatShortCode(receiptCode),
    'Paid on': paidAt && formatDay(dayOf(new Date(paidAt)), 'd MMMM yyyy'),
  });
}

function receiptDetails(payment: Payment): Details {
  return {
    subject: `Your receipt from ${payment.restaurant?.name}`,
    facts: recordOf(payment),
    amounts: amountsOf(payment),
    footnote: HOW_TO_STOP,
  };
}

async function ticketDetails(payment: Payment, ticket: Ticket, news: string): Promise<Details> {
  const { event, qrCode, shortCode, qty, tier, joinUrl } = ticket;
  return {
    subject: news.includes(event.title) ? news : `${news}: ${event.title}`,
    qrCode: await toBuffer(qrCode, { scale: 12 }),
    code: ['Ticket code', formatShortCode(shortCode)],
    facts: linesOf({
      When: formatMoment(event.startsAt),
      Where: event.venue,
      'Join at': joinUrl,
      Admits: `${qty} × ${tier}`,
    }),
    amounts: amountsOf(payment),
    footnote: `Whoever shows this code gets in, so keep it to your group. ${HOW_TO_STOP}`,
  };
}

function refundDetails(payment: Payment, news: string): Details {
  return {
    subject: news,
    facts: payment.payable ? recordOf(payment) : [],
    amounts: payment.payable ? [['Refunded', formatPaise(payment.payable)]] : [],
    footnote: 'We always tell you about refunds and cancellations.',
  };
}

async function detailsOf(db: Db, { paymentId, isRefund, title }: MailContent): Promise<Details> {
  const payment = found(await findPayment(db, paymentId), 'payment');
  if (isRefund) return refundDetails(payment, title);
  if (!payment.tickets) return receiptDetails(payment);
  return ticketDetails(payment, found(await findTicket(db, paymentId), 'ticket'), title);
}

/** A mail opens with the words of its push, and adds what is worth keeping. */
export async function writePaymentMail(db: Db, content: MailContent): Promise<WrittenMail> {
  return writeMail({ title: content.title, body: content.body, ...(await detailsOf(db, content)) });
}
