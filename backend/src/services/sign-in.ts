import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { BRAND } from '@aaiye/rules/brand';
import { later, MINUTE_MS } from '@aaiye/rules/time';
import { CODE_LENGTH, type CodeAttempt, type SignIn } from '@aaiye/schemas/auth';

import { type Context } from '../core/context';
import { type Db } from '../core/database';
import { invalid, Refusal, tooMany } from '../core/errors';
import { deleteCode, lockCode, replaceCode, setWrongTries } from '../queries/sign-in-codes';
import { ensureUser, getUser } from '../queries/users';
import { forgive, spend } from './rate-limits';
import { openSession } from './sessions';

const CODE_MINUTES = 5;
const MAX_WRONG_TRIES = 5;
const TRIES_RESET_MS = 15 * MINUTE_MS;

function hashCode(ctx: Context, { phone, code }: CodeAttempt): Buffer {
  return createHmac('sha256', ctx.secretKey).update(`${phone}:${code}`).digest();
}

/** Never looks at accounts, so its answer can't tell whether the number has one. */
export async function sendCode(ctx: Context, phone: string, address: string): Promise<void> {
  await spend(ctx, 'signInCallsPerAddress', address);
  await spend(ctx, 'codesPerNumber', phone);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  // Sent at once and not queued, since a queue would store the code in the clear.
  const text = `${code} is your ${BRAND.name} code. It works for ${CODE_MINUTES} minutes. Don't share it.`;
  await ctx.gateways.sms.send(phone, text).catch((error: NodeJS.ErrnoException) => {
    // A mail server's refusal quotes the address, so only its kind is logged.
    ctx.log.error({ reason: error.code }, 'A sign-in code could not be sent');
    throw new Refusal(503, 'code_not_sent', "We couldn't send your code. Try again in a moment");
  });

  // Saved last, so that a code that was never sent doesn't replace one that was.
  const expiresAt = later(ctx.clock.now(), CODE_MINUTES * MINUTE_MS);
  await replaceCode(ctx.db, phone, hashCode(ctx, { phone, code }), expiresAt);
}

/** Uses up the number's code, or says why not. A refusal is returned so that its try is saved. */
async function redeemCode(ctx: Context, tx: Db, attempt: CodeAttempt): Promise<Refusal | null> {
  const now = ctx.clock.now();
  const stored = await lockCode(tx, attempt.phone);
  const resetsInMs = stored?.triesResetAt ? Date.parse(stored.triesResetAt) - now.getTime() : 0;
  const wrongTries = stored && resetsInMs > 0 ? stored.wrongTries : 0;

  if (wrongTries >= MAX_WRONG_TRIES) return tooMany('wrong codes', resetsInMs);
  if (!stored || new Date(stored.expiresAt) <= now) {
    return invalid({ code: 'That code has expired. Ask for a new one' }, 'code_expired');
  }
  if (!timingSafeEqual(stored.codeHash, hashCode(ctx, attempt))) {
    await setWrongTries(tx, attempt.phone, wrongTries + 1, later(now, TRIES_RESET_MS));
    return invalid({ code: "That code isn't right. Check it and try again" }, 'wrong_code');
  }
  await deleteCode(tx, attempt.phone);
  return null;
}

export async function signIn(ctx: Context, attempt: CodeAttempt, address: string): Promise<SignIn> {
  await spend(ctx, 'signInCallsPerAddress', address);
  const outcome = await ctx.db.transaction(async (tx) => {
    const refusal = await redeemCode(ctx, tx, attempt);
    if (refusal) return refusal;
    // The limit protects a number from strangers, and this was its owner.
    await forgive({ ...ctx, db: tx }, 'codesPerNumber', attempt.phone);
    const now = ctx.clock.now();
    const userId = await ensureUser(tx, attempt.phone, now);
    return { accessToken: await openSession(tx, userId, now), user: await getUser(tx, userId) };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
