import { type JoinedWaitlist } from '@aaiye/schemas/waitlist';
import { router } from 'expo-router';

/** Leads to the diner's place in line or, if there was room after all, to their booking. */
export function showWait({ id, bookingId }: JoinedWaitlist): void {
  if (bookingId) router.replace(`/booking/${bookingId}`);
  else router.dismissTo(`/bookings?joined=${id}`);
}
