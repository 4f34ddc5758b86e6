import { TEST_LOGINS } from '@aaiye/dev-server/test-logins';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';

import { clientOf, ok, outcome } from '../support/client';
import { holdPort, npmRun } from '../support/commands';
import { missingDatabase } from '../support/databases';

async function startApi(settings) {
  const command = npmRun('dev:api', { PORT: 0, ...settings });
  return { ...command, ...clientOf(await command.printed(/(http:\S+)\/api\/v1/)) };
}

async function rowsOf(databaseUrl, query) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return (await client.query(query)).rows;
}

test('dev:api creates and migrates its database, and seeds it once', async () => {
  const DATABASE_URL = missingDatabase();
  const restaurants = () => rowsOf(DATABASE_URL, 'select id from restaurants order by id');

  const first = await startApi({ DATABASE_URL });
  expect(await outcome(first.get('/health'))).toBe('200');
  const cities = await ok(first.get('/api/v1/cities'));
  const seeded = await restaurants();
  expect(cities.items).toHaveLength(8);
  expect(seeded.length).toBeGreaterThanOrEqual(150);
  expect(await first.stop()).toMatchObject({ status: 0 });

  const second = await startApi({ DATABASE_URL });
  expect(await ok(second.get('/api/v1/cities'))).toEqual(cities);
  expect(await restaurants()).toEqual(seeded);
}, 180_000);

test('with DEMO_CONTENT=off, dev:api adds only the admin', async () => {
  const DATABASE_URL = missingDatabase();
  const api = await startApi({ DATABASE_URL, DEMO_CONTENT: 'off' });

  expect((await ok(api.get('/api/v1/cities'))).items).toEqual([]);
  expect(await rowsOf(DATABASE_URL, 'select phone, is_admin from users')).toEqual([
    { phone: TEST_LOGINS.admin, is_admin: true },
  ]);
});

/** PostgreSQL's answer to a wrong password. The real one may be set to trust every login. */
function refuseLogin(socket) {
  const fields = Buffer.from('SFATAL\0C28P01\0Mpassword authentication failed\0\0');
  const header = Buffer.from(['E'.charCodeAt(0), 0, 0, 0, fields.length + 4]);
  socket.once('data', () => socket.end(Buffer.concat([header, fields])));
}

const failure = (advice) => ({ status: 1, output: expect.stringMatching(advice) });

const ANY_PORTS = { PORT: 0, APP_PORT: 0, CONSOLE_PORT: 0 };

const run = (script, settings, args?) =>
  npmRun(script, { DATABASE_URL: missingDatabase(), ...ANY_PORTS, ...settings }, args).ended;

describe.each(['dev', 'dev:api'])('%s says only what to set', (script) => {
  test('when PostgreSQL is unreachable', async () => {
    const { port, release } = await holdPort();
    await release();
    expect(await run(script, { DATABASE_URL: `postgres://asha@127.0.0.1:${port}/a` })).toEqual(
      failure(/^Can't reach PostgreSQL at 127.0.0.1:\d+.*\nStart it, or set DATABASE_URL.*\n$/),
    );
  });

  test('when PostgreSQL refuses the login', async () => {
    const { port } = await holdPort(refuseLogin);
    const result = await run(script, { DATABASE_URL: `postgres://asha:kulfi@127.0.0.1:${port}/a` });
    expect(result).toEqual(
      failure(/^PostgreSQL .* refused the login of "asha".*\nSet DATABASE_URL.*\n$/),
    );
    expect(result.output).not.toContain('kulfi');
  });

  test('when its port is taken', async () => {
    const { port } = await holdPort();
    expect(await run(script, { PORT: port })).toEqual(
      failure(`^Port ${port} is taken.* set PORT to another.\n$`),
    );
  });
});

test.each(['APP_PORT', 'CONSOLE_PORT'])(
  "dev names %s when it is taken, or is the server's too",
  async (name) => {
    const { port } = await holdPort();
    expect(await run('dev', { [name]: port })).toEqual(
      failure(`^Port ${port} is taken.* set ${name} to another.\n$`),
    );
    expect(await run('dev', { PORT: port, [name]: port })).toEqual(failure(`^Set ${name}: .*\n$`));
  },
);

test('dev refuses an option that it does not know', async () => {
  expect(await run('dev', {}, ['--port'])).toEqual(failure(/^The only option is --lan.*\n$/));
});

test('dev serves what it says, and a signal ends every process', async () => {
  const settings = { DATABASE_URL: missingDatabase(), DEMO_CONTENT: 'off', ...ANY_PORTS };
  const dev = npmRun('dev', settings);
  const app = await dev.printed(/App +(\S+)\n/);
  const api = await dev.printed(/API +(\S+)\n/);
  const desk = await dev.printed(/Console +(\S+)\n/);
  const workbench = await dev.printed(/Workbench +(\S+)\n/);

  expect(await (await fetch(app)).text()).toContain('<title>Aaiye</title>');
  expect(await (await fetch(workbench)).text()).toContain('<title>Aaiye workbench</title>');
  expect(await outcome(clientOf(api).get('/cities'))).toBe('200');

  const fromDesk = async (path) => (await fetch(new URL(path, desk))).text();
  expect(await (await fetch(workbench)).text()).toContain(`href="${desk}"`);
  expect(await fromDesk('/admin')).toContain('@vite/client');
  expect(await fromDesk('/admin/cities')).toContain('src="/dev/console-code.js"');
  expect(await fromDesk('/dev/console-code.js')).toContain('stand-in');
  expect(JSON.parse(await fromDesk('/api/v1/cities')).items).toEqual([]);

  expect(await dev.stop()).toEqual({
    status: 0,
    output: expect.stringMatching(/diner +\+91 90000 00003/),
  });
  await expect(fetch(app)).rejects.toThrow();
  await expect(fetch(desk)).rejects.toThrow();
  await expect(fetch(api)).rejects.toThrow();
}, 300_000);
