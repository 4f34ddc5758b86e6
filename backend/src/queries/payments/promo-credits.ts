import { type Day } from '@aaiye/rules/time';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';

// Every change to a diner's credits is made under `lockWallets`.

/** The balance, less any credit that has lapsed since the expiry job last ran. */
export function spendableCredit(userId: string, today: Day): Sql {
  return sql`(
    select promo_balance - (
      select coalesce(sum(remaining), 0) from promo_credits
      where user_id = u.id and remaining > 0 and expires_at < ${today}
    )
    from users u where id = ${userId}
  )`;
}

export async function getSpendableCredit(db: Db, userId: string, today: Day): Promise<number> {
  const row = await db.one<{ amount: number }>(
    sql`select ${spendableCredit(userId, today)} as amount`,
  );
  return row.amount;
}

export async function lockWallets(db: Db, userIds: string[]): Promise<void> {
  await db.run(sql`select from users where id = any(${userIds}) order by id for no key update`);
}

interface Owned {
  /** The payment's id. */
  id: string;
  userId: string;
}

/** The common table `taken`: up to `amount`, from the payment's own cashback and then the soonest to lapse. */
function take({ id, userId }: Owned, amount: number, today: Day): Sql {
  return sql`taken as (
    update promo_credits c set remaining = c.remaining - share.amount
    from (
      select id, least(remaining, ${amount} + remaining - sum(remaining) over (
        order by earned_by is distinct from ${id}, expires_at, serial
      )) as amount
      from promo_credits where user_id = ${userId} and remaining > 0 and expires_at >= ${today}
    ) share
    where c.id = share.id and share.amount > 0
    returning c.id, share.amount
  )`;
}

/** Draws up to `amount` for a payment, and says how much there was. */
export async function drawCredit(
  db: Db,
  payment: Owned,
  amount: number,
  today: Day,
): Promise<number> {
  const draws = await db.rows<{ amount: number }>(sql`
    with ${take(payment, amount, today)}
    insert into promo_draws (payment_id, credit_id, amount)
    select ${payment.id}, id, amount from taken returning amount`);
  return draws.reduce((sum, draw) => sum + draw.amount, 0);
}

export async function takeBackCredit(
  db: Db,
  payment: Owned,
  amount: number,
  today: Day,
): Promise<void> {
  await db.run(sql`with ${take(payment, amount, today)} select`);
}

/** Puts a payment's draws back into their credits: all, or only those still good on `goodOn`. */
export function returnDraws(
  db: Db,
  paymentId: string,
  goodOn: Day = '-infinity',
): Promise<{ amount: number; expiresAt: Day }[]> {
  return db.rows(sql`
    update promo_credits c set remaining = remaining + d.amount
    from promo_draws d
    where d.payment_id = ${paymentId} and c.id = d.credit_id and c.expires_at >= ${goodOn}
    returning d.amount, c.expires_at as "expiresAt"`);
}

interface NewCredit {
  userId: string;
  amount: number;
  expiresAt: Day;
  earnedBy?: string;
}

export async function insertCredit(
  db: Db,
  { userId, amount, expiresAt, earnedBy }: NewCredit,
): Promise<void> {
  await db.run(sql`
    insert into promo_credits (user_id, remaining, expires_at, earned_by)
    values (${userId}, ${amount}, ${expiresAt}, ${earnedBy})`);
}

export async function getLapsedCashback(db: Db, paymentId: string): Promise<number> {
  const credit = await db.maybe<{ lapsed: number }>(
    sql`select lapsed from promo_credits where earned_by = ${paymentId}`,
  );
  return credit?.lapsed ?? 0;
}

export async function listOwnersOfLapsedCredit(db: Db, today: Day): Promise<string[]> {
  const rows = await db.rows<{ userId: string }>(sql`
    select user_id as "userId" from promo_credits
    where remaining > 0 and expires_at < ${today} order by expires_at limit 100`);
  return rows.map(({ userId }) => userId);
}

export async function expireCredits(
  db: Db,
  userIds: string[],
  today: Day,
  now: Date,
): Promise<void> {
  await db.run(sql`
    with due as (
      select * from promo_credits
      where user_id = any(${userIds}) and remaining > 0 and expires_at < ${today}
    ), emptied as (
      update promo_credits set lapsed = lapsed + remaining, remaining = 0
      where id = any(array(select id from due))
    )
    insert into promo_ledger (user_id, amount, kind, ref_id, created_at)
    select user_id, -remaining, 'expiry', id, ${now} from due order by expires_at, serial`);
}
