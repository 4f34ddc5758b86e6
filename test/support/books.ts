import { dayOf } from '@aaiye/rules/time';
import sql from 'sql-template-tag';
import { expect } from 'vitest';

/** Each statement finds the rows that break its rule. */
const ALWAYS = {
  'a balance is its ledger less what is held, is what its credits have left, and is not negative': sql`
    select * from (
      select id, promo_balance as balance,
        (select coalesce(sum(amount), 0) from promo_ledger where user_id = u.id) as ledger,
        (select coalesce(sum(remaining), 0) from promo_credits where user_id = u.id) as credits,
        (select coalesce(sum(promo_used), 0) from payments
          where user_id = u.id and status = 'created') as held
      from users u
    ) wallets where balance <> ledger - held or balance <> credits or balance < 0`,
  'a payment drew exactly the credit that it used': sql`
    select id from payments p
    where promo_used <> (select coalesce(sum(amount), 0) from promo_draws where payment_id = p.id)`,
  'a payment that was paid has its ledger lines once, and any other has none': sql`
    select p.id, p.status, entered.* from payments p, lateral (
      select (p.paid_at is not null)::int as paid,
        (p.paid_at is not null and p.status = 'refunded')::int as undone,
        coalesce(-sum(amount) filter (where kind in ('billRedeem', 'ticketRedeem')), 0) as spent,
        coalesce(sum(amount) filter (where kind = 'cashback'), 0) as earned,
        coalesce(sum(amount) filter (where kind = 'refund' and amount > 0), 0) as restored,
        coalesce(-sum(amount) filter (where kind = 'refund' and amount < 0), 0) as taken_back
      from promo_ledger where ref_id = p.id and user_id = p.user_id
    ) entered
    where spent <> promo_used * paid or earned <> cashback * paid
      or restored <> promo_used * undone or taken_back > cashback * undone`,
  "a tier's sold and held seats are those of its paid and open orders, and fit": sql`
    select * from tier_loads l, lateral (
      select coalesce(sum(qty) filter (where status = 'paid'), 0) as paid,
        coalesce(sum(qty) filter (where status = 'created'), 0) as open
      from payments where tier_id = l.tier_id
    ) ordered where sold <> paid or held <> open or paid + open > seats`,
  'an order has a ticket for its seats just if it was paid in time, and earns no cashback': sql`
    select id from payments p left join tickets k using (id)
    where k.qty is distinct from case when p.paid_at is not null then p.qty end
      or p.event_id is not null and p.cashback > 0`,
  'the running totals are what credits have left, and whom paid tickets have let in': sql`
    select kind, key from (
      select kind, key, amount from totals where kind in ('credit', 'admitted')
      union all select 'credit', expires_at::text, -remaining from promo_credits
      union all select 'admitted', event_id::text, -admitted
        from tickets join payments using (id) where status = 'paid'
    ) sides group by kind, key having sum(amount) <> 0`,
  'what lapsed is in the ledger': sql`
    select id from promo_credits c where lapsed <> (
      select coalesce(-sum(amount), 0) from promo_ledger where kind = 'expiry' and ref_id = c.id
    )`,
};

/** Holds at every moment, whatever is under way. */
export async function expectLedgerToAddUp(world) {
  for (const [rule, breaches] of Object.entries(ALWAYS)) {
    expect(await world.db.rows(breaches), rule).toEqual([]);
  }
}

/** Holds once the jobs have had time to ask the gateway about everything. */
export async function expectBooksToBalance(world) {
  await expectLedgerToAddUp(world);
  const { gateway, clock } = world.standIns;

  const moved = [...gateway.orders].filter(([, { status }]) => /paid|refunded/.test(status));
  const payments = await world.db.rows(sql`
    select gateway_order_id as id, payable as amount, status from payments
    where status in ('paid', 'refunded') and payable > 0`);
  expect(
    Object.fromEntries(payments.map(({ id, ...order }) => [id, order])),
    'the gateway holds what was recorded',
  ).toEqual(Object.fromEntries(moved));

  const overdue = await world.db.rows(sql`
    select id from payments where status = 'created' and expires_at < ${clock.now()}
    union all
    select id from promo_credits where remaining > 0 and expires_at < ${dayOf(clock.now())}`);
  expect(overdue, 'nothing outlives its time').toEqual([]);
}
