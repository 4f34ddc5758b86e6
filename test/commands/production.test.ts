import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { FLAGSHIP_NAME } from '@aaiye/dev-server/demo/flagship';
import { TEST_LOGINS } from '@aaiye/dev-server/test-logins';
import { SMTPServer } from 'smtp-server';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { clientOf, ok, outcome } from '../support/client';
import { npmRun } from '../support/commands';
import { freshDatabase } from '../support/databases';
import { expoExport, ROOT } from '../support/expo-export';

const DEV_STRINGS = [
  'stand-in',
  '/dev/messages',
  '/dev/clock',
  '/dev/console-code',
  '"/dev"',
  FLAGSHIP_NAME,
  ...Object.values(TEST_LOGINS).map((phone) => phone.slice(-10)),
];

const devStringsIn = ({ code }) => DEV_STRINGS.filter((each) => code.includes(each));
const devModulesIn = ({ modules }) =>
  modules.filter((name) => /^\/(dev|test|bench)\/|@aaiye\/dev-/.test(name));
const holdsMaps = ({ modules }) => modules.some((name) => name.includes('/react-native-maps/'));
const holdsCamera = ({ modules }) => modules.some((name) => name.includes('/expo-camera/'));

/** The code in a folder, and its source maps' modules as paths from the project's root. */
async function readBundle(folder, sourceRoot = '/') {
  const names = await readdir(folder);
  const read = (ending) =>
    Promise.all(
      names
        .filter((name) => ending.test(name))
        .map((name) => readFile(path.join(folder, name), 'utf8')),
    );
  const sources = (await read(/\.map$/)).flatMap((map) => JSON.parse(map).sources);
  return {
    code: (await read(/\.(js|hbc|html)$/)).join('\n'),
    modules: sources.map((source) => path.posix.join(sourceRoot, source)),
  };
}

async function bundleApp(workspace, platforms, env?) {
  const args = platforms.flatMap((platform) => ['--platform', platform]);
  // As in .ci/run, which can then use what Metro caches here. Bytecode keeps strings readable.
  if (process.arch !== 'x64') args.push('--no-bytecode');
  const folder = await expoExport(workspace, [...args, '--source-maps'], env);
  onTestFinished(() => rm(folder, { recursive: true }));
  return Promise.all(
    platforms.map((each) => readBundle(path.join(folder, '_expo/static/js', each))),
  );
}

describe('the app', { timeout: 480_000 }, () => {
  test('its iOS and Android bundles hold no stand-in, dev route or test login', async () => {
    // Metro caches the address with the code. A cache of its own keeps this one out of a release.
    const TMPDIR = path.join(tmpdir(), 'aaiye-checks');
    await mkdir(TMPDIR, { recursive: true });
    const env = { TMPDIR, EXPO_PUBLIC_SERVER_URL: 'https://aaiye.example' };
    for (const bundle of await bundleApp('apps/mobile', ['ios', 'android'], env)) {
      expect(bundle.modules).toContain('/apps/mobile/src/app/sign-in.tsx');
      expect(bundle.code).toContain('/auth/verify');
      expect(holdsMaps(bundle)).toBe(true);
      expect(holdsCamera(bundle)).toBe(true);
      expect(devModulesIn(bundle)).toEqual([]);
      expect(devStringsIn(bundle)).toEqual([]);
    }
  });

  test('the same search finds the stand-ins in the dev bundle, which holds no native map', async () => {
    const [bundle] = await bundleApp('dev/mobile', ['web']);
    expect(devModulesIn(bundle)).toContain('/dev/mobile/src/stand-ins/push.ts');
    expect(devStringsIn(bundle)).toEqual(expect.arrayContaining(['stand-in', '/dev/messages']));
    expect(holdsMaps(bundle)).toBe(false);
    expect(holdsCamera(bundle)).toBe(false);
  });
});

async function startMailServer() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push({ from: envelope.mailFrom.address, to, source: await text(stream) });
      accept();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return { mails, url: `smtp://127.0.0.1:${smtp.server.address().port}` };
}

