import { addDays, dayOf, instantAt } from '@aaiye/rules/time';

import { type Context } from '../core/context';
import { ALLOW_LONG_WORK } from '../core/timeouts';
import { updateTrendingScores } from '../queries/trending';

const RECENT_DAYS = 14;
const BATCH_SIZE = 2000;

export async function refreshTrending({ db, clock }: Context): Promise<number> {
  const until = clock.now();
  const since = instantAt(addDays(dayOf(until), -RECENT_DAYS));
  // Counting millions of visits takes longer than a request may.
  const changed = await db.transaction(async (tx) => {
    await tx.run(ALLOW_LONG_WORK);
    return updateTrendingScores(tx, { since, until }, BATCH_SIZE);
  });
  // On a busy evening some score is always out of date, so only a full batch asks for another.
  return changed === BATCH_SIZE ? changed : 0;
}
