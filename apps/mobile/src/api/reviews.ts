import { type ReportReason } from '@aaiye/rules/review';
import {
  type ReplyFields,
  type Review,
  reviewApi,
  type ReviewFields,
  type ReviewStanding,
  type ReviewSummary,
} from '@aaiye/schemas/review';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/session';

import { call } from './client';
import { byCursor, type PagedResult } from './paging';
import { ACCOUNT, keptOffline, type Mutation, queryClient } from './query-client';

const REVIEWS = 'reviews';
const standingKey = (restaurantId: string): string[] => [ACCOUNT, REVIEWS, restaurantId];

/** Leaves out `exceptId`, for a screen that shows that review apart. */
export function useReviews(id: string, exceptId?: string): PagedResult<Review> {
  return useInfiniteQuery({
    queryKey: [REVIEWS, id, 'all'],
    queryFn: ({ pageParam: cursor }) => call(reviewApi.list, { params: { id }, query: { cursor } }),
    ...byCursor,
    select: (data) => ({
      ...data,
      pages: data.pages.map((page) => ({
        ...page,
        items: page.items.filter((review) => review.id !== exceptId),
      })),
    }),
  });
}

export function useReviewSummary(id: string): UseQueryResult<ReviewSummary> {
  return useQuery({
    queryKey: [REVIEWS, id, 'summary'],
    queryFn: () => call(reviewApi.summary, { params: { id } }),
    ...keptOffline,
  });
}

export function useReviewStanding(id: string): UseQueryResult<ReviewStanding> {
  return useQuery({
    queryKey: standingKey(id),
    queryFn: () => call(reviewApi.standing, { params: { id } }),
    enabled: useIsSignedIn(),
    // The gate opens by itself when a visit completes.
    staleTime: 0,
  });
}

/** After a failure too: the change may have happened, or the screen was stale. */
function refreshRatings(id: string): void {
  const keys = [standingKey(id), [REVIEWS, id], ['restaurant', id], ['restaurants'], ['home']];
  for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey });
}

function showOwnReview(id: string, review: Review | null): void {
  queryClient.setQueryData<ReviewStanding>(
    standingKey(id),
    (known) => known && { ...known, review },
  );
}

/** Edits `existing` if there is one. */
export function useSaveReview(
  id: string,
  existing?: Review | null,
): Mutation<ReviewFields, Review> {
  return useMutation({
    mutationFn: (body) =>
      existing
        ? call(reviewApi.update, { params: { id: existing.id }, body })
        : call(reviewApi.create, { params: { id }, body }),
    onSuccess: (review) => showOwnReview(id, review),
    onSettled: () => refreshRatings(id),
  });
}

export function useDeleteReview({ id, restaurantId }: Review): Mutation<void> {
  return useMutation({
    mutationFn: () => call(reviewApi.remove, { params: { id } }),
    onSuccess: () => showOwnReview(restaurantId, null),
    onSettled: () => refreshRatings(restaurantId),
  });
}

/** Waits for the list, so that a form closes onto what it saved. */
const refreshReviews = (id: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: [REVIEWS, id] });

export function useSaveReply({ id, restaurantId }: Review): Mutation<ReplyFields> {
  return useMutation({
    mutationFn: (body) => call(reviewApi.reply, { params: { id }, body }),
    onSuccess: () => refreshReviews(restaurantId),
  });
}

export function useRemoveReply({ id, restaurantId }: Review): Mutation<void> {
  return useMutation({
    mutationFn: () => call(reviewApi.removeReply, { params: { id } }),
    onSuccess: () => refreshReviews(restaurantId),
  });
}

export function useReportReview({ id }: Review): Mutation<ReportReason> {
  return useMutation({
    mutationFn: (reason) => call(reviewApi.report, { params: { id }, body: { reason } }),
  });
}
