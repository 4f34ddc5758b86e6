import { type LedgerLine, type WalletSummary } from '@aaiye/schemas/wallet';
import sql, { bulk } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { selectFields } from '../fields';

const lineColumns = selectFields('l', [
  'userId',
  'amount',
  'kind',
  'refId',
  'expiresAt',
  'createdAt',
]);

type Entry = Pick<LedgerLine, 'kind' | 'amount'> & { expiresAt?: string };

/** Enters a payment's lines, leaving out any of no amount. */
export async function enterInLedger(
  db: Db,
  payment: { id: string; userId: string },
  entries: Entry[],
  now: Date,
): Promise<void> {
  const lines = entries
    .filter(({ amount }) => amount !== 0)
    .map(({ kind, amount, expiresAt }) => [
      payment.userId,
      payment.id,
      kind,
      amount,
      expiresAt,
      now,
    ]);
  if (!lines.length) return;
  await db.run(sql`
    insert into promo_ledger (user_id, ref_id, kind, amount, expires_at, created_at)
    values ${bulk(lines)}`);
}

export function listLedger(
  db: Db,
  userId: string,
  beforeLine: number,
  limit: number,
): Promise<LedgerLine[]> {
  return db.rows(sql`
    select l.id::text, ${lineColumns}, (
      select coalesce(
        (select name from restaurants where id = p.restaurant_id),
        (select title from events where id = p.event_id)
      )
      from payments p where p.id = l.ref_id
    ) as place
    from promo_ledger l
    where user_id = ${userId} and l.id < ${beforeLine}
    order by l.id desc limit ${limit}`);
}

export function getWalletSummary(
  db: Db,
  userId: string,
): Promise<WalletSummary & { lastLine: number }> {
  return db.one(sql`
    select promo_balance as balance, (
      select coalesce(sum(promo_used), 0) from payments where user_id = u.id and status = 'created'
    ) as held, (
      select json_build_object('amount', sum(remaining), 'expiresAt', expires_at)
      from promo_credits where user_id = u.id and remaining > 0
      group by expires_at order by expires_at limit 1
    ) as "nextExpiry", (
      select coalesce(max(id), 0) from promo_ledger where user_id = u.id
    ) as "lastLine"
    from users u where id = ${userId}`);
}
