import { z } from 'zod';

import { billRequest, breakdown, paise } from './bill';
import { endpoint } from './endpoint';
import { eventFields } from './event';
import { byId, id, instant, nothing } from './fields';
import { offer } from './offer';
import { pageOf, pageQuery } from './page';
import { restaurantFields } from './restaurant';

const status = z.enum(['created', 'paid', 'failed', 'refunded']);

export const paymentFields = z.object({
  id,
  userId: id,
  restaurantId: id.nullable().describe('Null for tickets'),
  ...breakdown.shape,
  discountSource: z.enum(['membership', ...offer.shape.type.options]).nullable(),
  discountPercent: z.int().nullable(),
  gatewayOrderId: z.string().nullable().describe('Null for free tickets'),
  status,
  failure: z
    .enum(['declined', 'cancelled', 'abandoned'])
    .nullable()
    .describe('Why it failed. On a refunded payment it means that the money came too late'),
  receiptCode: z.string().nullable().describe('Given when it is paid'),
  createdAt: instant,
  expiresAt: instant.describe('When it is abandoned, if still open'),
  paidAt: instant.nullable(),
  refundedAt: instant.nullable(),
});

const orderedTickets = eventFields.pick({ title: true, picture: true, category: true }).extend({
  eventId: id,
  tier: z.string(),
  qty: z.int(),
  ticketId: id.nullable().describe('Null until it is paid'),
});

export const payment = paymentFields
  .extend({
    restaurant: restaurantFields
      .pick({ name: true, locality: true, cuisines: true, photos: true })
      .nullable(),
    tickets: orderedTickets.nullable().describe('Null for a bill'),
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof payment>;

export const paymentRequest = billRequest.extend({
  expectedPayable: paise
    .nullish()
    .describe('What the diner saw. If it has changed, nothing is charged'),
});
export type PaymentRequest = z.infer<typeof paymentRequest>;

const paymentsQuery = pageQuery.extend({ status: status.optional() });
export type PaymentsQuery = z.infer<typeof paymentsQuery>;

export const paymentApi = {
  create: endpoint({
    method: 'post',
    path: '/payments',
    summary: 'Open a payment for a bill, holding its promo credit',
    access: 'user',
    body: paymentRequest,
    response: payment,
    creates: true,
    idempotent: true,
    conflicts: ['payments_off', 'pays_at_table', 'amount_changed'],
  }),
  list: endpoint({
    method: 'get',
    path: '/payments',
    summary: "The caller's payments, newest first",
    access: 'user',
    query: paymentsQuery,
    response: pageOf(payment),
  }),
  get: endpoint({
    method: 'get',
    path: '/payments/:id',
    summary: "One of the caller's payments. The gateway is asked about an open one",
    access: 'user',
    params: byId,
    response: payment,
  }),
  report: endpoint({
    method: 'post',
    path: '/payments/:id/outcome',
    summary: 'Say how collecting went. The server asks the gateway, whose word decides',
    access: 'user',
    neverLimited: true,
    params: byId,
    body: z.object({ outcome: z.enum(['paid', 'failed']) }),
    response: payment,
  }),
  callback: endpoint({
    method: 'post',
    path: '/payments/callback',
    summary: "The gateway's notice of a change. It only prompts the server to ask the gateway",
    access: 'public',
    neverLimited: true,
    body: z.looseObject({}),
    response: nothing,
    conflicts: ['payments_off'],
  }),
};
