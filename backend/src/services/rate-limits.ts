import { later } from '@aaiye/rules/time';
import { LRUCache } from 'lru-cache';

import { type Context } from '../core/context';
import { tooMany } from '../core/errors';
import { type RateName } from '../core/limits';
import { countCall, deleteTally } from '../queries/rate-limits';

/** About 10 MB. Past it the caller heard from longest ago is forgotten, never a busy one. */
const MAX_LOCAL_TALLIES = 50_000;

/** Counts one call by `who` against a limit that all servers share, and refuses it if over. */
export async function spend(ctx: Context, limit: RateName, who: string): Promise<void> {
  const rate = ctx.limits[limit];
  const now = ctx.clock.now();
  const tally = await countCall(ctx.db, `${limit}:${who}`, later(now, rate.perMs), now);
  if (tally.count > rate.count) throw tooMany(rate.of, Date.parse(tally.resetAt) - now.getTime());
}

/** Gives a `spend` that counts in this server's memory alone. */
export function localSpender(
  ctx: Pick<Context, 'limits' | 'clock'>,
): (limit: RateName, who: string) => void {
  const tallies = new LRUCache<string, { count: number; since: number }>({
    max: MAX_LOCAL_TALLIES,
  });
  return (limit, who) => {
    const rate = ctx.limits[limit];
    const now = ctx.clock.now().getTime();
    const key = `${limit}:${who}`;
    let tally = tallies.get(key);
    if (!tally || Math.abs(now - tally.since) >= rate.perMs) {
      tally = { count: 0, since: now };
      tallies.set(key, tally);
    }
    if (++tally.count > rate.count) throw tooMany(rate.of, tally.since + rate.perMs - now);
  };
}

export function forgive(ctx: Context, limit: RateName, who: string): Promise<void> {
  return deleteTally(ctx.db, `${limit}:${who}`);
}
