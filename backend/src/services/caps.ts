import { type Context } from '../core/context';
import { type Db } from '../core/database';
import { conflict, found } from '../core/errors';
import { lockAndCountComingBookings } from '../queries/caps';

/** Locks the diner until `tx` ends, so call it before locking any of their bookings. */
export async function requireRoomForBooking(ctx: Context, tx: Db, userId: string): Promise<void> {
  const most = ctx.limits.comingBookings.count;
  const held = found(await lockAndCountComingBookings(tx, userId, ctx.clock.now()), 'account');
  if (held < most) return;
  throw conflict(
    'too_many_bookings',
    `You can have up to ${most} upcoming bookings, waitlists included. Cancel one to book another`,
  );
}

export function requireRoomForTickets(ctx: Context, owned: number, wanted: number): void {
  const most = ctx.limits.ticketsPerEvent.count;
  if (owned + wanted <= most) return;
  throw conflict(
    'too_many_tickets',
    `You can have up to ${most} tickets for an event, and you already have ${owned}`,
  );
}
