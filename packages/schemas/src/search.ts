import { z } from 'zod';

import { partySize } from './booking';
import { endpoint } from './endpoint';
import {
  day,
  id,
  latitude,
  longitude,
  queryFlag,
  queryNumber,
  text,
  time,
  wholeNumber,
} from './fields';
import { pageOf, pageQuery } from './page';
import { restaurantCard } from './restaurant';
import { slot } from './slot';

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

const only = queryFlag.describe('`true` keeps only these');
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
    pureVeg: only,
    jain: only,
    halal: only,
  })
  .partial();
export type SearchFilters = z.infer<typeof searchFilters>;

const wantedTable = z
  .object({
    date: day.describe(
      'With `time` and `partySize`, keeps places with room within an hour of then',
    ),
    time: time.describe('Before 05:00, it is in the night that follows `date`'),
    partySize: queryNumber(partySize),
  })
  .partial();
const TABLE_FIELDS = wantedTable.keyof().options;

const searchQuery = whereabouts
  .safeExtend({
    ...pageQuery.shape,
    ...searchFilters.shape,
    ...wantedTable.shape,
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
  })
  .superRefine((query, ctx) => {
    const missing = TABLE_FIELDS.filter((field) => query[field] === undefined);
    if (missing.length === TABLE_FIELDS.length) return;
    const message = 'Give date, time and partySize together';
    for (const field of missing) ctx.addIssue({ code: 'custom', path: [field], message });
  });
export type SearchQuery = z.infer<typeof searchQuery>;

const searchResult = restaurantCard
  .extend({
    freeSlots: z.array(slot).optional().describe('Given in a search for a table, earliest first'),
  })
  .meta({ id: 'SearchResult' });
export type SearchResult = z.infer<typeof searchResult>;

const cuisine = z.object({ name: z.string(), restaurants: z.int() });
export type Cuisine = z.infer<typeof cuisine>;

export const searchApi = {
  restaurants: endpoint({
    method: 'get',
    path: '/restaurants',
    summary: "A city's restaurants. Without a position, distance is from the city centre",
    access: 'public',
    query: searchQuery,
    response: pageOf(searchResult),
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
