import { z } from 'zod';

import { endpoint } from './endpoint';
import { byId, id, latitude, longitude, picture, text, wholeNumber } from './fields';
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
  cashbackPercent: wholeNumber(0, 20),
});

export const restaurant = restaurantFields
  .extend({
    id,
    ratingAvg: z.number().describe('0 while `ratingCount` is 0'),
    ratingCount: z.int(),
    trendingScore: z.number(),
    takesBookings: z.boolean().describe('False until it has hours, slots and capacity'),
  })
  .meta({ id: 'Restaurant' });
export type Restaurant = z.infer<typeof restaurant>;

export const restaurantCard = restaurant
  .omit({ hours: true, slots: true, capacityPerSlot: true })
  .extend({
    offer: offerSummary.nullable().describe("Today's best offer"),
    distanceM: z.int().optional().describe('Given when the request has a position'),
  })
  .meta({ id: 'RestaurantCard' });
export type RestaurantCard = z.infer<typeof restaurantCard>;

export const restaurantDetail = restaurant
  .extend({ offers: z.array(offer).describe("Today's, largest first") })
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
