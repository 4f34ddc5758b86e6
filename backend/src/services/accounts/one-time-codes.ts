import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { BRAND } from '@aaiye/rules/brand';
import { later, MINUTE_MS } from '@aaiye/rules/time';
import { CODE_LENGTH } from '@aaiye/schemas/auth';

import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { invalid, Refusal, tooMany } from '../../core/errors';
import { UndeliverableMail } from '../../gateways/mail';
import {
  deleteCode,
  lockCode,
  replaceCode,
  setWrongTries,
} from '../../queries/accounts/one-time-codes';
import { writeMail } from '../messages/letter';

const CODE_MINUTES = 5;
const MAX_WRONG_TRIES = 5;
const TRIES_RESET_MS = 15 * MINUTE_MS;
const CAUTION = `It works for ${CODE_MINUTES} minutes. Don't share it.`;

interface Code {
  /** A number or an account's id. Each has one code at a time, and one count of wrong tries. */
  owner: string;
  /** The number or address that the code vouches for. It is good for no other. */
  proves: string;
  code: string;
}

function keyedHashOf(ctx: Context, { proves, code }: Code): Buffer {
  return createHmac('sha256', ctx.secretKey).update(`${proves}:${code}`).digest();
}

export function newCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function codeExpiry(ctx: Context): Date {
  return later(ctx.clock.now(), CODE_MINUTES * MINUTE_MS);
}

export function saveCode(ctx: Context, code: Code): Promise<void> {
  return replaceCode(ctx.db, code.owner, keyedHashOf(ctx, code), codeExpiry(ctx));
}

// Codes are sent at once and not queued, since a queue would store them in the clear.

const headline = (code: string): string => `${code} is your ${BRAND.name} code`;

function explainUnsent(ctx: Context): (error: NodeJS.ErrnoException) => never {
  return ({ code: reason }) => {
    // A sender's refusal can quote the number, so only its kind is logged.
    ctx.log.error({ reason }, 'A one-time code could not be sent');
    throw new Refusal(503, 'code_not_sent', "We couldn't send your code. Try again in a moment");
  };
}

export function textCode(ctx: Context, phone: string, code: string): Promise<void> {
  return ctx.gateways.sms.send(phone, `${headline(code)}. ${CAUTION}`).catch(explainUnsent(ctx));
}

export function mailCode(ctx: Context, to: string, code: string, title: string): Promise<void> {
  const mail = writeMail({
    subject: headline(code),
    title,
    body: `Enter this code in the app. ${CAUTION}`,
    code: ['Your code', code],
    footnote: "If you didn't ask for it, you can ignore this e-mail.",
  });
  return ctx.gateways.mail.send({ to, ...mail }).catch((error) => {
    if (!(error instanceof UndeliverableMail)) explainUnsent(ctx)(error);
    throw invalid({ email: "That address doesn't take mail. Check its spelling" });
  });
}

/** Why a code is no good, if it isn't. The refusal is returned so that its try is saved. */
async function faultOf(ctx: Context, tx: Db, attempt: Code): Promise<Refusal | null> {
  const now = ctx.clock.now();
  const msUntil = (instant?: string | null): number =>
    instant ? Math.max(0, Date.parse(instant) - now.getTime()) : 0;
  const stored = await lockCode(tx, attempt.owner);
  const resetsInMs = msUntil(stored?.triesResetAt);
  const wrongTries = stored && resetsInMs ? stored.wrongTries : 0;
  if (wrongTries >= MAX_WRONG_TRIES) return tooMany('wrong codes', resetsInMs);

  const liveHash = msUntil(stored?.expiresAt) ? stored?.codeHash : undefined;
  if (!liveHash && !msUntil(stored?.feignedUntil)) {
    return invalid({ code: 'That code has expired. Ask for a new one' }, 'code_expired');
  }
  if (liveHash && timingSafeEqual(liveHash, keyedHashOf(ctx, attempt))) return null;
  await setWrongTries(tx, attempt.owner, wrongTries + 1, later(now, TRIES_RESET_MS));
  return invalid({ code: "That code isn't right. Check it and try again" }, 'wrong_code');
}

/** Uses up a code and does what it allows, in one transaction. */
export async function redeemCode<Result>(
  ctx: Context,
  attempt: Code,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const outcome = await ctx.db.transaction(async (tx) => {
    const refusal = await faultOf(ctx, tx, attempt);
    if (refusal) return refusal;
    await deleteCode(tx, attempt.owner);
    return work(tx);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
