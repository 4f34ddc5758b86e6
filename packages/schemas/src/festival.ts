import { z } from 'zod';

import { endpoint } from './endpoint';
import { byId, day, id, picture, text } from './fields';
import { offer } from './offer';
import { pageOf, pageQuery } from './page';
import { restaurantCard } from './restaurant';

const festivalFields = z.object({
  name: text(1, 80),
  startDate: day,
  endDate: day,
  bannerImage: picture.nullable(),
});

export const festival = festivalFields.extend({ id }).meta({ id: 'Festival' });
export type Festival = z.infer<typeof festival>;

export const festivalDeal = offer
  .extend({ restaurant: restaurantCard.omit({ offer: true, distanceM: true }) })
  .meta({ id: 'FestivalDeal' });
export type FestivalDeal = z.infer<typeof festivalDeal>;

const dealsQuery = pageQuery.extend({ cityId: id });
export type DealsQuery = z.infer<typeof dealsQuery>;

export const festivalApi = {
  get: endpoint({
    method: 'get',
    path: '/festivals/:id',
    summary: 'One festival',
    access: 'public',
    params: byId,
    response: festival,
  }),
  deals: endpoint({
    method: 'get',
    path: '/festivals/:id/deals',
    summary: "A festival's offers in a city that have not ended, largest first",
    access: 'public',
    params: byId,
    query: dealsQuery,
    response: pageOf(festivalDeal),
  }),
};
