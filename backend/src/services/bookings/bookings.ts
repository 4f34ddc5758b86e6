import { VISIT_MS } from '@aaiye/rules/booking';
import {
  BOOKING_HORIZON_DAYS,
  findSitting,
  type Sitting,
  type SlotRefusal,
} from '@aaiye/rules/slots';
import { later } from '@aaiye/rules/time';
import { type Booking, type BookingRequest } from '@aaiye/schemas/booking';
import { id, instant } from '@aaiye/schemas/fields';
import { type Page, type WhenQuery } from '@aaiye/schemas/page';
import { z } from 'zod';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { conflict, found, invalid, onBreach, ownedBy, type Refusal } from '../../core/errors';
import { paginate } from '../../core/paging';
import {
  findBooking,
  insertBooking,
  listBookingHistory,
  listUpcomingBookings,
  type NewBooking,
} from '../../queries/bookings/bookings';
import { findListedRestaurant } from '../../queries/catalogue/restaurants';
import { requireRoomForBooking } from '../caps';
import { onceFor } from '../idempotency';
import { announceBookings, type Titles } from './announce';
import { offerToKeep } from './kept-offer';

const SLOT_PROBLEMS: Record<SlotRefusal, Record<string, string>> = {
  not_offered: { slot: "The restaurant doesn't take bookings at that time" },
  outside_hours: { slot: 'The restaurant is closed at that time' },
  closed: { slot: 'The restaurant is not taking bookings for that time' },
  started: { slot: 'That date and time have already passed' },
  too_far_ahead: { date: `Tables can be booked up to ${BOOKING_HORIZON_DAYS} days ahead` },
};

export function alreadyBooked(): Refusal {
  return conflict('already_booked', 'You already have a table here at that time');
}

export const explainBreach = onBreach({
  slot_is_not_overfull: () => conflict('slot_full', 'Slot full'),
  slot_is_open: () => invalid(SLOT_PROBLEMS.closed, 'slot_unavailable'),
  one_booking_per_sitting: alreadyBooked,
});

export async function getSitting(
  db: Db,
  { restaurantId, date, slot }: Pick<BookingRequest, 'restaurantId' | 'date' | 'slot'>,
  now: Date,
): Promise<Sitting> {
  const restaurant = found(await findListedRestaurant(db, restaurantId), 'restaurant');
  const sitting = findSitting(restaurant, date, slot, now);
  if (typeof sitting === 'string') throw invalid(SLOT_PROBLEMS[sitting], 'slot_unavailable');
  return sitting;
}

/** Checks everything about a diner's request but the seats, and locks the diner. */
export async function admitRequest(
  ctx: Context,
  tx: Db,
  userId: string,
  request: BookingRequest,
): Promise<NewBooking> {
  const { restaurantId, partySize, note } = request;
  const sitting = await getSitting(tx, request, ctx.clock.now());
  const offer = await offerToKeep(ctx, tx, request);
  await requireRoomForBooking(ctx, tx, userId);
  return { ...sitting, userId, restaurantId, partySize, offer, note: note || null };
}

export async function placeBooking(
  tx: Db,
  fields: NewBooking,
  now: Date,
  titles?: Titles,
): Promise<Booking> {
  const booking = await insertBooking(tx, fields, now);
  await announceBookings(tx, [booking], titles);
  return booking;
}

export function bookTable(
  ctx: Context,
  caller: Caller,
  request: BookingRequest,
  key?: string,
): Promise<Booking> {
  return onceFor(ctx, { userId: caller.id, key, request }, async (tx) =>
    placeBooking(tx, await admitRequest(ctx, tx, caller.id, request), ctx.clock.now()),
  ).catch(explainBreach);
}

export async function getBooking(
  ctx: Context,
  caller: Caller,
  bookingId: string,
): Promise<Booking> {
  return ownedBy(caller, await findBooking(ctx.db, bookingId), 'booking');
}

export function listBookings(
  ctx: Context,
  userId: string,
  query: WhenQuery,
): Promise<Page<Booking>> {
  const overBy = later(ctx.clock.now(), -VISIT_MS);
  return paginate(query, z.tuple([instant, id]), {
    fetch: (window) =>
      query.when === 'upcoming'
        ? listUpcomingBookings(ctx.db, userId, overBy, window)
        : listBookingHistory(ctx.db, userId, query.when && overBy, window),
    keyOf: (booking) => [booking.startsAt, booking.id],
  });
}
