import { type CheckIn, type DoorEvent, type DoorTicket } from '@aaiye/schemas/door';
import sql, { empty, type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { readShortCode } from '../../core/short-code';
import { totalOf } from '../totals';
import { summaryColumns } from './events';
import { isVoid, orders, ticketColumns, ticketsWithOrders } from './tickets';
import { tiersWithLoads } from './tiers';

const doorEvents = sql`
  select ${summaryColumns}, ${totalOf('admitted', sql`e.id`)} as admitted,
    (select coalesce(sum(l.sold), 0) from ${tiersWithLoads} where t.event_id = e.id) as sold
  from events e`;

const doorColumns = sql`${ticketColumns},
  (select name from users where id = p.user_id) as "holderName"`;

/** The id of the ticket that has a token, or a short code as it was typed. */
const ticketWith = (code: string): Sql => sql`coalesce(
  (select id from tickets where qr_code = ${code}),
  (select id from tickets where short_code = ${readShortCode(code)})
)`;

/** The soonest hundred, of `eventIds` or else of all. */
export function listDoorEvents(db: Db, overBy: Date, eventIds?: string[]): Promise<DoorEvent[]> {
  return db.rows(sql`
    ${doorEvents}
    where e.starts_at > ${overBy} ${eventIds ? sql`and e.id = any(${eventIds})` : empty}
    order by e.starts_at, e.id limit 100`);
}

export function findDoorEvent(db: Db, id: string): Promise<DoorEvent | undefined> {
  return db.maybe(sql`${doorEvents} where e.id = ${id}`);
}

export function findScannedTicket(db: Db, code: string): Promise<DoorTicket | undefined> {
  return db.maybe(
    sql`select ${doorColumns} from ${ticketsWithOrders} where k.id = ${ticketWith(code)}`,
  );
}

/** Gives nothing, and changes nothing, unless the ticket is good here for that many more. */
export function admitOnTicket(
  db: Db,
  { eventId, qrCode, count }: CheckIn,
  now: Date,
): Promise<DoorTicket | undefined> {
  return db.maybe(sql`
    update tickets k
    set admitted = coalesce(k.admitted + ${count}::integer, k.qty), last_admitted_at = ${now}
    from ${orders}
    where k.id = ${ticketWith(qrCode)} and p.id = k.id and e.id = ${eventId}
      and not ${isVoid} and k.admitted + ${count ?? 1} <= k.qty
    returning ${doorColumns}`);
}
