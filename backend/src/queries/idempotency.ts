import sql from 'sql-template-tag';

import { type Db } from '../core/database';

export interface KeptAnswer {
  requestHash: Buffer;
  answer: unknown;
}

export async function keepAnswer(
  db: Db,
  userId: string,
  key: string,
  { requestHash, answer }: KeptAnswer,
  now: Date,
): Promise<void> {
  await db.run(sql`
    insert into idempotency_keys (user_id, key, request_hash, answer, created_at)
    values (${userId}, ${key}, ${requestHash}, ${JSON.stringify(answer)}, ${now})`);
}

export function findAnswer(db: Db, userId: string, key: string): Promise<KeptAnswer | undefined> {
  return db.maybe(sql`
    select request_hash as "requestHash", answer from idempotency_keys
    where user_id = ${userId} and key = ${key}`);
}

export function deleteAnswersBefore(db: Db, cutoff: Date): Promise<number> {
  return db.run(sql`delete from idempotency_keys where created_at < ${cutoff}`);
}
