import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, id, instant } from '../fields';
import { pageOf, pageQuery } from '../page';
import { period } from './period';

export const statementLine = z.object({
  paymentId: id,
  kind: z.enum(['payment', 'refund']).describe("A refund's amounts are negative"),
  at: instant,
  receiptCode: z.string(),
  billAmount: z.int(),
  discount: z.int(),
  payable: z.int(),
  promoUsed: z.int(),
  owed: z.int(),
  refundReason: z.string().nullable(),
});
export type StatementLine = z.infer<typeof statementLine>;

const statement = z.object({
  restaurant: z.object({ name: z.string(), locality: z.string(), city: z.string() }),
  payments: z.int(),
  earned: z.int(),
  refunds: z.int(),
  refunded: z.int().describe('Zero or less'),
  owed: z.int().describe('`earned` plus `refunded`'),
});
export type Statement = z.infer<typeof statement>;

export const adminStatementApi = {
  get: endpoint({
    method: 'get',
    path: '/admin/restaurants/:id/statement',
    summary: 'What a restaurant is owed for a period',
    access: 'admin',
    params: byId,
    query: period,
    response: statement,
  }),
  lines: endpoint({
    method: 'get',
    path: '/admin/restaurants/:id/statement/lines',
    summary: "A statement's payments and refunds, oldest first",
    access: 'admin',
    params: byId,
    query: period.safeExtend(pageQuery.shape),
    response: pageOf(statementLine),
  }),
  csv: endpoint({
    method: 'get',
    path: '/admin/restaurants/:id/statement/csv',
    summary: 'A whole statement, for a spreadsheet',
    access: 'admin',
    params: byId,
    query: period,
    response: z.file().mime('text/csv'),
  }),
};
