import { dayOf } from '@aaiye/rules/time';
import { type TicketOrder } from '@aaiye/schemas/ticket';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { orderedSeats } from '../caps';
import { spendableCredit } from '../payments/promo-credits';
import { shownTo, type Viewer } from './events';
import { seatsLeft, tiersWithLoads } from './tiers';

/** The seats and the credit count what the buyer's open order would give back. */
export interface TicketTerms {
  isCancelled: boolean;
  hasStarted: boolean;
  tier: { id: string; price: number; seatsLeft: number } | null;
  credit: number;
  /** The tickets that the buyer has for this event already. */
  owned: number;
  openOrder: { id: string; tierId: string } | null;
}

export function findTicketTerms(
  db: Db,
  buyer: Required<Viewer>,
  { eventId, tier }: TicketOrder,
): Promise<TicketTerms | undefined> {
  const today = dayOf(buyer.now);
  return db.maybe(sql`
    select e.cancelled_at is not null as "isCancelled", e.starts_at <= ${buyer.now} as "hasStarted",
      (
        select json_build_object(
          'id', t.id, 'price', t.price,
          'seatsLeft', ${seatsLeft} + case when t.id = o.tier_id then o.qty else 0 end
        )
        from ${tiersWithLoads} where t.event_id = e.id and t.name = ${tier}
      ) as tier,
      ${spendableCredit(buyer.userId, today)} + (
        select coalesce(sum(d.amount), 0)
        from promo_draws d join promo_credits c on c.id = d.credit_id
        where d.payment_id = o.id and c.expires_at >= ${today}
      ) as credit,
      ${orderedSeats(buyer.userId, eventId)} - coalesce(o.qty, 0) as owned,
      case when o.id is not null then json_build_object('id', o.id, 'tierId', o.tier_id) end
        as "openOrder"
    from events e left join payments o
      on o.user_id = ${buyer.userId} and o.event_id = e.id and o.status = 'created'
    where e.id = ${eventId} and ${shownTo(buyer)}`);
}
