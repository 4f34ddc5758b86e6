import { z } from 'zod';

import { endpoint } from './endpoint';
import { day, id, instant } from './fields';
import { pageOf, pageQuery } from './page';

const ledgerLine = z
  .object({
    id: z.string(),
    userId: id,
    amount: z.int().describe('Paise, negative for a debit'),
    kind: z
      .enum(['cashback', 'billRedeem', 'ticketRedeem', 'expiry', 'refund'])
      .describe('A positive `refund` restores credit used, and a negative one takes back cashback'),
    refId: id.describe('The payment or, for an expiry, the credit that lapsed'),
    place: z.string().nullable().describe('The name of what the payment was for'),
    expiresAt: day.nullable().describe('The last day on which a credit can be spent'),
    createdAt: instant,
  })
  .meta({ id: 'PromoLedger' });
export type LedgerLine = z.infer<typeof ledgerLine>;

const walletSummary = z.object({
  balance: z.int().describe("Paise: the ledger's sum, less `held`"),
  held: z.int().describe('Paise held by open payments'),
  nextExpiry: z.object({ amount: z.int(), expiresAt: day }).nullable(),
});
export type WalletSummary = z.infer<typeof walletSummary>;

const wallet = pageOf(ledgerLine).extend(walletSummary.shape);
export type Wallet = z.infer<typeof wallet>;

export const walletApi = {
  get: endpoint({
    method: 'get',
    path: '/wallet',
    summary: 'The promo credit balance and its ledger, newest first',
    access: 'user',
    query: pageQuery,
    response: wallet,
  }),
};
