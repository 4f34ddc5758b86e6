import { VISIT_MS } from '@aaiye/rules/booking';
import { BOOKING_HORIZON_DAYS, findSitting, type SlotRefusal } from '@aaiye/rules/slots';
import { later } from '@aaiye/rules/time';
import { type Booking, type BookingRequest, type BookingsQuery } from '@aaiye/schemas/booking';
import { id, instant } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import { z } from 'zod';

import { type Caller } from '../core/caller';
import { type Context } from '../core/context';
import { conflict, found, invalid, onBreach, ownedBy } from '../core/errors';
import { paginate } from '../core/paging';
import {
  findBooking,
  insertBooking,
  listBookingHistory,
  listUpcomingBookings,
} from '../queries/bookings';
import { findListedRestaurant } from '../queries/restaurants';
import { announceBookings } from './booking-pushes';
import { requireRoomForBooking } from './caps';
import { onceFor } from './idempotency';
import { getChosenOffer } from './offers';

const SLOT_PROBLEMS: Record<SlotRefusal, Record<string, string>> = {
  not_offered: { slot: "The restaurant doesn't take bookings at that time" },
  outside_hours: { slot: 'The restaurant is closed at that time' },
  closed: { slot: 'The restaurant is not taking bookings for that time' },
  started: { slot: 'That date and time have already passed' },
  too_far_ahead: { date: `Tables can be booked up to ${BOOKING_HORIZON_DAYS} days ahead` },
};

const explainBreach = onBreach({
  slot_is_not_overfull: () => conflict('slot_full', 'Slot full'),
  slot_is_open: () => invalid(SLOT_PROBLEMS.closed, 'slot_unavailable'),
  one_booking_per_sitting: () =>
    conflict('already_booked', 'You already have a table here at that time'),
});

export function bookTable(
  ctx: Context,
  caller: Caller,
  request: BookingRequest,
  key?: string,
): Promise<Booking> {
  const { restaurantId, date, slot, partySize, offerId, note } = request;
  const now = ctx.clock.now();
  return onceFor(ctx, { userId: caller.id, key, request }, async (tx) => {
    const restaurant = found(await findListedRestaurant(tx, restaurantId), 'restaurant');
    const sitting = findSitting(restaurant, date, slot, now);
    if (typeof sitting === 'string') throw invalid(SLOT_PROBLEMS[sitting], 'slot_unavailable');
    const offer = offerId ? await getChosenOffer(tx, restaurantId, date, offerId) : null;
    await requireRoomForBooking(ctx, tx, caller.id);

    const fields = { ...sitting, userId: caller.id, restaurantId, partySize, note: note || null };
    const booking = await insertBooking(tx, { ...fields, offer }, now);
    await announceBookings(tx, [booking]);
    return booking;
  }).catch(explainBreach);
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
  query: BookingsQuery,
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
