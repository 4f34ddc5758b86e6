import { type TicketPrice } from '@aaiye/rules/tickets';
import { type Breakdown } from '@aaiye/schemas/bill';
import { type Payment, payment, paymentFields } from '@aaiye/schemas/payment';
import sql, { empty } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { insertFields, selectFields, setFields } from '../fields';
import { pageBy } from '../keyset';

export const paymentColumns = sql`${selectFields('p', paymentFields.keyof().options)}, (
  select to_json(summary) from (
    select ${selectFields('r', payment.shape.restaurant.unwrap().keyof().options)}
    from restaurants r where r.id = p.restaurant_id
  ) summary
) as restaurant, (
  select json_build_object(
    'eventId', e.id, 'title', e.title, 'picture', e.picture, 'category', e.category,
    'tier', (select name from event_tiers where id = p.tier_id), 'qty', p.qty,
    'ticketId', case when p.paid_at is not null then p.id end
  )
  from events e where e.id = p.event_id
) as tickets`;

export interface BillCharge
  extends Breakdown, Pick<Payment, 'restaurantId' | 'discountSource' | 'discountPercent'> {
  offerBookingId: string | null;
}

interface TicketCharge extends TicketPrice {
  eventId: string;
  tierId: string;
  qty: number;
}

/** What is being paid for and its amounts, with any open order that must make way for it. */
export type Charge = (BillCharge | TicketCharge) & {
  replaces?: { id: string; tierId: string } | null;
};

interface Opening extends Pick<Payment, 'id' | 'userId' | 'gatewayOrderId'> {
  createdAt: Date;
  expiresAt: Date;
  followUpAt: Date;
}

export function insertPayment(
  db: Db,
  fields: (BillCharge | TicketCharge) & Opening,
): Promise<Payment> {
  return db.one(sql`insert into payments as p ${insertFields(fields)} returning ${paymentColumns}`);
}

export function findPayment(db: Db, id: string): Promise<Payment | undefined> {
  return db.maybe(sql`select ${paymentColumns} from payments p where id = ${id}`);
}

export function findPaymentByOrder(db: Db, orderId: string): Promise<Payment | undefined> {
  return db.maybe(
    sql`select ${paymentColumns} from payments p where gateway_order_id = ${orderId}`,
  );
}

export function listPaymentsOf(
  db: Db,
  userId: string,
  status: Payment['status'] | undefined,
  window: Window<[string, string]>,
): Promise<Payment[]> {
  // Spelt out, so that a prepared plan can use the index of open payments.
  const hasStatus = status === 'created' ? sql`status = 'created'` : sql`status = ${status}`;
  return db.rows(sql`
    select ${paymentColumns} from payments p
    where user_id = ${userId}
      ${status ? sql`and ${hasStatus}` : empty}
    ${pageBy([sql`created_at`, sql`id`], 'desc', window)}`);
}

export interface StatusChange {
  status: Payment['status'];
  followUpAt: Date | null;
  failure?: Payment['failure'];
  receiptCode?: string;
  paidAt?: Date;
  refundedAt?: Date;
  refundReason?: string;
}

/** Changes a payment only if it still has the status `from`. Of several at once, one wins. */
export function movePayment(
  db: Db,
  id: string,
  from: Payment['status'],
  change: StatusChange,
): Promise<Payment | undefined> {
  return db.maybe(sql`
    update payments p set ${setFields(change)}
    where id = ${id} and status = ${from} returning ${paymentColumns}`);
}

/** Leaves a payment alone if its status has changed meanwhile, since that set its own time. */
export async function setFollowUp(db: Db, { id, status }: Payment, at: Date | null): Promise<void> {
  await db.run(
    sql`update payments set follow_up_at = ${at} where id = ${id} and status = ${status}`,
  );
}

/** Takes a batch of those due, which come due again at `retryAt` unless they are dealt with. */
export function claimFollowUps(db: Db, now: Date, retryAt: Date): Promise<Payment[]> {
  return db.rows(sql`
    update payments p set follow_up_at = ${retryAt}
    where id = any(array(
      select id from payments where follow_up_at <= ${now}
      order by follow_up_at limit 20 for no key update skip locked
    ))
    returning ${paymentColumns}`);
}
