import { type Booking, bookingApi, type BookingRequest } from '@aaiye/schemas/booking';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/session';

import { call, forgetUnansweredWrites } from './client';
import { type ApiError } from './error';
import { byCursor, type PagedResult } from './paging';
import { ACCOUNT, type Mutation, queryClient, useLive } from './query-client';
import { SLOTS } from './slots';

export type BookingsWhen = 'upcoming' | 'past';

const bookingKey = (id: string): string[] => [ACCOUNT, 'booking', id];

export function useBookings(when: BookingsWhen): PagedResult<Booking> {
  return useInfiniteQuery({
    queryKey: [ACCOUNT, 'bookings', when],
    queryFn: ({ pageParam: cursor }) => call(bookingApi.list, { query: { when, cursor } }),
    enabled: useIsSignedIn(),
    ...byCursor,
    ...useLive(),
  });
}

/** `known` is shown until the server has answered. */
export function useBooking(id: string, known?: Booking): UseQueryResult<Booking> {
  return useQuery({
    queryKey: bookingKey(id),
    queryFn: () => call(bookingApi.get, { params: { id } }),
    placeholderData: known,
    enabled: useIsSignedIn(),
    ...useLive(),
  });
}

/** After a refusal too, since that means that the slots or the booking on screen were stale. */
async function refreshAfterChange(
  booking: Booking | undefined,
  error: ApiError | null,
): Promise<void> {
  if (booking) queryClient.setQueryData(bookingKey(booking.id), booking);
  void queryClient.invalidateQueries({ queryKey: [ACCOUNT] });
  const freshSlots = queryClient.invalidateQueries({ queryKey: [SLOTS] });
  // "Slot full" waits for these, so that the other times that it offers really are free.
  if (error?.status) await freshSlots;
}

export function useBookTable(): Mutation<BookingRequest, Booking> {
  return useMutation({
    mutationFn: (body) => call(bookingApi.create, { body }),
    onSettled: refreshAfterChange,
  });
}

export function useCancelBooking(): Mutation<string, Booking> {
  return useMutation({
    mutationFn: (id) => call(bookingApi.cancel, { params: { id } }),
    onMutate: forgetUnansweredWrites,
    onSettled: refreshAfterChange,
  });
}
