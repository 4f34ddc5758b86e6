import { MAX_TICKETS_PER_ORDER } from '@aaiye/rules/tickets';
import { z } from 'zod';

import { endpoint } from './endpoint';
import { eventSummary, tierFields } from './event';
import { byId, id, instant, wholeNumber } from './fields';
import { pageOf, whenQuery } from './page';
import { payment, paymentRequest } from './payment';

export const ticketCount = wholeNumber(1, MAX_TICKETS_PER_ORDER);

export const ticketFields = z.object({
  id,
  userId: id,
  eventId: id,
  tier: z.string(),
  qty: z.int(),
  promoUsed: z.int(),
  paymentId: id,
  qrCode: z.string().describe('The random token that the QR code holds'),
  shortCode: z.string().describe('What staff can type in its place'),
  status: z.enum(['valid', 'used', 'refunded']),
  admitted: z.int().describe('How many of the group are in'),
  lastAdmittedAt: instant.nullable(),
});

export const ticket = ticketFields
  .extend({
    event: eventSummary,
    joinUrl: z.string().nullable().describe('For an online event, unless refunded'),
  })
  .meta({ id: 'Ticket' });
export type Ticket = z.infer<typeof ticket>;

const ticketOrder = paymentRequest
  .pick({ usePromo: true, expectedPayable: true })
  .extend({ eventId: id, tier: tierFields.shape.name, qty: ticketCount });
export type TicketOrder = z.infer<typeof ticketOrder>;

export const ticketApi = {
  order: endpoint({
    method: 'post',
    path: '/tickets',
    summary:
      "Hold seats and open their payment, replacing the caller's open order. Free ones are paid at once",
    access: 'user',
    body: ticketOrder,
    response: payment,
    creates: true,
    idempotent: true,
    conflicts: ['sold_out', 'too_many_tickets', 'sales_closed', 'payments_off', 'amount_changed'],
  }),
  list: endpoint({
    method: 'get',
    path: '/tickets',
    summary: "The caller's tickets",
    access: 'user',
    query: whenQuery,
    response: pageOf(ticket),
  }),
  get: endpoint({
    method: 'get',
    path: '/tickets/:id',
    summary: "One of the caller's tickets",
    access: 'user',
    params: byId,
    response: ticket,
  }),
};
