import { type CheckIn, type DoorEvent, type DoorTicket } from '@aaiye/schemas/door';
import sql, { empty, type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { readShortCode } from '../../core/short-code';
import { summaryColumns } from './events';
import { isVoid, orders, ticketColumns, ticketsWithOrders } from './tickets';

const doorEvents = sql`
  select ${summaryColumns}, heads.* from events e, lateral (
    select coalesce(sum(k.qty), 0) as sold, coalesce(sum(k.admitted), 0) as admitted
    from payments p join tickets k using (id) where p.event_id = e.id and p.status = 'paid'
  ) heads`;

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
