import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { clientOf, outcome } from '../support/client';
import { onServer } from '../support/databases';
import { useWorld } from '../support/use-world';

const world = await useWorld({ logLevel: 'silent' });
const health = () => clientOf(world.server.url).get('/health');
const readiness = () => clientOf(world.server.url).get('/ready');

test('a healthy server says so, with its clock', async () => {
  const { status, body, headers } = await health();
  expect([status, body]).toEqual([200, { status: 'ok' }]);
  expect(headers.get('server-time')).toMatch(/^2027-03-10T06:3/);
});

test('a server that loses its database is alive but not ready, and recovers by itself', async () => {
  const { name } = await world.db.one(sql`select current_database() as name`);
  await onServer(`alter database ${name} allow_connections false`);
  await onServer(
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}' and backend_type = 'client backend'`,
  );

  expect(await outcome(health())).toBe('200');
  expect(await outcome(readiness())).toBe('503 unavailable');
  expect(await world.guest.get('/cities')).toMatchObject({
    status: 503,
    body: { error: { code: 'unavailable', message: 'Something went wrong. Try again' } },
  });

  await onServer(`alter database ${name} allow_connections true`);
  expect(await outcome(readiness())).toBe('200');
});
