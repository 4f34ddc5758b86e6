import { findSitting } from '@aaiye/rules/slots';
import { later } from '@aaiye/rules/time';
import { isWaitlistOpen, partiesThatFit, WAITLIST_CLOSES_MS } from '@aaiye/rules/waitlist';
import { type Booking, type BookingRequest } from '@aaiye/schemas/booking';
import { type Page } from '@aaiye/schemas/page';
import { type JoinedWaitlist, type WaitlistEntry } from '@aaiye/schemas/waitlist';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { conflict, found, onBreach } from '../../core/errors';
import { wholeList } from '../../core/paging';
import { hasTableAt } from '../../queries/bookings/bookings';
import { lockSchedule, lockSeats } from '../../queries/bookings/seat-locks';
import {
  deleteWait,
  insertWait,
  listAwaitedRestaurants,
  listWaitsOf,
  lockCandidates,
  takeLapsedWaits,
} from '../../queries/bookings/waitlist';
import { findListedRestaurant } from '../../queries/catalogue/restaurants';
import { onceFor } from '../idempotency';
import { announceLapsedWaits, FROM_WAITLIST } from './announce';
import { admitRequest, alreadyBooked, getSitting, placeBooking } from './bookings';

const explainBreach = onBreach({
  one_wait_per_sitting: () => conflict('already_waiting', 'You are already waiting for that table'),
});

/** Books each waiting party that now fits. Call it in the transaction that freed the seats. */
export async function fillFromWaitlist(
  tx: Db,
  restaurantId: string,
  now: Date,
): Promise<Booking[]> {
  await lockSeats(tx, restaurantId);
  const candidates = await lockCandidates(tx, restaurantId, later(now, WAITLIST_CLOSES_MS));
  const restaurant = candidates.length > 0 && (await findListedRestaurant(tx, restaurantId));
  if (!restaurant) return [];

  const bookable = candidates.filter(({ date, slot, startsAt }) => {
    const sitting = findSitting(restaurant, date, slot, now);
    return typeof sitting !== 'string' && sitting.startsAt.toISOString() === startsAt;
  });
  const freeAt = new Map(bookable.map(({ startsAt, freeSeats }) => [startsAt, freeSeats]));
  const booked: Booking[] = [];
  for (const [start, freeSeats] of freeAt) {
    const line = bookable.filter(({ startsAt }) => startsAt === start);
    for (const { userId, date, slot, partySize, offer, note } of partiesThatFit(line, freeSeats)) {
      const table = { restaurantId, date, slot, startsAt: new Date(start), partySize };
      booked.push(await placeBooking(tx, { ...table, userId, offer, note }, now, FROM_WAITLIST));
    }
  }
  return booked;
}

/** For restaurants that `tx` has edited. Nobody can join meanwhile, so the rest need no lock. */
export async function fillEditedRestaurants(tx: Db, ids: string[], now: Date): Promise<void> {
  for (const id of await listAwaitedRestaurants(tx, ids)) await fillFromWaitlist(tx, id, now);
}

export function joinWaitlist(
  ctx: Context,
  caller: Caller,
  request: BookingRequest,
  key?: string,
): Promise<JoinedWaitlist> {
  const now = ctx.clock.now();
  // Wrapped, so that the key of a booking with the same body never replays here.
  return onceFor(ctx, { userId: caller.id, key, request: { waitFor: request } }, async (tx) => {
    const wanted = await admitRequest(ctx, tx, caller.id, request);
    if (!isWaitlistOpen(wanted.startsAt, now))
      throw conflict('waitlist_closed', 'The waitlist closes an hour before the slot');

    await lockSchedule(tx, wanted.restaurantId);
    await lockSeats(tx, wanted.restaurantId);
    // Staff may have closed the slot while the lock was awaited.
    await getSitting(tx, request, now);
    if (await hasTableAt(tx, wanted)) throw alreadyBooked();
    const entry = await insertWait(tx, wanted, now);
    // Seats may have come free since the diner saw the slot full.
    const booked = await fillFromWaitlist(tx, wanted.restaurantId, now);
    const own = booked.find(
      (each) => each.userId === caller.id && each.startsAt === entry.startsAt,
    );
    return { ...entry, bookingId: own?.id ?? null };
  }).catch(explainBreach);
}

export async function listWaitlist(ctx: Context, userId: string): Promise<Page<WaitlistEntry>> {
  return wholeList(await listWaitsOf(ctx.db, userId));
}

export async function leaveWaitlist(ctx: Context, userId: string, id: string): Promise<void> {
  found(await deleteWait(ctx.db, userId, id), 'place on the waitlist');
}

export function endLapsedWaits({ db, clock }: Context): Promise<number> {
  return db.transaction(async (tx) => {
    const lapsed = await takeLapsedWaits(tx, later(clock.now(), WAITLIST_CLOSES_MS));
    await announceLapsedWaits(tx, lapsed);
    return lapsed.length;
  });
}
