import { metresBetween, type Position } from '@aaiye/rules/geo';
import { dayOf } from '@aaiye/rules/time';
import { id } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import {
  type Cuisine,
  type SearchFilters,
  type SearchQuery,
  type Whereabouts,
} from '@aaiye/schemas/search';
import { z } from 'zod';

import { type Context } from '../core/context';
import { paginate, wholeList } from '../core/paging';
import { listCityCuisines } from '../queries/cuisines';
import {
  listByDiscount,
  listByDistance,
  listByRating,
  type Result,
  type Search,
} from '../queries/search';
import { conditionsOf, originOf } from '../queries/search-filters';
import { listTerms, matches, rankBy } from '../queries/search-text';
import { textMatchOf } from './search-text';

interface Order {
  name: string;
  list: typeof listByRating;
  /** It starts with the order's name, so that a cursor from another order is refused. */
  cursor: z.ZodType<[string, number[], string]>;
}

function order(name: string, list: Order['list'], sortKey: z.ZodType<number[]>): Order {
  return { name, list, cursor: z.tuple([z.literal(name), sortKey, id]) };
}

const [real, whole] = [z.number(), z.int32()];
const SORTED = {
  distance: order('distance', listByDistance, z.tuple([real])),
  rating: order('rating', listByRating, z.tuple([real, whole])),
  discount: order('discount', listByDiscount, z.tuple([whole, real, whole])),
};
const RANKED = {
  distance: order('match, distance', listByDistance, z.tuple([whole, real])),
  rating: order('match, rating', listByRating, z.tuple([whole, real, whole])),
};

function positionOf({ lat, lng }: Whereabouts): Position | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

export function searchOf(query: Whereabouts & SearchFilters, now: Date): Search {
  const { cityId } = query;
  const origin = originOf(cityId, positionOf(query));
  return { cityId, today: dayOf(now), origin, conditions: conditionsOf(query, origin, now) };
}

export function cardsOf(results: Result[], whereabouts: Whereabouts): RestaurantCard[] {
  const position = positionOf(whereabouts);
  return results.map(({ sortKey, ...card }) => {
    if (position) card.distanceM = Math.round(metresBetween(position, card));
    return card;
  });
}

export async function searchRestaurants(
  { db, clock }: Context,
  query: SearchQuery,
): Promise<Page<RestaurantCard>> {
  const { q, sort, cityId } = query;
  const usualSort = positionOf(query) ? 'distance' : 'rating';
  const { name, list, cursor } = q && !sort ? RANKED[usualSort] : SORTED[sort ?? usualSort];

  const search = searchOf(query, clock.now());
  if (q) {
    const terms = await listTerms(db, cityId, q);
    if (!terms.length) return wholeList([]);
    const { required, ranks } = textMatchOf(terms);
    if (required) search.conditions.push(matches(required));
    if (!sort) search.rank = rankBy(ranks);
  }

  const page = await paginate(query, cursor, {
    fetch: ({ after, limit }) =>
      list(db, search, { after: after && { sortKey: after[1], id: after[2] }, limit }),
    keyOf: (result) => [name, result.sortKey, result.id],
  });
  return { ...page, items: cardsOf(page.items, query) };
}

export async function listCuisines(ctx: Context, cityId: string): Promise<Page<Cuisine>> {
  return wholeList(await listCityCuisines(ctx.db, cityId));
}
