import { MAX_CASHBACK_PERCENT } from '@aaiye/rules/bill';
import { z } from 'zod';

import { endpoint } from './endpoint';
import { byId, day, id, latitude, longitude, picture, text, time, wholeNumber } from './fields';
import { offer, offerSummary } from './offer';
import { schedule } from './schedule';

export const MAX_PHOTOS = 20;

/** What operations say about a restaurant. */
export const restaurantFields = z.object({
  cityId: id,
  name: text(1, 120),
  cuisines: z.array(text(1, 40)).max(12, 'Name at most 12 cuisines'),
  lat: latitude,
  lng: longitude,
  address: text(0, 300),
  locality: text(0, 120),
  costForTwo: wholeNumber(0, 500_000).describe('Rupees; 0 when it is not known'),
  ...schedule.shape,
  photos: z.array(picture).max(MAX_PHOTOS, `Use at most ${MAX_PHOTOS} photos`),
  paysInApp: z.boolean(),
  supersaver: z.boolean(),
  memberPartner: z.boolean(),
  fiveStarBuffet: z.boolean(),
  pureVeg: z.boolean().describe('Serves no meat, fish or egg'),
  jain: z.boolean().describe('Cooks Jain food'),
  halal: z.boolean(),
  cashbackPercent: wholeNumber(0, MAX_CASHBACK_PERCENT),
});

export const restaurant = restaurantFields
  .extend({
    id,
    ratingAvg: z.number().describe('0 while `ratingCount` is 0'),
    ratingCount: z.int(),
    trendingScore: z.number(),
    dishCount: z.int().describe('0 while it has no menu'),
    takesBookings: z.boolean().describe('False until it has hours, slots and capacity'),
  })
  .meta({ id: 'Restaurant' });
export type Restaurant = z.infer<typeof restaurant>;

const bestOffer = offerSummary.extend({
  billOffers: z
    .array(offerSummary)
    .optional()
    .describe("Where they are others, the day's best on the whole bill, in the app and out of it"),
});

export const restaurantCard = restaurant
  .omit({ pureVeg: true, jain: true, halal: true, dishCount: true })
  .omit({ hours: true, slots: true, capacityPerSlot: true })
  .extend({
    offer: bestOffer.nullable().describe('The best offer today, or on the `date` of a search'),
    distanceM: z.int().optional().describe('Given when the request has a position'),
  })
  .meta({ id: 'RestaurantCard' });
export type RestaurantCard = z.infer<typeof restaurantCard>;

const restaurantDetail = restaurant
  .extend({
    offers: z.array(offer).describe("Today's, largest first"),
    closures: z
      .array(z.object({ date: day, slot: time.nullable() }))
      .describe('Blocked slots and, with no slot, closed dates'),
  })
  .meta({ id: 'RestaurantDetail' });
export type RestaurantDetail = z.infer<typeof restaurantDetail>;

export const restaurantApi = {
  get: endpoint({
    method: 'get',
    path: '/restaurants/:id',
    summary: 'One restaurant',
    access: 'public',
    params: byId,
    response: restaurantDetail,
  }),
};
