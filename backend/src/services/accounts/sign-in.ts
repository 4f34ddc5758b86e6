import { type CodeAttempt, type CodeRequest, type SignIn } from '@aaiye/schemas/auth';

import { type Context } from '../../core/context';
import { feignCode } from '../../queries/accounts/one-time-codes';
import { ensureUser, findEmailOf, getUser } from '../../queries/accounts/users';
import { forgive, spend } from '../rate-limits';
import { codeExpiry, mailCode, newCode, redeemCode, saveCode, textCode } from './one-time-codes';
import { openSession } from './sessions';

async function sendBySms(ctx: Context, phone: string, code: string): Promise<void> {
  await textCode(ctx, phone, code);
  // Saved last, so that a code that was never sent doesn't replace one that was.
  await saveCode(ctx, { owner: phone, proves: phone, code });
}

async function sendByMail(ctx: Context, phone: string, code: string): Promise<void> {
  const email = await findEmailOf(ctx.db, phone);
  if (!email) return feignCode(ctx.db, phone, codeExpiry(ctx));
  await saveCode(ctx, { owner: phone, proves: phone, code });
  // A failure is only logged. Waiting for the mail server would show that there is an address.
  mailCode(ctx, email, code, 'Your sign-in code').catch(() => {});
}

/** Its answer never tells whether the number has an account, or the account an address. */
export async function sendCode(ctx: Context, request: CodeRequest, address: string): Promise<void> {
  await spend(ctx, 'signInCallsPerAddress', address);
  await spend(ctx, 'codesPerNumber', request.phone);
  const send = request.channel === 'mail' ? sendByMail : sendBySms;
  await send(ctx, request.phone, newCode());
}

export async function signIn(ctx: Context, attempt: CodeAttempt, address: string): Promise<SignIn> {
  const { phone, code } = attempt;
  await spend(ctx, 'signInCallsPerAddress', address);
  return redeemCode(ctx, { owner: phone, proves: phone, code }, async (tx) => {
    // The limit protects a number from strangers, and this was its owner.
    await forgive({ ...ctx, db: tx }, 'codesPerNumber', phone);
    const now = ctx.clock.now();
    const userId = await ensureUser(tx, phone, now);
    return { accessToken: await openSession(tx, userId, now), user: await getUser(tx, userId) };
  });
}
