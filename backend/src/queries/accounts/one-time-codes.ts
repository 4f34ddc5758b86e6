import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { selectFields } from '../fields';

export interface StoredCode {
  codeHash: Buffer;
  expiresAt: string;
  wrongTries: number;
  triesResetAt: string | null;
  feignedUntil: string | null;
}

const codeColumns = selectFields('c', [
  'codeHash',
  'expiresAt',
  'wrongTries',
  'triesResetAt',
  'feignedUntil',
]);

/** Replaces the owner's code. Its wrong tries are left as they are. */
export async function replaceCode(
  db: Db,
  owner: string,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await db.run(sql`
    insert into sign_in_codes (owner, code_hash, expires_at)
    values (${owner}, ${codeHash}, ${expiresAt})
    on conflict (owner) do update
      set code_hash = excluded.code_hash, expires_at = excluded.expires_at`);
}

/** Has guesses answered as if a code had been sent. A real code is left as it is. */
export async function feignCode(db: Db, owner: string, until: Date): Promise<void> {
  await db.run(sql`
    insert into sign_in_codes (owner, code_hash, expires_at, feigned_until)
    values (${owner}, '', 'epoch', ${until})
    on conflict (owner) do update set feigned_until = excluded.feigned_until`);
}

export function lockCode(db: Db, owner: string): Promise<StoredCode | undefined> {
  return db.maybe(
    sql`select ${codeColumns} from sign_in_codes c where owner = ${owner} for update`,
  );
}

export async function setWrongTries(
  db: Db,
  owner: string,
  tries: number,
  resetAt: Date,
): Promise<void> {
  await db.run(sql`
    update sign_in_codes set wrong_tries = ${tries}, tries_reset_at = ${resetAt}
    where owner = ${owner}`);
}

export async function deleteCode(db: Db, owner: string): Promise<void> {
  await db.run(sql`delete from sign_in_codes where owner = ${owner}`);
}

export function deleteLapsedCodes(db: Db, now: Date): Promise<number> {
  return db.run(sql`
    delete from sign_in_codes
    where greatest(expires_at, feigned_until, tries_reset_at) <= ${now}`);
}
