import { randomUUID } from 'node:crypto';

import { offerApi } from '@aaiye/schemas/offer';

import { page, server } from '../support/server';
import { kokum } from './restaurants';

export const anOffer = (fields = {}) => ({
  id: randomUUID(),
  restaurantId: kokum.id,
  type: 'percentFood',
  percent: 20,
  description: 'On every dish',
  requiresInAppPay: true,
  festivalId: null,
  validFrom: '2027-03-01',
  validTo: '2027-03-31',
  days: [],
  ...fields,
});

export function serveOffers(byDate = {}) {
  server.on(offerApi.onDate, ({ query }) => page(byDate[query.date] ?? []));
}
