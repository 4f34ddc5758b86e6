import { MAX_DISCOUNT_PERCENT, OFFER_TYPES } from '@aaiye/rules/bill';
import { z } from 'zod';

import { endpoint } from './endpoint';
import { byId, day, id, text, weekday, wholeNumber } from './fields';
import { pageOf } from './page';

const offerFields = z.object({
  restaurantId: id,
  type: z.enum(OFFER_TYPES),
  percent: wholeNumber(1, MAX_DISCOUNT_PERCENT)
    .nullable()
    .describe('Null for an offer that is given at the table'),
  description: text(1, 200),
  requiresInAppPay: z.boolean(),
  festivalId: id.nullable(),
  validFrom: day,
  validTo: day,
  days: z
    .array(weekday)
    .max(7, 'Name at most 7 days')
    .overwrite((days) => [...new Set(days)].sort())
    .describe('Empty for every day'),
});

export const offer = offerFields.extend({ id }).meta({ id: 'Offer' });
export type Offer = z.infer<typeof offer>;

/** Enough of an offer to name it, on a card or a booking. */
export const offerSummary = offer
  .pick({ id: true, type: true, percent: true, description: true, requiresInAppPay: true })
  .meta({ id: 'OfferSummary' });
export type OfferSummary = z.infer<typeof offerSummary>;

export const offerApi = {
  onDate: endpoint({
    method: 'get',
    path: '/restaurants/:id/offers',
    summary: 'The offers that run on a date, largest first',
    access: 'public',
    params: byId,
    query: z.object({ date: day.optional().describe('Today by default') }),
    response: pageOf(offer),
  }),
};
