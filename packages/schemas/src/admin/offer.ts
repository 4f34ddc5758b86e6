import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, day, id } from '../fields';
import { offer } from '../offer';
import { pageOf } from '../page';
import { archivedOnly, editedFrom, tableQuery, version } from './record';

export const adminOffer = offer
  .extend({ archived: z.boolean(), version })
  .meta({ id: 'AdminOffer' });
export type AdminOffer = z.infer<typeof adminOffer>;

export const newOffer = adminOffer
  .omit({ id: true, version: true })
  .partial({ percent: true, requiresInAppPay: true, festivalId: true, days: true, archived: true });
export type NewOffer = z.infer<typeof newOffer>;

const offerPatch = newOffer.partial().extend(editedFrom);
export type OfferPatch = z.infer<typeof offerPatch>;

/** Where today is in the dates of an offer or a festival. */
export const runStatus = z.enum(['running', 'coming', 'ended']);

const offerRow = adminOffer.extend({
  restaurantName: z.string(),
  cityName: z.string(),
  paysInApp: z.boolean().describe('Whether its restaurant takes payment in the app'),
  festivalName: z.string().nullable(),
  startsOn: day.describe("Its first day or its festival's, whichever is later"),
  status: z
    .enum([...runStatus.options, 'never', 'restaurantHidden', 'festivalArchived', 'archived'])
    .describe('`never` if its dates, weekdays and festival have no day in common'),
});
export type OfferRow = z.infer<typeof offerRow>;

const offersQuery = tableQuery.extend({
  sort: z.enum(['restaurantName', 'validFrom', 'validTo']).default('restaurantName'),
  cityId: id.optional(),
  restaurantId: id.optional(),
  festivalId: id.optional(),
  type: offer.shape.type.optional(),
  status: runStatus.optional(),
  archived: archivedOnly,
});
export type OffersQuery = z.infer<typeof offersQuery>;

export const adminOfferApi = {
  list: endpoint({
    method: 'get',
    path: '/admin/offers',
    summary: 'Offers, each with its status today',
    access: 'admin',
    query: offersQuery,
    response: pageOf(offerRow),
  }),
  get: endpoint({
    method: 'get',
    path: '/admin/offers/:id',
    summary: 'One offer',
    access: 'admin',
    params: byId,
    response: adminOffer,
  }),
  create: endpoint({
    method: 'post',
    path: '/admin/offers',
    summary: 'Add an offer',
    access: 'admin',
    body: newOffer,
    response: adminOffer,
    creates: true,
  }),
  update: endpoint({
    method: 'patch',
    path: '/admin/offers/:id',
    summary: 'Change, archive or restore an offer. Bookings keep it as it was',
    access: 'admin',
    params: byId,
    body: offerPatch,
    response: adminOffer,
    conflicts: ['edit_conflict'],
  }),
};
