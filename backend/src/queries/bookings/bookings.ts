import { type BookingStatus } from '@aaiye/rules/booking';
import { type ClosureReason, type Sitting } from '@aaiye/rules/slots';
import { type Booking, booking, bookingFields } from '@aaiye/schemas/booking';
import { type OfferSummary } from '@aaiye/schemas/offer';
import sql, { empty, type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { insertFields, selectFields, setFields } from '../fields';
import { pageBy } from '../keyset';

const storedFields = bookingFields.omit({ memberBuffet: true }).keyof().options;

// An active membership is expected to renew, so it counts for a date beyond its period too.
export const bookingColumns = sql`${selectFields('b', storedFields)}, (
  b.status in ('pending', 'confirmed', 'seated')
  and (select five_star_buffet from restaurants where id = b.restaurant_id)
  and (
    select count(*) > 0 from memberships m
    where m.user_id = b.user_id and (m.status = 'active' or m.benefits_until >= b.date)
  )
) as "memberBuffet"`;

export const restaurantColumn = sql`(
  select to_json(summary) from (
    select ${selectFields('r', booking.shape.restaurant.keyof().options)}
    from restaurants r where r.id = b.restaurant_id
  ) summary
) as restaurant`;

const dinerColumns = sql`${bookingColumns}, ${restaurantColumn}`;

/** Whether `b` is still to come or under way. Unmarked visits that began by `overBy` are not. */
export function isUpcoming(overBy: Date): Sql {
  return sql`(b.status = 'seated' or b.seats_held > 0 and b.starts_at > ${overBy})`;
}

export interface NewBooking extends Sitting {
  userId: string;
  restaurantId: string;
  partySize: number;
  offer: OfferSummary | null;
  note: string | null;
}

/** A party that staff enter, which belongs to no account. */
export interface GuestBooking extends Omit<NewBooking, 'userId'> {
  source: 'phone' | 'walkIn';
  status: BookingStatus;
  guestName: string | null;
  guestPhone?: string | null;
}

/** Its seats are taken, or refused by `slot_is_not_overfull`, when the transaction commits. */
export function insertBooking(
  db: Db,
  fields: NewBooking | GuestBooking,
  now: Date,
): Promise<Booking> {
  const row = {
    ...fields,
    offerId: fields.offer?.id,
    statusChangedAt: now,
    createdAt: now,
    updatedAt: now,
  };
  return db.one(sql`insert into bookings as b ${insertFields(row)} returning ${dinerColumns}`);
}

type Amendment = Partial<NewBooking & Pick<Booking, 'offerId' | 'status'>> & {
  statusChangedAt?: Date;
};

/** As with an insert, the seats move, or are refused, when the transaction commits. */
export function updateBooking(db: Db, id: string, fields: Amendment, now: Date): Promise<Booking> {
  return db.one(sql`
    update bookings b set ${setFields({ ...fields, updatedAt: now })}
    where id = ${id} returning ${dinerColumns}`);
}

export async function hasTableAt(
  db: Db,
  { userId, restaurantId, startsAt }: NewBooking,
): Promise<boolean> {
  return !!(await db.maybe(sql`
    select from bookings
    where user_id = ${userId} and restaurant_id = ${restaurantId} and starts_at = ${startsAt}
      and status not in ('cancelled', 'rejected')`));
}

export function findBooking(db: Db, id: string): Promise<Booking | undefined> {
  return db.maybe(sql`select ${dinerColumns} from bookings b where id = ${id}`);
}

export function lockBooking(db: Db, id: string): Promise<Booking | undefined> {
  return db.maybe(sql`select ${dinerColumns} from bookings b where id = ${id} for no key update`);
}

export function listUpcomingBookings(
  db: Db,
  userId: string,
  overBy: Date,
  window: Window<[string, string]>,
): Promise<Booking[]> {
  return db.rows(sql`
    select ${dinerColumns} from bookings b
    where user_id = ${userId} and ${isUpcoming(overBy)}
      -- Lets the index skip the diner's past.
      and starts_at >= least(${overBy}, (
        select min(starts_at) from bookings where user_id = ${userId} and status = 'seated'
      ))
    ${pageBy([sql`starts_at`, sql`id`], 'asc', window)}`);
}

/** Latest first. With `overBy`, only those that are no longer upcoming. */
export function listBookingHistory(
  db: Db,
  userId: string,
  overBy: Date | undefined,
  window: Window<[string, string]>,
): Promise<Booking[]> {
  return db.rows(sql`
    select ${dinerColumns} from bookings b
    where user_id = ${userId}
      ${overBy ? sql`and not ${isUpcoming(overBy)}` : empty}
    ${pageBy([sql`starts_at`, sql`id`], 'desc', window)}`);
}

function statusUpdate(status: BookingStatus, now: Date, which: Sql): Sql {
  return sql`
    update bookings b set status = ${status}, status_changed_at = ${now}, updated_at = ${now}
    where ${which} returning ${dinerColumns}`;
}

export function setBookingStatus(
  db: Db,
  id: string,
  status: BookingStatus,
  now: Date,
): Promise<Booking> {
  return db.one(statusUpdate(status, now, sql`id = ${id}`));
}

export async function cancelClosedBookings(
  db: Db,
  ids: string[],
  reason: ClosureReason,
  now: Date,
): Promise<Booking[]> {
  await db.run(sql`update bookings set closure_reason = ${reason} where id = any(${ids})`);
  return db.rows(statusUpdate('cancelled', now, sql`id = any(${ids})`));
}

/** Moves a batch of the bookings that have been `from` since `since` or before. */
export function advanceOverdueBookings(
  db: Db,
  { from, to, since }: { from: BookingStatus; to: BookingStatus; since: Date },
  now: Date,
): Promise<Booking[]> {
  // The first condition lets a prepared plan use the partial index.
  const overdue = sql`id = any(array(
    select id from bookings
    where status in ('pending', 'seated') and status = ${from} and status_changed_at <= ${since}
    limit 500 for no key update skip locked
  ))`;
  return db.rows(statusUpdate(to, now, overdue));
}

export function completeSeatedBookings(
  db: Db,
  userId: string,
  restaurantId: string,
  now: Date,
): Promise<Booking[]> {
  const seated = sql`user_id = ${userId} and restaurant_id = ${restaurantId} and status = 'seated'`;
  return db.rows(statusUpdate('completed', now, seated));
}
