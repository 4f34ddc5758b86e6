import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../core/database';

/** Gives nothing if the account was deleted while its lock was awaited. */
export async function lockAndCountComingBookings(
  db: Db,
  userId: string,
  now: Date,
): Promise<number | undefined> {
  const { count } = await db.one<{ count: number | null }>(
    sql`select lock_and_count_coming_bookings(${userId}, ${now}) as count`,
  );
  return count ?? undefined;
}

/** The seats of a buyer's paid and open orders for an event. */
export function orderedSeats(userId: string, eventId: string): Sql {
  // A filter, so that no plan reads all of a busy event's orders by their status.
  return sql`(
    select coalesce(sum(qty) filter (where status in ('created', 'paid')), 0)
    from payments where user_id = ${userId} and event_id = ${eventId}
  )`;
}

export async function countOrderedSeats(db: Db, userId: string, eventId: string): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    sql`select ${orderedSeats(userId, eventId)} as count`,
  );
  return count;
}
