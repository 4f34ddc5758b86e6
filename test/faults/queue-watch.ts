import sql from 'sql-template-tag';

/** The queue forgets what it has sent, so a trigger keeps a copy. Gives a way to list it. */
export async function watchQueue({ db }) {
  await db.run(sql`create table queued (like message_queue)`);
  await db.run(sql`
    create function keep_queued() returns trigger language plpgsql as
    $$ begin insert into queued select new.*; return null; end $$`);
  await db.run(sql`
    create trigger keep_queued after insert on message_queue
    for each row execute function keep_queued()`);

  return () =>
    db.rows(sql`
      select channel, content, coalesce(s.push_token, u.email) as "to"
      from queued q
      left join sessions s on s.id = q.session_id
      left join users u on u.id = q.user_id`);
}
