import { type Page } from '@aaiye/schemas/page';
import { hashKey, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import { keptOffline, queryClient } from './query-client';

/** The same query for a phone that doesn't know where it is. */
export function withoutPosition(queryKey: QueryKey): QueryKey {
  return queryKey.map((part) =>
    part && typeof part === 'object' ? { ...part, lat: undefined, lng: undefined } : part,
  );
}

type List<Listed> = InfiniteData<Listed, string | undefined>;

/** A list's first page. Its cursor goes, since that holds only for the position that it came from. */
export function firstPageOf<Listed extends Page<unknown>>({ pages }: List<Listed>): List<Listed> {
  return {
    pages: pages.slice(0, 1).map((page) => ({ ...page, nextCursor: null })),
    pageParams: [undefined],
  };
}

/**
 * Options for a list whose key may hold the phone's position. Until the server has answered, and
 * for good when offline, it shows the same list as it was last seen from anywhere.
 */
export function positioned<Listed extends Page<unknown>>(
  queryKey: QueryKey,
): typeof keptOffline & {
  queryKey: QueryKey;
  initialData: () => List<Listed> | undefined;
  initialDataUpdatedAt: number;
} {
  const wanted = hashKey(withoutPosition(queryKey));
  const lastSeen = (): List<Listed> | undefined => {
    const [latest] = queryClient
      .getQueryCache()
      .findAll({
        queryKey: queryKey.slice(0, 1),
        predicate: (query) => hashKey(withoutPosition(query.queryKey)) === wanted,
      })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    return latest?.state.data ? firstPageOf(latest.state.data as List<Listed>) : undefined;
  };
  return { ...keptOffline, queryKey, initialData: lastSeen, initialDataUpdatedAt: 0 };
}
