import { ERASE_AFTER_DAYS, ERASE_WITHIN_DAYS } from '@aaiye/rules/privacy';
import { type DeletionRequest } from '@aaiye/schemas/admin/deletion';
import { instant } from '@aaiye/schemas/fields';
import { type Page, type PageQuery } from '@aaiye/schemas/page';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { isVoid, ticketsWithOrders } from '../events/tickets';
import { listTable } from '../tables';
import { type Identity } from './holding';

/** Gives nothing if the account has been closed, as by a second tap. */
export function lockOpenAccount(tx: Db, id: string): Promise<Identity | undefined> {
  return tx.maybe(sql`
    select id, name, phone, email from users
    where id = ${id} and deletion_requested_at is null for update`);
}

export async function insertRequest(tx: Db, id: string, now: Date): Promise<void> {
  await tx.run(sql`
    with closed as (
      update users set deletion_requested_at = ${now} where id = ${id}
      returning id, name, phone, email, deletion_requested_at
    )
    insert into deletion_requests (user_id, name, phone, email, requested_at) table closed`);
}

/** Deletes one request made by `madeBy`. It comes back if the transaction fails. */
export function takeRequest(tx: Db, madeBy: Date): Promise<Identity | undefined> {
  return tx.maybe(sql`
    delete from deletion_requests where user_id = (
      select user_id from deletion_requests where requested_at <= ${madeBy}
      order by requested_at limit 1 for update skip locked
    )
    returning user_id as id, name, phone, email`);
}

export function listRequests(db: Db, query: PageQuery): Promise<Page<DeletionRequest>> {
  return listTable(
    db,
    {
      select: sql`
        select user_id as id, name, phone, requested_at as "requestedAt",
          requested_at + ${ERASE_AFTER_DAYS} * interval '24 hours' as "erasesAt",
          requested_at + ${ERASE_WITHIN_DAYS} * interval '24 hours' as "dueAt"
        from deletion_requests`,
      id: sql`user_id`,
      searchIn: sql`name`,
      sorts: { requestedAt: [sql`requested_at`, instant] },
    },
    { ...query, sort: 'requestedAt' },
  );
}

/** In one order for everyone, since cancelling each locks its slot. */
export function listComingBookings(db: Db, userId: string, now: Date): Promise<{ id: string }[]> {
  return db.rows(sql`
    select id from bookings where user_id = ${userId} and seats_held > 0 and starts_at > ${now}
    order by restaurant_id, starts_at for no key update`);
}

export function listOpenOrders(db: Db, userId: string): Promise<{ id: string }[]> {
  return db.rows(sql`
    select id from payments where user_id = ${userId} and status = 'created' and event_id is not null
    order by tier_id for no key update`);
}

export async function countUnusedSeats(db: Db, userId: string, overBy: Date): Promise<number> {
  const { seats } = await db.one<{ seats: number }>(sql`
    select coalesce(sum(k.qty - k.admitted), 0) as seats from ${ticketsWithOrders}
    where p.user_id = ${userId} and e.starts_at > ${overBy} and not ${isVoid}`);
  return seats;
}
