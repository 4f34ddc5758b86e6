import sql from 'sql-template-tag';

import { type Db } from '../core/database';
import { selectFields } from './fields';

export interface StoredCode {
  codeHash: Buffer;
  expiresAt: string;
  wrongTries: number;
  triesResetAt: string | null;
}

const codeColumns = selectFields('c', ['codeHash', 'expiresAt', 'wrongTries', 'triesResetAt']);

/** Replaces the number's code. Its wrong tries are left as they are. */
export async function replaceCode(
  db: Db,
  phone: string,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await db.run(sql`
    insert into sign_in_codes (phone, code_hash, expires_at)
    values (${phone}, ${codeHash}, ${expiresAt})
    on conflict (phone) do update
      set code_hash = excluded.code_hash, expires_at = excluded.expires_at`);
}

export function lockCode(db: Db, phone: string): Promise<StoredCode | undefined> {
  return db.maybe(
    sql`select ${codeColumns} from sign_in_codes c where phone = ${phone} for update`,
  );
}

export async function setWrongTries(
  db: Db,
  phone: string,
  tries: number,
  resetAt: Date,
): Promise<void> {
  await db.run(sql`
    update sign_in_codes set wrong_tries = ${tries}, tries_reset_at = ${resetAt}
    where phone = ${phone}`);
}

export async function deleteCode(db: Db, phone: string): Promise<void> {
  await db.run(sql`delete from sign_in_codes where phone = ${phone}`);
}

export function deleteLapsedCodes(db: Db, now: Date): Promise<number> {
  return db.run(sql`
    delete from sign_in_codes
    where greatest(expires_at, tries_reset_at) <= ${now}`);
}
