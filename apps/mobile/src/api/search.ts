import { type Page } from '@aaiye/schemas/page';
import {
  type Cuisine,
  searchApi,
  type SearchQuery,
  type SearchResult,
} from '@aaiye/schemas/search';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsOffline } from '@/store/network';

import { call } from './client';
import { byCursor, type PagedResult } from './paging';
import { positioned } from './positioned';
import { keptOffline, useLive } from './query-client';
import { SEATS_REFRESH_MS, SLOTS } from './slots';

type Pages = InfiniteData<Page<SearchResult>>;

/** A restaurant whose rating or offer drops between two pages comes in both. */
function withoutRepeats(data: Pages): Pages {
  const seen = new Set<string>();
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => !seen.has(id) && seen.add(id)),
  }));
  return { ...data, pages };
}

/** When the query changes, its request is cancelled and its results stay until the next come. */
export function useRestaurants(query: SearchQuery): PagedResult<SearchResult> {
  const isOffline = useIsOffline();
  const queryKey = ['restaurants', query];
  // Saving typed searches would write at every pause in the typing, and outlast a sign-out.
  const places = query.q ? { queryKey } : positioned<Page<SearchResult>>(queryKey);
  // Free times are never saved, and are refreshed whenever other slots are.
  const tables = { queryKey: [SLOTS, query], ...useLive(SEATS_REFRESH_MS) };
  return useInfiniteQuery({
    ...(query.date ? tables : places),
    queryFn: ({ pageParam: cursor, signal }) =>
      call(searchApi.restaurants, { query: { ...query, cursor } }, signal),
    ...byCursor,
    select: withoutRepeats,
    // Offline, the old results would pass for the answer.
    placeholderData: isOffline ? undefined : keepPreviousData,
  });
}

export function useCuisines(cityId: string): UseQueryResult<Page<Cuisine>> {
  return useQuery({
    queryKey: ['cuisines', cityId],
    queryFn: () => call(searchApi.cuisines, { query: { cityId } }),
    ...keptOffline,
  });
}
