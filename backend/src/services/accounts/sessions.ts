import { randomBytes } from 'node:crypto';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { sha256 } from '../../core/hash';
import {
  deleteSession,
  findCaller,
  insertSession,
  movePushToken,
} from '../../queries/accounts/sessions';

/** Gives the new session's token. Only its hash is stored. */
export async function openSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(db, userId, sha256(token), now);
  return token;
}

export function identify(ctx: Context, token: string): Promise<Caller | undefined> {
  return findCaller(ctx.db, sha256(token));
}

export function signOut(ctx: Context, caller: Caller): Promise<void> {
  return deleteSession(ctx.db, caller.sessionId);
}

export function setPushToken(ctx: Context, caller: Caller, token: string): Promise<void> {
  return movePushToken(ctx.db, caller.sessionId, token);
}
