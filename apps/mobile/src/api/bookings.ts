import {
  type Booking,
  bookingApi,
  type BookingChange,
  type BookingRequest,
} from '@aaiye/schemas/booking';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/session';

import { call, forgetUnansweredWrites } from './client';
import { type ApiError } from './error';
import {
  byCursor,
  fromLists,
  itemsOf,
  itemsUnder,
  type PagedOptions,
  type PagedResult,
} from './paging';
import { ACCOUNT, keptOffline, type Mutation, queryClient, useLive } from './query-client';
import { SLOTS } from './slots';

export type BookingsWhen = 'upcoming' | 'past';

const bookingKey = (id: string): string[] => [ACCOUNT, 'booking', id];

function bookingsQuery(when: BookingsWhen): PagedOptions<Booking> {
  return {
    queryKey: [ACCOUNT, 'bookings', when],
    queryFn: ({ pageParam: cursor }) => call(bookingApi.list, { query: { when, cursor } }),
    ...byCursor,
    ...keptOffline,
  };
}

export function useBookings(when: BookingsWhen): PagedResult<Booking> {
  return useInfiniteQuery({ ...bookingsQuery(when), enabled: useIsSignedIn(), ...useLive() });
}

/** The diner's next booking at a restaurant. */
export function useBookingAt(id: string): Booking | undefined {
  return itemsOf(useBookings('upcoming').data).find(({ restaurantId }) => restaurantId === id);
}

/** Keeps coming bookings on the phone even if their tab is never opened before the signal goes. */
export function useKeptBookings(): PagedResult<Booking> {
  return useInfiniteQuery({ ...bookingsQuery('upcoming'), enabled: useIsSignedIn() });
}

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({
    queryKey: bookingKey(id),
    queryFn: () => call(bookingApi.get, { params: { id } }),
    ...fromLists(id, () => itemsUnder<Booking>([ACCOUNT, 'bookings'])),
    ...keptOffline,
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

export function useChangeBooking(): Mutation<BookingChange & { id: string }, Booking> {
  return useMutation({
    mutationFn: ({ id, ...body }) => call(bookingApi.change, { params: { id }, body }),
    onMutate: forgetUnansweredWrites,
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
