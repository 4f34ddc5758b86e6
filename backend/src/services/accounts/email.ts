import { type EmailAttempt } from '@aaiye/schemas/email';
import { type User } from '@aaiye/schemas/user';

import { type Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { getUser, updateUser } from '../../queries/accounts/users';
import { spend } from '../rate-limits';
import { mailCode, newCode, redeemCode, saveCode } from './one-time-codes';

/** The address itself is stored nowhere until it is verified. */
export async function sendEmailCode(ctx: Context, userId: string, email: string): Promise<void> {
  await spend(ctx, 'emailCodesPerAccount', userId);
  await spend(ctx, 'emailCodesPerMailbox', sha256(email).toString('base64url'));
  const code = newCode();
  await mailCode(ctx, email, code, 'Verify your e-mail');
  await saveCode(ctx, { owner: userId, proves: email, code });
}

export function verifyEmail(
  ctx: Context,
  userId: string,
  { email, code }: EmailAttempt,
): Promise<User> {
  return redeemCode(ctx, { owner: userId, proves: email, code }, async (tx) => {
    await updateUser(tx, userId, { email });
    return getUser(tx, userId);
  });
}
