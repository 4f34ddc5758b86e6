import { type Booking, type BookingRequest } from '@aaiye/schemas/booking';
import { router } from 'expo-router';

import { useBookTable, useChangeBooking } from '@/api/bookings';
import { type ApiError } from '@/api/error';
import { useJoinWaitlist } from '@/api/waitlist';

import { showWait } from './show-wait';

export interface TableRequest {
  error: ApiError | null;
  isPending: boolean;
  /** A booking got no answer, so the seats that are missing may be the diner's own. */
  isUnanswered: boolean;
  reset(): void;
  send(request: BookingRequest, how: { waits: boolean; onError(error: ApiError): void }): void;
}

/** Sends the booking form, as a booking, a wait or a change, and leads on to the result. */
export function useTableRequest(changing: Booking | undefined): TableRequest {
  const book = useBookTable();
  const join = useJoinWaitlist();
  const change = useChangeBooking();
  const all = [book, join, change];

  return {
    error: book.error ?? join.error ?? change.error,
    isPending: all.some(({ isPending }) => isPending),
    isUnanswered: book.isError && !book.error.status,
    reset: () => all.forEach(({ reset }) => reset()),
    send(request, { waits, onError }) {
      all.forEach(({ reset }) => reset());
      if (changing) {
        const { id } = changing;
        const onSuccess = (): void => router.dismissTo(`/booking/${id}`);
        change.mutate({ ...request, id }, { onError, onSuccess });
      } else if (waits) join.mutate(request, { onError, onSuccess: showWait });
      else
        book.mutate(request, { onError, onSuccess: ({ id }) => router.replace(`/booking/${id}`) });
    },
  };
}
