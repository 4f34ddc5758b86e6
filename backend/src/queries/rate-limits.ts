import sql from 'sql-template-tag';

import { type Db } from '../core/database';

export interface Tally {
  count: number;
  resetAt: string;
}

/** Counts one call. `resetAt` is used only if the key's count is starting afresh. */
export function countCall(db: Db, key: string, resetAt: Date, now: Date): Promise<Tally> {
  // A count that ends over two periods from now was begun before the clock was put back.
  const isRunning = sql`r.reset_at > ${now}
    and r.reset_at - excluded.reset_at <= excluded.reset_at - ${now}`;
  return db.one(sql`
    insert into rate_limits as r (key, reset_at) values (${key}, ${resetAt})
    on conflict (key) do update set
      count = case when ${isRunning} then r.count + 1 else 1 end,
      reset_at = case when ${isRunning} then r.reset_at else excluded.reset_at end
    returning count, reset_at as "resetAt"`);
}

export async function deleteTally(db: Db, key: string): Promise<void> {
  await db.run(sql`delete from rate_limits where key = ${key}`);
}

export function deleteLapsedTallies(db: Db, now: Date): Promise<number> {
  return db.run(sql`delete from rate_limits where reset_at <= ${now}`);
}
