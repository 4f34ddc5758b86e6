import { MAX_BILL } from '@aaiye/rules/bill';
import { formatPaise } from '@aaiye/rules/format';
import { z } from 'zod';

import { endpoint } from './endpoint';
import { byId, id } from './fields';
import { offerSummary } from './offer';

export const paise = z
  .number('Give an amount in paise')
  .min(0, "An amount can't be negative")
  .max(MAX_BILL, `Amounts up to ${formatPaise(MAX_BILL)} can be paid in the app`)
  .int('Give a whole number of paise')
  .describe('Paise');

export const billRequest = z.object({
  restaurantId: id,
  billAmount: paise.describe('Paise, before any offer'),
  usePromo: z.boolean().default(false),
  offerId: id
    .nullish()
    .describe('A food, drinks or buffet offer. By default the one chosen at booking'),
  coveredAmount: paise
    .nullish()
    .describe('The paise of the bill that this offer covers. By default all'),
});
export type BillRequest = z.infer<typeof billRequest>;

export const breakdown = z
  .object({ billAmount: paise, discount: paise, promoUsed: paise, payable: paise, cashback: paise })
  .meta({ id: 'Breakdown' });
export type Breakdown = z.infer<typeof breakdown>;

const billTerms = z.object({
  offers: z.array(offerSummary),
  bookedOffer: offerSummary.nullable(),
  bookingId: id.nullable().describe('The booking that `bookedOffer` was kept with'),
  hasMemberDeal: z.boolean(),
  paysInApp: z.boolean(),
  supersaver: z.boolean(),
  cashbackPercent: z.int().describe("0 for the restaurant's own staff"),
  promoBalance: z.int(),
});
export type DinerBillTerms = z.infer<typeof billTerms>;

export const billApi = {
  terms: endpoint({
    method: 'get',
    path: '/restaurants/:id/bill-terms',
    summary:
      "All that decides the caller's bill here but its amount, so that an app can preview it",
    access: 'user',
    params: byId,
    response: billTerms,
  }),
  quote: endpoint({
    method: 'post',
    path: '/payments/quote',
    summary: "A bill's breakdown. Saves nothing",
    access: 'user',
    readOnly: true,
    body: billRequest,
    response: breakdown,
    conflicts: ['payments_off', 'pays_at_table'],
  }),
};
