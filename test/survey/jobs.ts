import { JOBS } from '@aaiye/backend/jobs/index';
import { DAY_MS, HOUR_MS, later } from '@aaiye/rules/time';
import sql, { raw } from 'sql-template-tag';

import { NOW } from '../../bench/src/conditions';
import { check } from '../../bench/src/rows/row';
import { medianMs } from './timing';

const LONG_AGO = later(NOW, -10 * DAY_MS);

const change = (table, assignments, which = sql`true`, rows = 20) => sql`
  update ${raw(table)} set ${assignments}
  where ctid = any(array(select ctid from ${raw(table)} where ${which} limit ${rows}))`;

const leftSince = (status, was) =>
  change(
    'bookings',
    sql`status = ${status}, status_changed_at = ${LONG_AGO}`,
    sql`status = ${was}`,
  );

/** For each job, a statement that gives it the same amount of work at either size. */
const WORK = {
  'auto-confirm': leftSince('pending', 'confirmed'),
  'auto-complete': leftSince('seated', 'noShow'),
  reminders: change(
    'bookings',
    sql`reminded_of = null`,
    sql`reminded_of > ${later(NOW, 1.5 * HOUR_MS)} and updated_at < ${NOW}`,
  ),
  waitlist: change('waitlist', sql`starts_at = ${NOW}`),
  'cancelled-events': change(
    'events',
    sql`cancelled_at = ${NOW}, cancel_reason = 'Rain'`,
    sql`listed and id in (
      select event_id from event_tiers join tier_loads on tier_id = id where sold = 4)`,
    5,
  ),
  payments: change('payments', sql`follow_up_at = ${NOW}`, sql`status = 'refunded'`),
  memberships: change('memberships', sql`check_at = ${NOW}`),
  'credit-expiry': sql`
    insert into promo_credits (user_id, remaining, expires_at)
    select id, 5000, ${LONG_AGO} from users limit 20`,
  imports: sql`
    insert into uploads (file_name, file, created_at)
    values ('list.csv', ${Buffer.from('name,city\nJade,Pune')}, ${NOW})`,
  // It counts only a full batch as work.
  trending: change('restaurants', sql`trending_score = -1`, sql`true`, 2000),
  anonymisation: change('deletion_requests', sql`requested_at = ${LONG_AGO}`, sql`true`, 1),
  housekeeping: change('closures', sql`date = ${LONG_AGO}`),
  'push-receipts': sql`
    insert into push_receipts (id, token, due_at) select id, id, ${NOW} from sessions limit 20`,
  mails: sql`
    with payer as (
      update users u set email = 'diner@example.com'
      from (select id, user_id from payments where cashback > 0 limit 20) p where u.id = p.user_id
      returning p.*
    )
    insert into message_queue (user_id, content)
    select user_id, json_build_object('title', 'Paid', 'body', 'Thank you', 'paymentId', id)
    from payer`,
  pushes: sql`
    insert into message_queue (session_id, content)
    select id, '{"title": "Confirmed", "body": "See you soon"}' from sessions limit 20`,
};

export async function* timeJobs({ world, isWanted }) {
  for (const job of JOBS) {
    const name = `job ${job.name}`;
    check(WORK[job.name], 'work for every job', { name });
    if (!isWanted(name)) continue;
    const sweep = () => job.sweep(world.server.ctx);
    const work = async () => check(await sweep(), 'work to be due', { name });

    while (await sweep());
    yield [`${name} idle`, await medianMs(7, sweep)];
    yield [`${name} due`, await medianMs(3, work, () => world.db.run(WORK[job.name]))];
  }
}
