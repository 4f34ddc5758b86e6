import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Keeps everyone else out of a table until it is released, or the test ends. */
export async function holdLock(databaseUrl, table) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${table}`);
  const waiters =
    'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  return {
    async waitedFor() {
      while (!(await client.query(waiters)).rowCount);
    },
    release: () => client.query('rollback'),
  };
}
