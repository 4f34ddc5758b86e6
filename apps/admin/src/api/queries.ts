import { type AnswerOf, type Endpoint, type InputOf } from '@aaiye/schemas/endpoint';
import { type Page } from '@aaiye/schemas/page';
import {
  keepPreviousData,
  MutationCache,
  QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiError, call } from './client';
import { useSession } from './session';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
  // A write can show on any page, and only what is on screen is fetched again.
  mutationCache: new MutationCache({ onSuccess: () => void queryClient.invalidateQueries() }),
});

useSession.subscribe(({ session }) => session ?? queryClient.clear());

export function useAnswer<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: Omit<UseQueryOptions<AnswerOf<E>>, 'queryKey'>,
): UseQueryResult<AnswerOf<E>> {
  return useQuery({
    queryKey: [endpoint.path, input],
    queryFn: ({ signal }) => call(endpoint, input, { signal }),
    ...options,
  });
}

type ItemOf<E extends Endpoint> = AnswerOf<E> extends Page<infer Item> ? Item : never;
export type Rows<Row> = UseInfiniteQueryResult<Row[]>;

/** A list's rows so far. When `input` changes, the old rows stay until the new ones come. */
export function useRows<E extends Endpoint>(endpoint: E, input: InputOf<E>): Rows<ItemOf<E>> {
  const { query } = input as { query?: object };
  return useInfiniteQuery({
    queryKey: [endpoint.path, input, 'rows'],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await call(endpoint, { ...input, query: { ...query, cursor } }, { signal })) as Page<
        ItemOf<E>
      >,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

export function useWrite<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<AnswerOf<E>, ApiError, InputOf<E>> {
  return useMutation({ mutationFn: (input) => call(endpoint, input) });
}
