import { type ClosureTarget } from '@aaiye/schemas/closure';
import { waitFields, type WaitlistEntry } from '@aaiye/schemas/waitlist';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { insertFields, selectFields } from '../fields';
import { type NewBooking, restaurantColumn } from './bookings';

export type Wait = Omit<WaitlistEntry, 'place'>;

const storedColumns = selectFields('b', waitFields.keyof().options);
const waitColumns = sql`${storedColumns}, ${restaurantColumn}`;
const entryColumns = sql`${waitColumns}, (
  select count(*) + 1 from waitlist ahead
  where ahead.restaurant_id = b.restaurant_id and ahead.starts_at = b.starts_at
    and ahead.turn < b.turn
) as place`;

export function insertWait(db: Db, fields: NewBooking, now: Date): Promise<WaitlistEntry> {
  return db.one(sql`
    insert into waitlist as b ${insertFields({ ...fields, createdAt: now })}
    returning ${entryColumns}`);
}

export function listWaitsOf(db: Db, userId: string): Promise<WaitlistEntry[]> {
  return db.rows(sql`
    select ${entryColumns} from waitlist b where user_id = ${userId} order by starts_at, turn`);
}

export type Candidate = Omit<Wait, 'restaurant'> & { freeSeats: number };

/** The parties that would each fit in their slot's free seats, in turn. */
export function lockCandidates(db: Db, restaurantId: string, after: Date): Promise<Candidate[]> {
  // `slot_loads` learns of this transaction's changes only at its commit, so bookings are summed.
  return db.rows(sql`
    with awaited as materialized (
      select w.starts_at, (select capacity_per_slot from restaurants where id = ${restaurantId}) - (
        select coalesce(sum(seats_held), 0) from bookings
        where restaurant_id = ${restaurantId} and starts_at = w.starts_at
          and date in (w.date - 1, w.date, w.date + 1)
      ) as free
      from (
        select starts_at, min(date) as date from waitlist
        where restaurant_id = ${restaurantId} and starts_at > ${after} group by starts_at
      ) w
    )
    select ${storedColumns}, free as "freeSeats" from waitlist b join awaited using (starts_at)
    where restaurant_id = ${restaurantId} and party_size <= free
    order by turn for update of b`);
}

export async function listAwaitedRestaurants(db: Db, among: string[]): Promise<string[]> {
  const rows = await db.rows<{ id: string }>(sql`
    select restaurant_id as id from waitlist where restaurant_id = any(${among})
    group by restaurant_id order by seats_lock(restaurant_id)`);
  return rows.map(({ id }) => id);
}

export function deleteWait(db: Db, userId: string, id: string): Promise<object | undefined> {
  return db.maybe(sql`delete from waitlist where id = ${id} and user_id = ${userId} returning id`);
}

/** Deletes a batch of the waits for slots that start by `by`. */
export function takeLapsedWaits(db: Db, by: Date): Promise<Wait[]> {
  return db.rows(sql`
    delete from waitlist b where id = any(array(
      select id from waitlist where starts_at <= ${by} limit 500 for update skip locked
    ))
    returning ${waitColumns}`);
}

export function takeClosedWaits(
  db: Db,
  restaurantId: string,
  { date, slot }: ClosureTarget,
): Promise<Wait[]> {
  return db.rows(sql`
    delete from waitlist b
    where restaurant_id = ${restaurantId} and date = ${date} and slot = coalesce(${slot}, slot)
    returning ${waitColumns}`);
}
