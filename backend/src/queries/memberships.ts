import { type Bill } from '@aaiye/rules/bill';
import { type Membership, membership, type MembershipOverview } from '@aaiye/schemas/membership';
import sql from 'sql-template-tag';

import { type Db } from '../core/database';
import { type StoreSubscription } from '../gateways/store';
import { selectFields } from './fields';
import { totalOf } from './totals';

const columns = selectFields('m', membership.keyof().options);

/** Of several subscriptions, the one whose benefits last longest. */
export function findMembership(db: Db, userId: string): Promise<Membership | undefined> {
  return db.maybe(sql`
    select ${columns} from memberships m where user_id = ${userId}
    order by benefits_until desc nulls last, current_period_end desc, id limit 1`);
}

export function findBySubscription(db: Db, id: string): Promise<Membership | undefined> {
  return db.maybe(sql`select ${columns} from memberships m where external_subscription_id = ${id}`);
}

/** Gives nothing, and changes nothing, if the subscription is another account's. */
export function saveMembership(
  db: Db,
  userId: string,
  subscription: StoreSubscription,
  checkAt: Date | null,
): Promise<Membership | undefined> {
  const { id, planId, status, currentPeriodEnd } = subscription;
  return db.maybe(sql`
    insert into memberships as m
      (user_id, plan_id, status, current_period_end, external_subscription_id, check_at)
    values (${userId}, ${planId}, ${status}, ${currentPeriodEnd}, ${id}, ${checkAt})
    on conflict (external_subscription_id) do update
      set plan_id = excluded.plan_id, status = excluded.status,
        current_period_end = excluded.current_period_end, check_at = excluded.check_at
      where m.user_id = excluded.user_id
    returning ${columns}`);
}

/** Takes a batch that is due. Any that isn't then saved comes up again at `retryAt`. */
export function claimDueMemberships(db: Db, now: Date, retryAt: Date): Promise<Membership[]> {
  return db.rows(sql`
    with due as (
      select id from memberships where check_at <= ${now}
      order by check_at limit 20 for update skip locked
    )
    update memberships m set check_at = ${retryAt} from due where m.id = due.id
    returning ${columns}`);
}

export function listBillsAtPartners(
  db: Db,
  userId: string,
): Promise<Pick<Bill, 'billAmount' | 'discount'>[]> {
  return db.rows(sql`
    select bill_amount as "billAmount", discount
    from payments p join restaurants r on r.id = p.restaurant_id
    where p.user_id = ${userId} and p.status = 'paid' and r.member_partner`);
}

export function tallyBenefits(
  db: Db,
  userId: string | null,
): Promise<Omit<MembershipOverview, 'membership' | 'missed'>> {
  return db.one(sql`
    with places as (
      select * from (
        select id as "cityId", ${totalOf('partners', sql`id`)} as "partnerCount",
          ${totalOf('buffets', sql`id`)} as "buffetCount"
        from cities where active offset 0
      ) counted where "partnerCount" + "buffetCount" > 0
    )
    select coalesce(sum("partnerCount"), 0)::int as "partnerCount",
      coalesce(sum("buffetCount"), 0)::int as "buffetCount",
      coalesce(json_agg(places), '[]') as cities,
      (
        select coalesce(sum(discount), 0) from payments
        where user_id = ${userId} and status = 'paid' and discount_source = 'membership'
      ) as saved
    from places`);
}
