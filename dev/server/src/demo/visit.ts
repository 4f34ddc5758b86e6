import { type Caller } from '@aaiye/backend/core/caller';
import { type Context } from '@aaiye/backend/core/context';
import { setBookingStatus } from '@aaiye/backend/queries/bookings/bookings';
import { bookTable } from '@aaiye/backend/services/bookings/bookings';
import { cancelBooking, markBooking } from '@aaiye/backend/services/bookings/status';
import { AUTO_COMPLETE_MS } from '@aaiye/rules/booking';
import { HOUR_MS, instantAt, later, MINUTE_MS } from '@aaiye/rules/time';
import { type BookingRequest } from '@aaiye/schemas/booking';

export interface Visit extends BookingRequest {
  diner: Caller;
  /** Left out, the booking is confirmed and the party turns up. */
  twist?: 'pending' | 'cancelled' | 'noShow';
}

/** The context as it was at an earlier moment, so that history is made by the real rules. */
export function backAt(ctx: Context, moment: Date): Context {
  return { ...ctx, clock: { now: () => moment } };
}

/** Books a visit and plays it out as far as the clock has come. */
export async function playVisit(
  ctx: Context,
  host: Caller,
  { diner, twist, ...request }: Visit,
): Promise<void> {
  const now = ctx.clock.now();
  if (twist === 'pending') {
    await bookTable(ctx, diner, request);
    return;
  }

  const dayStart = instantAt(request.date);
  const bookedAt = later(dayStart < now ? dayStart : now, -6 * HOUR_MS);
  const { id, startsAt } = await bookTable(backAt(ctx, bookedAt), diner, request);
  await markBooking(backAt(ctx, later(bookedAt, 4 * MINUTE_MS)), host, id, 'confirmed');
  if (twist === 'cancelled') {
    await cancelBooking(backAt(ctx, later(bookedAt, 90 * MINUTE_MS)), diner, id);
    return;
  }

  const markedAt = later(startsAt, 10 * MINUTE_MS);
  if (markedAt > now) return;
  await markBooking(backAt(ctx, markedAt), host, id, twist ?? 'seated');
  const overAt = later(markedAt, AUTO_COMPLETE_MS);
  if (!twist && overAt <= now) await setBookingStatus(ctx.db, id, 'completed', overAt);
}
