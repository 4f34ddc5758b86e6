import { z } from 'zod';

import { endpoint } from './endpoint';
import { id, latitude, longitude, queryNumber } from './fields';
import { pageOf, pageQuery } from './page';
import { restaurantCard } from './restaurant';

export const searchQuery = pageQuery
  .extend({
    cityId: id,
    lat: queryNumber(latitude).optional(),
    lng: queryNumber(longitude).optional(),
    sort: z
      .enum(['distance', 'rating'])
      .optional()
      .describe('By default `distance` with a position and `rating` without one'),
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, {
    path: ['lat'],
    error: 'Give lat together with lng',
  })
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, {
    path: ['lng'],
    error: 'Give lng together with lat',
  });
export type SearchQuery = z.infer<typeof searchQuery>;

export const searchApi = {
  restaurants: endpoint({
    method: 'get',
    path: '/restaurants',
    summary: "A city's restaurants. Without a position, distance is from the city centre",
    access: 'public',
    query: searchQuery,
    response: pageOf(restaurantCard),
  }),
};
