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

/** Every page that the phone holds of the lists under these keys. */
export function pagesUnder<Listed>(...keys: QueryKey[]): Listed[] {
  return keys
    .flatMap((queryKey) => queryClient.getQueriesData<InfiniteData<Listed>>({ queryKey }))
    .flatMap(([, list]) => list?.pages ?? []);
}

export function itemsUnder<Item>(...keys: QueryKey[]): Item[] {
  return pagesUnder<Page<Item>>(...keys).flatMap(({ items }) => items);
}

/** Options for one record's query, so that it opens at once, and offline, from a list that has it. */
export function fromLists<Item extends { id: string }>(
  id: string,
  listed: () => Item[],
): { initialData: () => Item | undefined; initialDataUpdatedAt: number } {
  return { initialData: () => listed().find((item) => item.id === id), initialDataUpdatedAt: 0 };
}
