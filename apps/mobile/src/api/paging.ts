import { type Page } from '@aaiye/schemas/page';
import { type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';

export type PagedResult<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** Options for `useInfiniteQuery` over any of the API's lists. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function itemsOf<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
