import { spawnSync } from 'node:child_process';

import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { ok } from '../support/client';
import { missingDatabase } from '../support/databases';
import { useWorld } from '../support/use-world';

const world = await useWorld();

function addAdmin(args, DATABASE_URL = world.databaseUrl) {
  const env = { ...process.env, DATABASE_URL };
  return spawnSync('npm', ['run', '--silent', 'admin:add', '--', ...args], {
    env,
    encoding: 'utf8',
  });
}

test('it makes an admin of a diner, from a number typed with spaces', async () => {
  const diner = await world.signIn('+917012345678');

  expect(addAdmin(['+91', '70123', '45678'])).toMatchObject({
    status: 0,
    stdout: '+91 70123 45678 is an admin.\n',
  });
  expect(await ok(diner.get('/me'))).toEqual({ ...diner.user, role: 'admin' });
});

test('it makes the first admin of a database that does not exist yet', async () => {
  const databaseUrl = missingDatabase();
  expect(addAdmin([world.admin.user.phone], databaseUrl)).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('was created'),
  });

  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  expect((await client.query('select phone, is_admin from users')).rows).toEqual([
    { phone: world.admin.user.phone, is_admin: true },
  ]);
});

test('it says in one line what is wrong with the number or the settings', () => {
  expect(addAdmin(['12345'])).toMatchObject({
    status: 1,
    stderr: 'Give an Indian mobile number: npm run admin:add -- NUMBER\n',
  });
  expect(addAdmin(['7012345678'], 'aaiye')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Set DATABASE_URL: .*\n$/),
  });
});
