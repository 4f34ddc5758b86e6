import { type AuditedRecord, type AuditEntry } from '@aaiye/schemas/admin/audit';
import sql, { empty } from 'sql-template-tag';

import { type Db } from '../core/database';
import { type Window } from '../core/paging';
import { nameOfPerson } from './accounts/support';

export interface NewEntry {
  id: string;
  /** Null for the operator's commands. */
  adminId: string | null;
  action: string;
  subjectId?: string;
}

/** From here to the transaction's end, triggers file what changes under this entry. */
export async function watchChanges(tx: Db, entryId: string): Promise<void> {
  await tx.run(sql`
    select set_config('aaiye.audit_entry', ${entryId}, true),
      set_config('aaiye.audit_count', coalesce(max(change_count), 0)::text, true)
    from audit_entries where id = ${entryId}`);
}

/** Files what no trigger sees under the transaction's entry. */
export async function noteChange(
  tx: Db,
  { kind, id, after }: Omit<StoredChange, 'before'>,
): Promise<void> {
  await tx.run(sql`
    insert into audit_changes (entry_id, kind, record_id, after)
    select current_setting('aaiye.audit_entry')::uuid, ${kind}, ${id}, ${JSON.stringify(after)}
    from set_config('aaiye.audit_count', (current_setting('aaiye.audit_count')::integer + 1)::text, true)`);
}

/** PostgreSQL numbers a transaction only once it writes, whichever table that is to. */
export async function enterIfWritten(tx: Db, entry: NewEntry, now: Date): Promise<void> {
  await tx.run(sql`
    insert into audit_entries as e (id, admin_id, action, subject_id, change_count, created_at)
    select ${entry.id}, ${entry.adminId}, ${entry.action}, ${entry.subjectId ?? null},
      current_setting('aaiye.audit_count')::integer, ${now}
    where pg_current_xact_id_if_assigned() is not null
    on conflict (id) do update set change_count = greatest(e.change_count, excluded.change_count)`);
}

export interface StoredChange extends Pick<AuditedRecord, 'kind' | 'id'> {
  before: Record<string, unknown> | null;
  after: Record<string, unknown> | null;
}

export interface StoredEntry extends Pick<AuditEntry, 'id' | 'createdAt' | 'admin'> {
  action: string;
  subjectId: string | null;
  changeCount: number;
  changes: StoredChange[];
}

export function listEntries(
  db: Db,
  adminId: string | undefined,
  { after, limit }: Window<[number]>,
): Promise<StoredEntry[]> {
  return db.rows(sql`
    select e.serial::text as id, e.created_at as "createdAt", action, change_count as "changeCount",
      subject_id as "subjectId",
      case when admin_id is not null then
        json_build_object('id', admin_id, 'name', ${nameOfPerson(sql`e.admin_id`)})
      end as admin,
      array(
        select json_build_object('kind', kind, 'id', record_id, 'before', before, 'after', after)
        from audit_changes c where entry_id = e.id order by c.serial
      ) as changes
    from audit_entries e
    where ${adminId ? sql`admin_id = ${adminId}` : sql`true`}
      ${after ? sql`and e.serial < ${after[0]}` : empty}
    order by e.serial desc limit ${limit}`);
}

export interface RecordName {
  kind: AuditedRecord['kind'];
  id: string;
  name: string;
  pageId: string;
  refundReason: string | null;
}

/** Names and reasons are read from the records, so the log has no copy to outlive an account. */
export function nameRecords(db: Db, ids: string[]): Promise<RecordName[]> {
  const restaurant = sql`(select name from restaurants where id = restaurant_id)`;
  const event = sql`(select title from events where id = event_id)`;
  const diner = nameOfPerson(sql`user_id`);
  return db.rowsUnprepared(sql`
    select * from (
      select 'payment' as kind, id, ${diner} || ' at ' || coalesce(${restaurant}, ${event}) as name,
        id as "pageId", refund_reason as "refundReason" from payments
      union all select 'city', id, name, id, null from cities
      union all select 'restaurant', id, name, id, null from restaurants
      union all select 'offer', id, ${restaurant} || ' · ' || description, id, null from offers
      union all select 'festival', id, name, id, null from festivals
      union all select 'event', id, title, id, null from events
      union all select 'tier', id, ${event} || ' · ' || name, event_id, null from event_tiers
      union all select 'import', id, file_name, id, null from uploads
      union all select 'person', id, ${nameOfPerson(sql`u.id`)}, id, null from users u
      union all select 'booking', id, coalesce(${diner}, 'A guest') || ' at ' || ${restaurant}, user_id, null from bookings
      union all select 'review', id, ${diner} || ' on ' || ${restaurant}, user_id, null from reviews
    ) named where id = any(${ids}::uuid[])`);
}
