import { type AdminEvent, type CancelPreview, type EventPatch } from '@aaiye/schemas/admin/event';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { insertFields, selectFields, setFields } from '../fields';
import { eventColumns } from './events';
import { tiersOfEvent } from './tiers';

const columns = sql`${eventColumns}, ${tiersOfEvent(sql`t.id, l.held`)},
  ${selectFields('e', ['joinUrl', 'archived', 'cancelReason', 'version'])},
  to_json(array(
    select json_build_object('id', u.id, 'name', u.name, 'phone', u.phone)
    from door_staff d join users u on u.id = d.user_id where d.event_id = e.id order by u.phone
  )) as "doorStaff"`;

type OwnFields = Omit<EventPatch, 'tiers' | 'doorPhones' | 'version'>;

export function findAdminEvent(db: Db, id: string): Promise<AdminEvent | undefined> {
  return db.maybe(sql`select ${columns} from events e where id = ${id}`);
}

export function insertEvent(db: Db, fields: OwnFields): Promise<AdminEvent> {
  return db.one(sql`insert into events as e ${insertFields(fields)} returning ${columns}`);
}

export async function updateEvent(
  db: Db,
  id: string,
  patch: OwnFields & { cancelledAt?: Date; cancelReason?: string },
): Promise<void> {
  await db.run(sql`update events set ${setFields(patch)} where id = ${id}`);
}

export async function replaceDoorStaff(db: Db, eventId: string, userIds: string[]): Promise<void> {
  await db.run(sql`delete from door_staff where event_id = ${eventId}`);
  await db.run(sql`
    insert into door_staff (event_id, user_id)
    select distinct ${eventId}::uuid, unnest(${userIds}::uuid[])`);
}

export function sumPaidOrders(db: Db, eventId: string): Promise<CancelPreview> {
  return db.one(sql`
    select count(distinct user_id) as people, coalesce(sum(qty), 0) as tickets,
      coalesce(sum(payable), 0) as money, coalesce(sum(promo_used), 0) as "promoRestored"
    from payments where event_id = ${eventId} and status = 'paid'`);
}

interface StandingOrder {
  id: string;
  status: 'created' | 'paid';
  reason: string;
}

/** A batch of the orders that cancelled events still have, open or paid. */
export function listOrdersToUndo(db: Db): Promise<StandingOrder[]> {
  return db.rows(sql`
    select p.id, p.status, e.cancel_reason as reason
    from events e, lateral (
      select id, status from payments
      where event_id = e.id and status in ('created', 'paid') limit 50
    ) p
    where e.cancelled_at is not null and not e.wound_up order by e.cancelled_at desc limit 50`);
}

/** Takes the events cancelled by then out of `listOrdersToUndo`, if they have nothing left to undo. */
export async function windUpEvents(db: Db, cancelledBy: Date): Promise<void> {
  await db.rowsUnprepared(sql`
    update events set wound_up = true where id = any(array(
      select id from events e where cancelled_at <= ${cancelledBy} and not wound_up and not exists (
        select from payments where event_id = e.id and status in ('created', 'paid')
      ) for no key update skip locked
    ))`);
}
