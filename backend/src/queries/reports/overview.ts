import { type Day, instantAt, MINUTES_PER_DAY } from '@aaiye/rules/time';
import {
  FIGURES,
  type FirstSteps,
  type Overview,
  type OverviewQuery,
} from '@aaiye/schemas/admin/overview';
import sql, { empty, raw } from 'sql-template-tag';

import { type Db } from '../../core/database';

type Business = Pick<Overview, 'totals' | 'days' | 'cities'>;

const sums = raw(FIGURES.map((name) => `coalesce(sum(f.${name}), 0) as ${name}`).join(', '));

export async function getBusiness(db: Db, { from, to, cityId }: OverviewQuery): Promise<Business> {
  const start = instantAt(from);
  // A day and a year need different plans.
  const [business] = await db.rowsUnprepared<Business>(sql`
    with facts (day, city_id, bookings, covers, payments, collected, discounts, cashback) as (
      select b.date, r.city_id, count(*), sum(b.party_size), 0, 0, 0, 0
      from bookings b join restaurants r on r.id = b.restaurant_id
      where b.date between ${from} and ${to} and b.status not in ('cancelled', 'rejected')
        and b.source = 'app'
        ${cityId ? sql`and r.city_id = ${cityId}` : empty}
      group by 1, 2
      union all
      select ${from}::date + date_part('day', p.paid_at - ${start})::integer,
        coalesce(r.city_id, e.city_id),
        0, 0, count(*), sum(p.payable), sum(p.discount), sum(p.cashback)
      from payments p
        left join restaurants r on r.id = p.restaurant_id
        left join events e on e.id = p.event_id
      where p.status = 'paid' and p.payable > 0
        and p.paid_at >= ${start} and p.paid_at < ${instantAt(to, MINUTES_PER_DAY)}
        ${cityId ? sql`and coalesce(r.city_id, e.city_id) = ${cityId}` : empty}
      group by 1, 2
    ), calendar (day) as (
      select ${from}::date + generate_series(0, ${to}::date - ${from}::date)
    )
    select
      (select to_json(t) from (select ${sums} from facts f) t) as totals,
      (
        select json_agg(d order by day)
        from (select day, ${sums} from calendar left join facts f using (day) group by day) d
      ) as days,
      (
        select coalesce(json_agg(c order by collected desc, bookings desc, name), '[]')
        from (select id, name, ${sums} from facts f join cities on id = f.city_id group by id) c
      ) as cities`);
  return business as Business;
}

export async function getOutstandingCredit(db: Db, today: Day): Promise<number> {
  const { amount } = await db.one<{ amount: number }>(sql`
    select coalesce(sum(amount), 0)::bigint as amount
    from totals where kind = 'credit' and key >= ${today}`);
  return amount;
}

/** Nothing, once there has been a booking or a payment. */
export function findFirstSteps(db: Db): Promise<FirstSteps | undefined> {
  return db.maybe(sql`
    select
      exists (select from cities where active and lat is not null) as city,
      exists (select from restaurants where listed) as restaurant,
      exists (select from restaurants where listed and takes_bookings) as slots,
      exists (select from restaurant_staff) as staff,
      exists (select from offers) as offer
    where not exists (select from bookings) and not exists (select from payments)`);
}
