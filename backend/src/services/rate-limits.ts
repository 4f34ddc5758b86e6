import { later } from '@aaiye/rules/time';

import { type Context } from '../core/context';
import { tooMany } from '../core/errors';
import { type Limits } from '../core/limits';
import { countCall, deleteTally } from '../queries/rate-limits';

/** Counts one call by `who` against a limit that all servers share, and refuses it if over. */
export async function spend(ctx: Context, limit: keyof Limits, who: string): Promise<void> {
  const rate = ctx.limits[limit];
  const now = ctx.clock.now();
  const tally = await countCall(ctx.db, `${limit}:${who}`, later(now, rate.perMs), now);
  if (tally.count > rate.count) throw tooMany(rate.of, Date.parse(tally.resetAt) - now.getTime());
}

export function forgive(ctx: Context, limit: keyof Limits, who: string): Promise<void> {
  return deleteTally(ctx.db, `${limit}:${who}`);
}