async function startServer() {
  const { mails, url } = await startMailServer();
  const command = npmRun('start', {
    DATABASE_URL: await freshDatabase(),
    PORT: 0,
    SECRET_KEY: crypto.randomUUID(),
    SMTP_URL: url,
    SMTP_TLS: 'optional',
    MAIL_FROM: 'hello@aaiye.example',
    SMS_ADDRESS_PATTERN: '{number}@sms.example',
  });
  const port = await command.printed(/"port":(\d+),/);
  const origin = `http://127.0.0.1:${port}`;
  return { ...clientOf(origin), origin, mails, stop: command.stop };
}

describe('the built server', () => {
  // With the test runner's NODE_ENV, Vite would build React's development version.
  const env = { ...process.env, NODE_ENV: undefined };
  beforeAll(() => void execFileSync('npm', ['run', 'build'], { cwd: ROOT, env }), 180_000);

  test('it holds no stand-in, dev route or test login', async () => {
    const bundle = await readBundle(path.join(ROOT, 'backend/dist'), '/backend/dist');
    expect(bundle.modules).toContain('/backend/src/services/sign-in.ts');
    expect(bundle.code).toContain('/auth/verify');
    expect(devModulesIn(bundle)).toEqual([]);
    expect(devStringsIn(bundle)).toEqual([]);
  });

  test('nor does its console', async () => {
    const page = await readBundle(path.join(ROOT, 'apps/admin/dist'));
    const assets = await readBundle(path.join(ROOT, 'apps/admin/dist/assets'));
    expect(page.code).toContain('<div id="root">');
    expect(assets.code).toContain('/auth/verify');
    expect([page, assets].flatMap(devStringsIn)).toEqual([]);
  });

  test("it serves the console's pages and files, and a plain 404 for a missing file", async () => {
    const { origin } = await startServer();
    const page = await (await fetch(`${origin}/admin`)).text();
    const deepLink = await fetch(`${origin}/admin/cities/new`);
    expect(await deepLink.text()).toBe(page);
    expect(deepLink.headers.get('cache-control')).toContain('max-age=0');

    const { headers } = await fetch(origin + page.match(/src="(.+?\.js)"/)[1]);
    expect(headers.get('content-type')).toContain('javascript');
    expect(headers.get('cache-control')).toContain('immutable');
    for (const file of ['assets/gone.js', 'gone.png']) {
      const answer = await fetch(`${origin}/admin/${file}`);
      expect([answer.status, await answer.text()]).toEqual([404, 'Not Found']);
    }
  });

  test('without its settings it stops and names each one', async () => {
    const { status, output } = await npmRun('start').ended;
    expect(status).toBe(1);
    expect(
      output
        .trim()
        .split('\n')
        .map((line) => line.split(':')[0]),
    ).toEqual([
      'Set DATABASE_URL',
      'Set SECRET_KEY',
      'Set SMTP_URL',
      'Set MAIL_FROM',
      'Set SMS_ADDRESS_PATTERN',
    ]);
  });

  test('it starts healthy and empty, has no dev route, and stops on a signal', async () => {
    const server = await startServer();
    expect(await outcome(server.get('/health'))).toBe('200');
    expect((await ok(server.get('/api/v1/cities'))).items).toEqual([]);
    for (const route of ['/dev', '/dev/messages', '/dev/clock']) {
      expect(await outcome(server.get(route))).toBe('404 not_found');
    }
    expect(await outcome(server.post('/dev/clock', { now: new Date() }))).toBe('404 not_found');
    expect(await server.stop()).toMatchObject({ status: 0 });
  });

  test("it sends a sign-in code by SMTP, and the test admin's number is a plain diner", async () => {
    const server = await startServer();
    const phone = TEST_LOGINS.admin;
    await ok(server.post('/api/v1/auth/code', { phone }));
    expect(server.mails).toMatchObject([
      { from: 'hello@aaiye.example', to: ['919000000001@sms.example'] },
    ]);

    const [, code] = server.mails[0].source.match(/(\d{6}) is your/);
    const { user } = await ok(server.post('/api/v1/auth/verify', { phone, code }));
    expect(user).toMatchObject({ phone, role: 'diner' });
  });
});
