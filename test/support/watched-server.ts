import { startDevServer } from '@aaiye/dev-server/dev-server';
import sql from 'sql-template-tag';
import { afterAll } from 'vitest';

const NOTE_CHANGES = sql`
  do $watch$
  declare
    name text;
  begin
    create schema watch;
    create unlogged table watch.changes (of_table text);
    create function watch.note() returns trigger language plpgsql as $$
    begin
      insert into watch.changes select tg_table_name where old::text is distinct from new::text;
      return null;
    end $$;

    -- A refused call still counts towards its rate limit.
    for name in select tablename from pg_tables
      where schemaname = 'public' and tablename <> 'rate_limits'
    loop
      execute format($$
        create trigger watch after insert or update or delete on %I for each row
        when (current_setting('application_name') = 'watched') execute function watch.note()
      $$, name);
    end loop;
  end $watch$`;

/** Another server, without jobs, that can say which tables its requests have changed. */
export async function useWatchedServer({ db, databaseUrl, standIns }) {
  await db.run(NOTE_CHANGES);
  const named = `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}application_name=watched`;
  const server = await startDevServer({ databaseUrl: named, standIns });
  await server.jobs.stop();
  afterAll(() => server.stop());

  /** The tables changed since this was last called. */
  async function takeChanges() {
    const changes = await db.rows(sql`delete from watch.changes returning of_table as name`);
    return [...new Set(changes.map(({ name }) => name))];
  }
  await takeChanges();
  return { ...server, takeChanges };
}
