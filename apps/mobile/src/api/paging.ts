import { type Page } from '@aaiye/schemas/page';
import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { type ApiError } from './error';
import { queryClient } from './query-client';

export type PagedOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  ApiError,
  InfiniteData<Page<Item>>,
  QueryKey,
  string | undefined
>;
export type PagedResult<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** Options for `useInfiniteQuery` over any of the API's lists. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function itemsOf<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Options for one record's query, so that it opens at once, and offline, from a list that has it. */
export function fromLists<Item extends { id: string }>(
  queryKey: QueryKey,
  id: string,
): { initialData: () => Item | undefined; initialDataUpdatedAt: number } {
  const initialData = (): Item | undefined =>
    queryClient
      .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
      .flatMap(([, list]) => itemsOf(list))
      .find((item) => item.id === id);
  return { initialData, initialDataUpdatedAt: 0 };
}
