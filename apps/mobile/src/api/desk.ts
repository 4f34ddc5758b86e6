import { type Day } from '@aaiye/rules/time';
import {
  closureApi,
  type ClosureImpact,
  type ClosureRequest,
  type ClosureTarget,
  type SavedClosure,
} from '@aaiye/schemas/closure';
import {
  type DayCovers,
  deskApi,
  type PhoneBookingRequest,
  type WalkInRequest,
} from '@aaiye/schemas/desk';
import { type PartnerBooking } from '@aaiye/schemas/partner';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call, forgetUnansweredWrites } from './client';
import { deskKey } from './partner';
import { type Mutation, queryClient, useLive } from './query-client';

export function useDayCovers(id: string, date: Day): UseQueryResult<DayCovers> {
  return useQuery({
    queryKey: [...deskKey(id), 'covers', date],
    queryFn: () => call(deskApi.covers, { params: { id }, query: { date } }),
    ...useLive(),
  });
}

/** Not live, so that nobody joins the list unnoticed just as the host agrees to it. */
export function useClosureImpact(id: string, query: ClosureTarget): UseQueryResult<ClosureImpact> {
  return useQuery({
    queryKey: [...deskKey(id), 'closing', query],
    queryFn: () => call(closureApi.preview, { params: { id }, query }),
    gcTime: 0,
  });
}

// Seats and closures show on the diner's side too, and a refusal means that the screen was stale.
const refreshing = { onSettled: (): void => void queryClient.invalidateQueries() };

export function useClose(id: string): Mutation<ClosureRequest, SavedClosure> {
  return useMutation({
    mutationFn: (body) => call(closureApi.create, { params: { id }, body }),
    ...refreshing,
  });
}

export function useReopen(): Mutation<string, unknown> {
  return useMutation({
    mutationFn: (id) => call(closureApi.remove, { params: { id } }),
    onMutate: forgetUnansweredWrites,
    ...refreshing,
  });
}

export function useBookByPhone(): Mutation<PhoneBookingRequest, PartnerBooking> {
  return useMutation({ mutationFn: (body) => call(deskApi.bookByPhone, { body }), ...refreshing });
}

export function useSeatWalkIn(): Mutation<WalkInRequest, PartnerBooking> {
  return useMutation({ mutationFn: (body) => call(deskApi.seatWalkIn, { body }), ...refreshing });
}

export function useCancelForGuest(): Mutation<string, PartnerBooking> {
  return useMutation({
    mutationFn: (id) => call(deskApi.cancel, { params: { id } }),
    onMutate: forgetUnansweredWrites,
    ...refreshing,
  });
}
