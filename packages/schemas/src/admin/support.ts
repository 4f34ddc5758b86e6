import { z } from 'zod';

import { booking } from '../booking';
import { endpoint } from '../endpoint';
import { byId, id, text } from '../fields';
import { membership } from '../membership';
import { pageOf, pageQuery } from '../page';
import { payment } from '../payment';
import { ticket } from '../ticket';
import { user } from '../user';
import { walletApi } from '../wallet';

export const lookUp = z.object({
  text: text(1, 100).describe('A mobile number or a receipt code, as people type them'),
});

const match = z.object({ kind: z.enum(['person', 'payment']), id });
export type Match = z.infer<typeof match>;

const person = user.extend({ membership: membership.nullable() }).meta({ id: 'Person' });
export type Person = z.infer<typeof person>;

const adminPayment = payment
  .extend({
    payerName: z.string(),
    refundReason: z.string().nullable(),
    awaitsGateway: z.boolean().describe('Refunded, but the gateway has yet to return the money'),
  })
  .meta({ id: 'AdminPayment' });
export type AdminPayment = z.infer<typeof adminPayment>;

const one = { method: 'get', access: 'admin', params: byId } as const;
const theirs = { ...one, query: pageQuery };

export const supportApi = {
  lookUp: endpoint({
    method: 'post',
    path: '/admin/support/search',
    summary: 'Find a person or a payment. A POST, so that no phone number is in an address',
    access: 'admin',
    readOnly: true,
    body: lookUp,
    response: match,
  }),
  person: endpoint({
    ...one,
    path: '/admin/people/:id',
    summary: 'A person and their membership',
    response: person,
  }),
  bookings: endpoint({
    ...theirs,
    path: '/admin/people/:id/bookings',
    summary: "A person's bookings, latest first",
    response: pageOf(booking),
  }),
  payments: endpoint({
    ...theirs,
    path: '/admin/people/:id/payments',
    summary: "A person's payments, newest first",
    response: pageOf(payment),
  }),
  tickets: endpoint({
    ...theirs,
    path: '/admin/people/:id/tickets',
    summary: "A person's tickets, latest first",
    response: pageOf(ticket),
  }),
  wallet: endpoint({
    ...theirs,
    path: '/admin/people/:id/wallet',
    summary: "A person's promo credit and its ledger, newest first",
    response: walletApi.get.response,
  }),
  payment: endpoint({
    ...one,
    path: '/admin/payments/:id',
    summary: "Anyone's payment",
    response: adminPayment,
  }),
};
