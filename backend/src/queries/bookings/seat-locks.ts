import sql from 'sql-template-tag';

import { type Db } from '../../core/database';

// Locks are taken in one order: the diner, the restaurant's row, its seats, its bookings and
// waiting parties, and at the commit its slots' loads. Several restaurants go by `seats_lock`.

/** Waits for the restaurant's bookings that are under way, and holds off new ones. */
export async function lockSeats(tx: Db, restaurantId: string): Promise<void> {
  await tx.run(sql`
    with locked as materialized (select id from restaurants where id = ${restaurantId} for key share)
    select pg_advisory_xact_lock(seats_lock(id)) from locked`);
}

/** Holds off edits to the restaurant's capacity, hours and slots. */
export async function lockSchedule(tx: Db, restaurantId: string): Promise<void> {
  await tx.run(sql`select from restaurants where id = ${restaurantId} for share`);
}

/** Locks a diner, and the seats of each restaurant where they hold a table or wait for one. */
export async function lockSeatsOfDiner(tx: Db, userId: string, now: Date): Promise<void> {
  await tx.run(sql`select from users where id = ${userId} for no key update`);
  const restaurants = await tx.rows<{ id: string }>(sql`
    select restaurant_id as id from (
      select restaurant_id from bookings
      where user_id = ${userId} and seats_held > 0 and starts_at > ${now}
      union select restaurant_id from waitlist where user_id = ${userId}
    ) own order by seats_lock(restaurant_id)`);
  for (const { id } of restaurants) await lockSeats(tx, id);
}
