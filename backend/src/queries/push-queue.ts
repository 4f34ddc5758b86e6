import { type PushContent } from '@aaiye/schemas/push';
import sql from 'sql-template-tag';

import { type Db } from '../core/database';

/** Queues each push for every device on which its user is signed in. */
export async function queuePushes(
  db: Db,
  pushes: { userId: string; content: PushContent }[],
): Promise<void> {
  if (!pushes.length) return;
  await db.run(sql`
    insert into push_queue (session_id, content)
    select s.id, push.content
    from jsonb_to_recordset(${JSON.stringify(pushes)}) as push ("userId" uuid, content jsonb)
    join sessions s on s.user_id = push."userId" and s.push_token is not null`);
}

export async function queueStaffPush(
  db: Db,
  restaurantId: string,
  content: PushContent,
): Promise<void> {
  await db.run(sql`
    insert into push_queue (session_id, content)
    select s.id, ${JSON.stringify(content)}::jsonb
    from restaurant_staff join sessions s using (user_id)
    where restaurant_id = ${restaurantId} and s.push_token is not null`);
}

export interface QueuedPush {
  id: number;
  /** Null once the device has signed out. */
  token: string | null;
  content: PushContent;
  attempts: number;
}

/**
 * Takes due pushes and makes each due again after `retryMs` times its attempts. No lock is held
 * while they are sent, and a server that dies meanwhile loses none. A device's pushes wait behind
 * one that is under way or to be retried, so that old news never arrives last.
 */
export function claimDuePushes(
  db: Db,
  { limit, retryMs }: { limit: number; retryMs: number },
  now: Date,
): Promise<QueuedPush[]> {
  // `not in` is hashed. A `not exists` planned on an empty queue is quadratic on a full one.
  return db.rows(sql`
    with claimed as (
      update push_queue set
        attempts = attempts + 1,
        due_at = ${now}::timestamptz + (attempts + 1) * ${retryMs} * interval '1 millisecond'
      where id = any(array(
        select id from push_queue
        where due_at <= ${now}
          and session_id not in (select distinct session_id from push_queue where due_at > ${now})
        order by id limit ${limit} for update skip locked
      ))
      returning id, session_id, content, attempts
    )
    select claimed.id, s.push_token as token, content, attempts
    from claimed left join sessions s on s.id = session_id
    order by claimed.id`);
}

export async function deletePushes(db: Db, ids: number[]): Promise<void> {
  await db.run(sql`delete from push_queue where id = any(${ids})`);
}
