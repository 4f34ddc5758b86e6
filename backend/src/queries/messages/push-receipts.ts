import sql from 'sql-template-tag';

import { type Db } from '../../core/database';

interface AwaitedReceipt {
  id: string;
  token: string;
}

export async function awaitReceipts(
  db: Db,
  receipts: AwaitedReceipt[],
  dueAt: Date,
): Promise<void> {
  if (!receipts.length) return;
  await db.run(sql`
    insert into push_receipts (id, token, due_at)
    select id, token, ${dueAt}
    from jsonb_to_recordset(${JSON.stringify(receipts)}) as receipt (id text, token text)
    on conflict do nothing`);
}

/** Takes a batch of those due, which come due again at `retryAt` unless they are deleted. */
export function claimDueReceipts(
  db: Db,
  { limit, retryAt }: { limit: number; retryAt: Date },
  now: Date,
): Promise<(AwaitedReceipt & { attempts: number })[]> {
  return db.rows(sql`
    update push_receipts set attempts = attempts + 1, due_at = ${retryAt}
    where id = any(array(
      select id from push_receipts where due_at <= ${now}
      order by due_at limit ${limit} for update skip locked
    ))
    returning id, token, attempts`);
}

export async function deleteReceipts(db: Db, ids: string[]): Promise<void> {
  await db.run(sql`delete from push_receipts where id = any(${ids})`);
}
