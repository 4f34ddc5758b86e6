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
import { filtersOf } from '../../queries/search/filters';
import {
  listByDiscount,
  listByDistance,
  listByRating,
  type Result,
  type Search,
  type SortKey,
} from '../../queries/search/restaurants';
import { listTerms, rankBy, type TextMatch } from '../../queries/search/text';
import { RANKED, SORTED } from './orders';
import { textMatchOf } from './text';

function positionOf({ lat, lng }: Whereabouts): Position | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

function usualSortOf(whereabouts: Whereabouts): 'distance' | 'rating' {
  return positionOf(whereabouts) ? 'distance' : 'rating';
}

/** Ranking all that a common word matches is slow, and its best ranks soon fill a first page. */
async function listRankByRank(
  { ranks, required }: TextMatch,
  limit: number,
  listMatches: (text: string | undefined) => Promise<Result[]>,
): Promise<Result[]> {
  const found = new Map<string, Result>();
  for (const [rank, text] of [...ranks, required].entries()) {
    for (const result of await listMatches(text)) {
      if (!found.has(result.id)) found.set(result.id, Object.assign(result, { rank }));
    }
    if (found.size >= limit) break;
  }
  return [...found.values()].slice(0, limit);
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
  const list = (search: Search): Promise<Result[]> =>
    centre && sort === 'distance'
      ? listByDistance(db, search, centre, window)
      : (sort === 'rating' ? listByRating : listByDiscount)(db, search, window);

  const now = clock.now();
  const day = date ?? dayOf(now);
  const cuisines = query.cuisine?.split(',').flatMap((name) => name.trim() || []);
  const area = centre && km ? { centre, km } : undefined;
  const reach = date && time && partySize ? reachOf({ date, time, partySize }, now) : undefined;
  if (reach?.stretches.length === 0) return [];
  const search = { cityId, day, cuisines, filters: filtersOf(query, now, day), area, reach };
  // The best index depends on how rare a cuisine is, and out of distance order on an area's size.
  const walksItsSort = !cuisines?.length && (!area || sort === 'distance');
  if (!q) return list({ ...search, reusesPlan: walksItsSort && !query.limit });

  const match = textMatchOf(await listTerms(db, cityId, q));
  if (query.sort) return list({ ...search, text: match.required });
  if (match.isBroad && !window.after) {
    return listRankByRank(match, window.limit, (text) => list({ ...search, text }));
  }
  // Only the commonest forms keep a plan, since every connection holds each one.
  const reusesPlan = !reach && !window.after && !query.limit;
  return list({ ...search, text: match.required, rank: rankBy(match.ranks), reusesPlan });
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
