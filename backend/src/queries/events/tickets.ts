import { type WhenQuery } from '@aaiye/schemas/page';
import { type Ticket } from '@aaiye/schemas/ticket';
import sql, { empty } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { insertFields, selectFields } from '../fields';
import { pageBy } from '../keyset';
import { summaryColumns } from './events';

/** A ticket `k` is read with its payment `p` and its event `e`. */
export const orders = sql`(payments p join events e on e.id = p.event_id)`;
export const ticketsWithOrders = sql`tickets k join ${orders} on p.id = k.id`;

/** A cancelled event's tickets are void at once, while their refunds are still being made. */
export const isVoid = sql`(p.status = 'refunded' or e.cancelled_at is not null)`;

export const ticketColumns = sql`
  ${selectFields('k', ['id', 'qty', 'qrCode', 'shortCode', 'admitted', 'lastAdmittedAt'])},
  ${selectFields('p', ['userId', 'eventId', 'promoUsed'])}, p.id as "paymentId",
  (select name from event_tiers where id = p.tier_id) as tier,
  case when ${isVoid} then 'refunded' when k.admitted = k.qty then 'used' else 'valid' end as status`;

const holderColumns = sql`${ticketColumns},
  (select to_json(summary) from (select ${summaryColumns}) summary) as event,
  case when not ${isVoid} then e.join_url end as "joinUrl"`;

export async function insertTicket(
  db: Db,
  fields: Pick<Ticket, 'id' | 'qty' | 'qrCode' | 'shortCode'>,
): Promise<void> {
  await db.run(sql`insert into tickets ${insertFields(fields)}`);
}

export function findTicket(db: Db, id: string): Promise<Ticket | undefined> {
  return db.maybe(sql`select ${holderColumns} from ${ticketsWithOrders} where k.id = ${id}`);
}

interface TicketFilter {
  userId: string;
  when: WhenQuery['when'];
  /** Events that started by then are over. */
  overBy: Date;
}

export function listTicketsOf(
  db: Db,
  { userId, when, overBy }: TicketFilter,
  window: Window<[string, string]>,
): Promise<Ticket[]> {
  const isUpcoming = sql`(e.starts_at > ${overBy} and not ${isVoid})`;
  return db.rows(sql`
    select ${holderColumns} from ${ticketsWithOrders}
    where p.user_id = ${userId}
      ${when ? sql`and ${isUpcoming} = ${when === 'upcoming'}` : empty}
    ${pageBy([sql`e.starts_at`, sql`k.id`], when === 'upcoming' ? 'asc' : 'desc', window)}`);
}

export function listHolders(db: Db, eventId: string): Promise<Pick<Ticket, 'id' | 'userId'>[]> {
  return db.rows(sql`
    select k.id, p.user_id as "userId" from ${ticketsWithOrders}
    where e.id = ${eventId} and not ${isVoid}`);
}
