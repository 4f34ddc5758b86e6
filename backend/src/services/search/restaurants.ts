import { reachOf } from '@aaiye/rules/free-table';
import { metresBetween, type Position } from '@aaiye/rules/geo';
import { dayOf } from '@aaiye/rules/time';
import { type Page } from '@aaiye/schemas/page';
import {
  type Cuisine,
  type SearchQuery,
  type SearchResult,
  type Whereabouts,
} from '@aaiye/schemas/search';

import { type Context } from '../../core/context';
import { paginate, wholeList, type Window } from '../../core/paging';
import { findCity } from '../../queries/catalogue/cities';
import { listCityCuisines } from '../../queries/search/cuisines';
import { filtersOf, flagsOf } from '../../queries/search/filters';
import {
  listByDiscount,
  listByDistance,
  listByRating,
  type Result,
  type SortKey,
} from '../../queries/search/restaurants';
import { listTerms } from '../../queries/search/text';
import { RANKED, SORTED } from './orders';
import { type Lister, listRanked } from './ranking';
import { textMatchOf } from './text';

function positionOf({ lat, lng }: Whereabouts): Position | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

function usualSortOf(whereabouts: Whereabouts): 'distance' | 'rating' {
  return positionOf(whereabouts) ? 'distance' : 'rating';
}

async function listResults(
  { db, clock }: Context,
  query: SearchQuery,
  window: Window<SortKey>,
): Promise<Result[]> {
  const { cityId, q, sort = usualSortOf(query), distanceKm: km, date, time, partySize } = query;
  const isMeasured = km || sort === 'distance';
  const centre = isMeasured ? (positionOf(query) ?? (await findCity(db, cityId))) : undefined;
  if (isMeasured && !centre) return [];
  const list: Lister = (search, page) =>
    centre && sort === 'distance'
      ? listByDistance(db, search, centre, page)
      : (sort === 'rating' ? listByRating : listByDiscount)(db, search, page);

  const now = clock.now();
  const day = date ?? dayOf(now);
  const cuisines = query.cuisine?.split(',').flatMap((name) => name.trim() || []);
  const area = centre && km ? { centre, km } : undefined;
  const reach = date && time && partySize ? reachOf({ date, time, partySize }, now) : undefined;
  if (reach?.stretches.length === 0) return [];
  const [conditions, filters] = [flagsOf(query), filtersOf(query, now, day)];
  const search = { cityId, day, cuisines, conditions, filters, area, reach };
  // The best index depends on how rare a flag or a cuisine is, and out of distance order on an
  // area's size.
  const mayReuse = !conditions.length && !query.limit;
  const walksItsSort = !cuisines?.length && (!area || sort === 'distance');
  if (!q) return list({ ...search, reusesPlan: mayReuse && walksItsSort }, window);

  const match = textMatchOf(await listTerms(db, cityId, q));
  if (query.sort) return list({ ...search, text: match.required }, window);
  // Only the commonest forms keep a plan, since every connection holds each one.
  const reusesPlan = mayReuse && !match.isBroad && !reach && !window.after;
  return listRanked(list, { ...search, reusesPlan }, match, window);
}

/** Changes the results in place, to save copying every card. */
export function cardsOf(results: Result[], whereabouts: Whereabouts): SearchResult[] {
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
): Promise<Page<SearchResult>> {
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
