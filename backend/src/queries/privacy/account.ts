import { FORMER_USER } from '@aaiye/rules/privacy';
import sql, { type Sql } from 'sql-template-tag';

import { sha256 } from '../../core/hash';
import { type Holding, indiaTime, rupees } from './holding';

const addressedTo = (id: string): Sql =>
  sql`user_id = ${id} or session_id in (select id from sessions where user_id = ${id})`;

export const ACCOUNT_HOLDINGS: Record<string, Holding> = {
  users: {
    export: {
      as: 'account',
      rows: (id) => sql`
        select id, name, phone, email, (select name from cities where id = city_id) as city,
          is_admin as admin, has_been_staff as "hasBeenStaff",
          ${rupees('promo_balance')} as "promoCredit",
          ${indiaTime('created_at')} as joined, muted_topics as "notificationsTurnedOff"
        from users where id = ${id}`,
    },
    erase: ({ id }) => sql`
      update users
      set name = ${FORMER_USER}, phone = null, email = null, city_id = null, muted_topics = '{}',
        has_been_staff = false
      where id = ${id}`,
  },
  // Before the sessions, through which these two are found.
  message_queue: {
    export: {
      as: 'notificationsToBeSent',
      rows: (id) => sql`
        select channel, content ->> 'title' as title, content ->> 'body' as text
        from message_queue where ${addressedTo(id)} order by id`,
    },
    erase: ({ id }) => sql`delete from message_queue where ${addressedTo(id)}`,
  },
  push_receipts: {
    export: "Only a device's token, until the relay says whether a push arrived",
    erase: ({ id }) => sql`
      delete from push_receipts where token in (select push_token from sessions where user_id = ${id})`,
  },
  sessions: {
    export: {
      as: 'signIns',
      rows: (id) => sql`
        select ${indiaTime('created_at')} as since, push_token is not null as "takesNotifications"
        from sessions where user_id = ${id} order by id`,
    },
    erase: ({ id }) => sql`delete from sessions where user_id = ${id}`,
  },
  sign_in_codes: {
    export: 'A hashed secret that lasts for minutes',
    erase: ({ id, phone }) => sql`delete from sign_in_codes where owner = any(${[id, phone]})`,
  },
  rate_limits: {
    export: 'Counters that soon lapse',
    erase: ({ id, phone, email }) => {
      const whose = [id, phone, email && sha256(email).toString('base64url')];
      return sql`delete from rate_limits where split_part(key, ':', 2) = any(${whose})`;
    },
  },
  idempotency_keys: {
    export: "A day's copies of bookings and payments, which are exported",
    erase: ({ id }) => sql`delete from idempotency_keys where user_id = ${id}`,
  },
  deletion_requests: {
    export: 'Nobody who can sign in has one',
    erase: 'The job deletes the request that it has carried out',
  },
};
