import { z } from 'zod';

import { endpoint } from './endpoint';
import { id, latitude, longitude, queryNumber, text, wholeNumber } from './fields';
import { pageOf, pageQuery } from './page';
import { restaurantCard } from './restaurant';

export const MAX_QUERY_LENGTH = 100;
export const SORTS = ['distance', 'rating', 'discount'] as const;

/** A city and, if the diner shares it, their position. */
export const whereabouts = z
  .object({
    cityId: id,
    lat: queryNumber(latitude).optional(),
    lng: queryNumber(longitude).optional(),
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, {
    path: ['lat'],
    error: 'Give lat together with lng',
  })
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, {
    path: ['lng'],
    error: 'Give lng together with lat',
  });
export type Whereabouts = z.infer<typeof whereabouts>;

const only = z.stringbool('Use true or false').describe('`true` keeps only these');
const cost = queryNumber(wholeNumber(0, 500_000)).describe('Rupees for two');

export const searchFilters = z
  .object({
    cuisine: text(0, 300).describe('One cuisine, or any of several separated by commas'),
    distanceKm: queryNumber(z.number('Use a distance up to 100').positive().max(100)),
    minRating: queryNumber(z.number('Use a rating from 0 to 5').min(0).max(5)),
    minCost: cost,
    maxCost: cost,
    paysInApp: only,
    supersaver: only,
    memberPartner: only,
    openNow: only,
    buffet: only,
    fiveStarBuffet: only,
  })
  .partial();
export type SearchFilters = z.infer<typeof searchFilters>;

export const searchQuery = whereabouts
  .safeExtend({
    ...pageQuery.shape,
    ...searchFilters.shape,
    q: text(0, MAX_QUERY_LENGTH).optional().describe('Words of a name, cuisine or locality'),
    sort: z
      .enum(SORTS)
      .optional()
      .describe(
        'By default the best matches of `q`, by `distance` with a position and `rating` without',
      ),
  })
  .refine(({ minCost = 0, maxCost = Infinity }) => minCost <= maxCost, {
    path: ['minCost'],
    error: 'Use a minCost no higher than maxCost',
  });
export type SearchQuery = z.infer<typeof searchQuery>;

const cuisine = z.object({ name: z.string(), restaurants: z.int() });
export type Cuisine = z.infer<typeof cuisine>;

export const searchApi = {
  restaurants: endpoint({
    method: 'get',
    path: '/restaurants',
    summary: "A city's restaurants. Without a position, distance is from the city centre",
    access: 'public',
    query: searchQuery,
    response: pageOf(restaurantCard),
  }),
  cuisines: endpoint({
    method: 'get',
    path: '/cuisines',
    summary: "A city's cuisines, commonest first",
    access: 'public',
    query: z.object({ cityId: id }),
    response: pageOf(cuisine),
  }),
};
