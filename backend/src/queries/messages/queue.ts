import { type Topic } from '@aaiye/schemas/notifications';
import { type PushContent } from '@aaiye/schemas/push';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';

/** Nobody can mute `always`. */
export type MessageTopic = Topic | 'always';

/** A mail is written when it is sent, so queueing one costs a payment nothing more. */
export interface MailContent extends PushContent {
  paymentId: string;
  isRefund: boolean;
}

export interface Message {
  userId: string;
  topic: MessageTopic;
  content: PushContent;
  /** Also mails it, with this payment's receipt or ticket. */
  mail?: Omit<MailContent, keyof PushContent>;
}

const MAIL_TOPIC: Topic = 'mailedReceipts';

/** Queues each message for every device of its user, and for their address, as they have chosen. */
export async function queueMessages(db: Db, messages: Message[]): Promise<void> {
  if (!messages.length) return;
  await db.run(sql`
    insert into message_queue (session_id, user_id, content)
    select copy.*
    from jsonb_to_recordset(${JSON.stringify(messages)})
      as m ("userId" uuid, topic text, content jsonb, mail jsonb),
    lateral (
      select s.id, null::uuid, m.content
      from users u join sessions s on s.user_id = u.id
      where u.id = m."userId" and s.push_token is not null and m.topic <> all(u.muted_topics)
      union all
      select null, u.id, m.content || m.mail
      from users u
      where m.mail is not null and u.id = m."userId" and u.email is not null
        and (m.topic = 'always' or ${MAIL_TOPIC} <> all(u.muted_topics))
    ) copy`);
}

/** The name of the diner `about` leads the body, as it stands when the push is sent. */
export async function queueStaffPush(
  db: Db,
  restaurantId: string,
  topic: MessageTopic,
  content: PushContent,
  about: string | null = null,
): Promise<void> {
  await db.run(sql`
    insert into message_queue (session_id, content, about)
    select s.id, ${JSON.stringify(content)}::jsonb, ${about}::uuid
    from restaurant_staff join sessions s using (user_id) join users u on u.id = s.user_id
    where restaurant_id = ${restaurantId} and s.push_token is not null
      and ${topic} <> all(u.muted_topics)`);
}

interface ContentOn {
  push: PushContent;
  mail: MailContent;
}
export type Channel = keyof ContentOn;

export interface QueuedMessage<On extends Channel> {
  id: number;
  /** A token or an address. Null once the device has signed out or the address is removed. */
  to: string | null;
  content: ContentOn[On];
  attempts: number;
}

const recipient = sql`coalesce(session_id::text, user_id::text)`;

/**
 * Takes due messages and makes each due again after `retryMs` times its attempts. No lock is held
 * while they are sent, and a server that dies meanwhile loses none. A recipient's messages wait
 * behind one that is under way or to be retried, so that old news never arrives last.
 */
export function claimDueMessages<On extends Channel>(
  db: Db,
  { channel, limit, retryMs }: { channel: On; limit: number; retryMs: number },
  now: Date,
): Promise<QueuedMessage<On>[]> {
  // `not in` is hashed. A `not exists` planned on an empty queue is quadratic on a full one.
  return db.rows(sql`
    with due as materialized (
      select id, ${recipient} as recipient from message_queue
      where channel = ${channel} and due_at <= ${now} and ${recipient} not in (
        select distinct ${recipient} from message_queue
        where channel = ${channel} and due_at > ${now}
      )
      order by id limit ${limit} for update skip locked
    ), passed_over as (
      -- Such as what another server is claiming at this moment.
      select distinct ${recipient} as recipient from message_queue
      where channel = ${channel} and id < (select max(id) from due)
        and id not in (select id from due)
    ), claimed as (
      update message_queue set
        attempts = attempts + 1,
        due_at = ${now}::timestamptz + (attempts + 1) * ${retryMs} * interval '1 millisecond'
      where id = any(array(
        select id from due where recipient not in (select recipient from passed_over)
      ))
      returning id, session_id, user_id, content, attempts, about
    )
    select id, attempts, content || coalesce((
      select jsonb_build_object('body', name || ' · ' || (content ->> 'body'))
      from users where id = claimed.about and name <> ''
    ), '{}') as content, coalesce(
      (select push_token from sessions where id = claimed.session_id),
      (select email from users where id = claimed.user_id)
    ) as "to"
    from claimed order by id`);
}

export async function deleteMessages(db: Db, ids: number[]): Promise<void> {
  await db.run(sql`delete from message_queue where id = any(${ids})`);
}
