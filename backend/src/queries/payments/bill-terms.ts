import { type Day } from '@aaiye/rules/time';
import { type DinerBillTerms } from '@aaiye/schemas/bill';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { offerSummaryColumns } from '../catalogue/offers';
import { spendableCredit } from './promo-credits';

interface Visit {
  userId: string;
  restaurantId: string;
  today: Day;
  /** A booking's offer counts if its slot lies between these. */
  slotFrom: Date;
  slotTo: Date;
}

export function findBillTerms(db: Db, visit: Visit): Promise<DinerBillTerms | undefined> {
  const { userId, restaurantId, today, slotFrom, slotTo } = visit;
  return db.maybe(sql`
    select r.pays_in_app as "paysInApp", r.supersaver, r.cashback_percent as "cashbackPercent",
      booked.id as "bookingId", booked.offer as "bookedOffer",
      r.member_partner
        and exists (select from memberships_on(${today}) where user_id = ${userId}) as "hasMemberDeal",
      ${spendableCredit(userId, today)} as "promoBalance",
      (
        select coalesce(json_agg(running order by percent desc nulls last, id), '[]')
        from (select ${offerSummaryColumns} from offers_on(${today}) o where restaurant_id = r.id) running
      ) as offers
    from restaurants r
    left join lateral (
      select id, offer from bookings b
      where user_id = ${userId} and restaurant_id = r.id and offer is not null
        and status in ('confirmed', 'seated') and starts_at between ${slotFrom} and ${slotTo}
        and not exists (
          select from payments where offer_booking_id = b.id and status in ('created', 'paid')
        )
      order by status = 'seated' desc, starts_at limit 1
    ) booked on true
    where r.id = ${restaurantId} and r.listed`);
}
