import { metresBetween, type Position } from '@aaiye/rules/geo';
import { dayOf } from '@aaiye/rules/time';
import { type Page } from '@aaiye/schemas/page';
import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import { type Cuisine, type SearchQuery, type Whereabouts } from '@aaiye/schemas/search';

import { type Context } from '../core/context';
import { paginate, wholeList, type Window } from '../core/paging';
import { findCity } from '../queries/cities';
import { listCityCuisines } from '../queries/cuisines';
import {
  listByDiscount,
  listByDistance,
  listByRating,
  type Result,
  type Search,
  type SortKey,
} from '../queries/search';
import { conditionsOf } from '../queries/search-filters';
import { listTerms, matches, rankBy } from '../queries/search-text';
import { RANKED, SORTED } from './search-orders';
import { textMatchOf } from './search-text';

function positionOf({ lat, lng }: Whereabouts): Position | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

function usualSortOf(whereabouts: Whereabouts): 'distance' | 'rating' {
  return positionOf(whereabouts) ? 'distance' : 'rating';
}

async function searchOf({ db, clock }: Context, query: SearchQuery): Promise<Search> {
  const { cityId, q, sort, distanceKm, limit } = query;
  const now = clock.now();
  const conditions = conditionsOf(query, now);
  const search = { cityId, today: dayOf(now), conditions };
  if (!q) return { ...search, reusesPlan: !conditions.length && !distanceKm && !limit };

  const { required, ranks } = textMatchOf(await listTerms(db, cityId, q));
  if (required) conditions.push(matches(required));
  return { ...search, rank: sort ? undefined : rankBy(ranks) };
}

async function listResults(
  ctx: Context,
  query: SearchQuery,
  window: Window<SortKey>,
): Promise<Result[]> {
  const { sort = usualSortOf(query), distanceKm: km } = query;
  const search = await searchOf(ctx, query);
  if (km || sort === 'distance') {
    const centre = positionOf(query) ?? (await findCity(ctx.db, query.cityId));
    if (!centre) return [];
    if (km) search.area = { centre, km };
    if (sort === 'distance') return listByDistance(ctx.db, search, centre, window);
  }
  return (sort === 'rating' ? listByRating : listByDiscount)(ctx.db, search, window);
}

/** Changes the results in place, to save copying every card. */
export function cardsOf(results: Result[], whereabouts: Whereabouts): RestaurantCard[] {
  const position = positionOf(whereabouts);
  for (const result of results) {
    result.rank = result.chord = undefined;
    result.distanceM = position && Math.round(metresBetween(position, result));
  }
  return results;
}

export async function searchRestaurants(
  ctx: Context,
  query: SearchQuery,
): Promise<Page<RestaurantCard>> {
  const { q, sort } = query;
  const { cursor, keyOf } = sort ? SORTED[sort] : (q ? RANKED : SORTED)[usualSortOf(query)];
  const page = await paginate(query, cursor, {
    keyOf,
    fetch: ({ after, limit }) => listResults(ctx, query, { after: after?.[1], limit }),
  });
  return { ...page, items: cardsOf(page.items, query) };
}

export async function listCuisines(ctx: Context, cityId: string): Promise<Page<Cuisine>> {
  return wholeList(await listCityCuisines(ctx.db, cityId));
}
