import sql from 'sql-template-tag';

import { type Caller } from '../../core/caller';
import { type Db } from '../../core/database';
import { standingColumns } from './users';

export async function insertSession(
  db: Db,
  userId: string,
  tokenHash: Buffer,
  now: Date,
): Promise<void> {
  await db.run(sql`
    insert into sessions (user_id, token_hash, created_at) values (${userId}, ${tokenHash}, ${now})`);
}

export function findCaller(db: Db, tokenHash: Buffer): Promise<Caller | undefined> {
  return db.maybe(sql`
    select u.id, s.id as "sessionId", ${standingColumns}
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${tokenHash}`);
}

export async function deleteSession(db: Db, id: number): Promise<void> {
  await db.run(sql`delete from sessions where id = ${id}`);
}

/** Gives the token to one session and takes it from any other, as when a phone changes hands. */
export async function movePushToken(db: Db, sessionId: number, token: string): Promise<void> {
  await db.run(sql`
    update sessions set push_token = case when id = ${sessionId} then ${token} end
    where id = ${sessionId} or push_token = ${token}`);
}

export async function dropPushTokens(db: Db, tokens: string[]): Promise<void> {
  await db.run(sql`update sessions set push_token = null where push_token = any(${tokens})`);
}
