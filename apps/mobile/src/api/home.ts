import { type Home, homeApi } from '@aaiye/schemas/home';
import { searchApi, type Whereabouts } from '@aaiye/schemas/search';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useIsPositionAwaited } from '@/store/position';

import { call } from './client';
import { byCursor, pagesUnder } from './paging';
import { positioned } from './positioned';

export type Highlights = Omit<Home, 'nearYou'>;
export type HomePage = Home['nearYou'] & { highlights?: Highlights };
export type HomeResult = UseInfiniteQueryResult<InfiniteData<HomePage>>;

/** The first page is all of Home, from one request. Later pages continue "Near you". */
async function fetchPage(query: Whereabouts, cursor: string | undefined): Promise<HomePage> {
  if (cursor) return call(searchApi.restaurants, { query: { ...query, cursor } });
  const { nearYou, ...highlights } = await call(homeApi.get, { query });
  return { ...nearYou, highlights };
}

export function seenHighlights(): Highlights[] {
  return pagesUnder<HomePage>(['home']).flatMap(({ highlights }) => highlights ?? []);
}

export function useHome(whereabouts: Whereabouts): HomeResult {
  return useInfiniteQuery({
    ...positioned<HomePage>(['home', whereabouts]),
    queryFn: ({ pageParam }) => fetchPage(whereabouts, pageParam),
    ...byCursor,
    enabled: !useIsPositionAwaited(),
  });
}
