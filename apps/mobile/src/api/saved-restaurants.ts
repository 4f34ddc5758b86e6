import { savedApi, type SavedRestaurant } from '@aaiye/schemas/saved';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/session';

import { call } from './client';
import { byCursor, type PagedResult } from './paging';
import { ACCOUNT, keptOffline, type Mutation, queryClient } from './query-client';

const SAVED = [ACCOUNT, 'saved-restaurants'];
const SAVED_IDS = [...SAVED, 'ids'];
export const SAVED_CARDS = [...SAVED, 'cards'];

/** Larger than usual, because only a list's first page is kept on the phone. */
const PAGE_SIZE = 50;

export function useSavedRestaurants(isWanted: boolean = true): PagedResult<SavedRestaurant> {
  return useInfiniteQuery({
    queryKey: SAVED_CARDS,
    queryFn: ({ pageParam: cursor }) =>
      call(savedApi.list, { query: { cursor, limit: PAGE_SIZE } }),
    ...byCursor,
    ...keptOffline,
    enabled: useIsSignedIn() && isWanted,
  });
}

export function useIsSaved(id: string): boolean {
  const { data: ids } = useQuery({
    queryKey: SAVED_IDS,
    queryFn: async () => (await call(savedApi.ids, {})).restaurantIds,
    ...keptOffline,
    enabled: useIsSignedIn(),
  });
  return ids?.includes(id) ?? false;
}

export function useSetSaved(id: string): Mutation<boolean> {
  const change: Mutation<boolean> = useMutation({
    // One at a time, so that the last of several quick taps is the one that stands.
    scope: { id: `saved ${id}` },
    mutationFn: (isSaved) => call(isSaved ? savedApi.save : savedApi.remove, { params: { id } }),
    onSuccess: (_, isSaved) => {
      queryClient.setQueryData<string[]>(SAVED_IDS, (ids = []) =>
        isSaved ? [...ids, id] : ids.filter((other) => other !== id),
      );
      void queryClient.invalidateQueries({ queryKey: SAVED });
    },
  });
  // After a change, the list that opens offline is brought up to date too.
  useSavedRestaurants(change.isSuccess);
  return change;
}
