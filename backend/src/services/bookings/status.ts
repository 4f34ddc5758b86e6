import {
  AUTO_COMPLETE_MS,
  AUTO_CONFIRM_MS,
  type BookingStatus,
  dinerCanCancel,
  staffCanCancel,
  staffChoices,
  type StaffStatus,
} from '@aaiye/rules/booking';
import { type ClosureReason } from '@aaiye/rules/slots';
import { later } from '@aaiye/rules/time';
import { type Booking } from '@aaiye/schemas/booking';
import { type PartnerBooking } from '@aaiye/schemas/partner';

import { type Caller, requireStaffOf } from '../../core/caller';
import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { conflict, found, ownedBy, type Refusal } from '../../core/errors';
import {
  advanceOverdueBookings,
  cancelClosedBookings,
  completeSeatedBookings,
  findBooking,
  lockBooking,
  setBookingStatus,
} from '../../queries/bookings/bookings';
import { lockSeats } from '../../queries/bookings/seat-locks';
import { getPartnerBooking } from '../../queries/desk/partner-bookings';
import { announceBookings, CLOSED_FOR } from './announce';
import { fillFromWaitlist } from './waitlist';

const STANDING: Record<BookingStatus, string> = {
  pending: 'This booking has to be confirmed first',
  confirmed: 'This booking is already confirmed',
  rejected: 'This booking was rejected',
  cancelled: 'This booking was cancelled',
  seated: 'This party is already seated',
  noShow: 'This booking was marked a no-show',
  completed: 'This visit is over',
};

function refusalOf({ status }: Booking, wanted: BookingStatus): Refusal {
  const isTooLate = wanted === 'cancelled' && (status === 'pending' || status === 'confirmed');
  const isTooEarly = status === 'confirmed' && (wanted === 'seated' || wanted === 'noShow');
  if (isTooLate)
    return conflict('wrong_status', "A booking can't be cancelled once it has started");
  if (isTooEarly)
    return conflict('wrong_status', 'A party can be marked from its slot time onward');
  return conflict('wrong_status', STANDING[status]);
}

async function move(tx: Db, bookingId: string, status: BookingStatus, now: Date): Promise<Booking> {
  const booking = await setBookingStatus(tx, bookingId, status, now);
  await announceBookings(tx, [booking]);
  if (status === 'cancelled' || status === 'rejected')
    await fillFromWaitlist(tx, booking.restaurantId, now);
  return booking;
}

/** Locks the caller's booking and, before it, its restaurant's seats. */
export async function lockOwnBooking(tx: Db, caller: Caller, bookingId: string): Promise<Booking> {
  const { restaurantId } = ownedBy(caller, await findBooking(tx, bookingId), 'booking');
  await lockSeats(tx, restaurantId);
  return found(await lockBooking(tx, bookingId), 'booking');
}

export function cancelBooking(ctx: Context, caller: Caller, bookingId: string): Promise<Booking> {
  return ctx.db.transaction(async (tx) => {
    const booking = await lockOwnBooking(tx, caller, bookingId);
    const now = ctx.clock.now();
    if (!dinerCanCancel(booking, now)) throw refusalOf(booking, 'cancelled');
    return move(tx, bookingId, 'cancelled', now);
  });
}

async function lockForStaff(tx: Db, caller: Caller, bookingId: string): Promise<Booking> {
  const { restaurantId } = found(await findBooking(tx, bookingId), 'booking');
  requireStaffOf(caller, restaurantId);
  await lockSeats(tx, restaurantId);
  return found(await lockBooking(tx, bookingId), 'booking');
}

export function markBooking(
  ctx: Context,
  caller: Caller,
  bookingId: string,
  status: StaffStatus,
): Promise<PartnerBooking> {
  return ctx.db.transaction(async (tx) => {
    const booking = await lockForStaff(tx, caller, bookingId);
    const now = ctx.clock.now();
    if (!staffChoices(booking, now).includes(status)) throw refusalOf(booking, status);
    await move(tx, bookingId, status, now);
    return getPartnerBooking(tx, bookingId);
  });
}

export function cancelGuestBooking(
  ctx: Context,
  caller: Caller,
  bookingId: string,
): Promise<PartnerBooking> {
  return ctx.db.transaction(async (tx) => {
    const { userId, status } = await lockForStaff(tx, caller, bookingId);
    if (!staffCanCancel(await getPartnerBooking(tx, bookingId)))
      throw conflict('wrong_status', userId ? 'Only the diner can cancel this' : STANDING[status]);
    await move(tx, bookingId, 'cancelled', ctx.clock.now());
    return getPartnerBooking(tx, bookingId);
  });
}

/** The seats of a closed slot go to nobody, so the waitlist isn't asked. */
export async function cancelForClosure(
  tx: Db,
  bookingIds: string[],
  reason: ClosureReason,
  now: Date,
): Promise<void> {
  const cancelled = await cancelClosedBookings(tx, bookingIds, reason, now);
  await announceBookings(tx, cancelled, CLOSED_FOR[reason]);
}

/** Paying the bill ends a visit. */
export async function completeSeatedVisit(
  tx: Db,
  userId: string,
  restaurantId: string,
  now: Date,
): Promise<void> {
  await announceBookings(tx, await completeSeatedBookings(tx, userId, restaurantId, now));
}

function advanceAfter(
  ctx: Context,
  waitMs: number,
  from: BookingStatus,
  to: BookingStatus,
): Promise<number> {
  const now = ctx.clock.now();
  return ctx.db.transaction(async (tx) => {
    const moved = await advanceOverdueBookings(tx, { from, to, since: later(now, -waitMs) }, now);
    await announceBookings(tx, moved);
    return moved.length;
  });
}

export function confirmUnansweredBookings(ctx: Context): Promise<number> {
  return advanceAfter(ctx, AUTO_CONFIRM_MS, 'pending', 'confirmed');
}

export function completeFinishedVisits(ctx: Context): Promise<number> {
  return advanceAfter(ctx, AUTO_COMPLETE_MS, 'seated', 'completed');
}
