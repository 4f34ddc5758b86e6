import { type Context } from '../core/context';
import { type Db } from '../core/database';
import { conflict } from '../core/errors';
import { sha256 } from '../core/hash';
import { findAnswer, keepAnswer } from '../queries/idempotency';

export interface Attempt {
  userId: string;
  /** The Idempotency-Key header, if the caller sent one. */
  key: string | undefined;
  /** The validated body, whose fields are always in one order. */
  request: unknown;
}

const hashOf = (request: unknown): Buffer => sha256(JSON.stringify(request));

/** What an earlier attempt with this key was answered, if there was one. */
export async function firstAnswerTo<Answer>(
  ctx: Context,
  { userId, key, request }: Attempt,
): Promise<Answer | undefined> {
  const first = key && (await findAnswer(ctx.db, userId, key));
  if (!first) return undefined;
  if (first.requestHash.equals(hashOf(request))) return first.answer as Answer;
  throw conflict('idempotency_key_reused', 'That Idempotency-Key was used for another request');
}

/**
 * Runs `work` in a transaction, at most once for a key, and gives a repeat the first answer.
 * The key is saved with the work, so a repeat fails on it at the latest, and only then is
 * the first answer looked for. A first attempt pays for no look-up.
 */
export async function onceFor<Answer>(
  ctx: Context,
  { userId, key, request }: Attempt,
  work: (tx: Db) => Promise<Answer>,
): Promise<Answer> {
  if (key === undefined) return ctx.db.transaction(work);
  const requestHash = hashOf(request);
  try {
    return await ctx.db.transaction(async (tx) => {
      const answer = await work(tx);
      await keepAnswer(tx, userId, key, { requestHash, answer }, ctx.clock.now());
      return answer;
    });
  } catch (error) {
    const first = await firstAnswerTo<Answer>(ctx, { userId, key, request });
    if (!first) throw error;
    return first;
  }
}
