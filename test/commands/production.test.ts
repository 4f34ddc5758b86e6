import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { TEST_LOGINS } from '@aaiye/dev-server/test-logins';
import { chromium } from '@playwright/test';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { findChromium } from '../journeys/support/chromium';
import { devModulesIn, devStringsIn, readBundle } from '../support/bundles';
import { clientOf, ok, outcome } from '../support/client';
import { npmRun } from '../support/commands';
import { emptyDatabase } from '../support/databases';
import { ROOT } from '../support/expo-export';
import { startProduction } from '../support/production';
import { holdLock } from '../support/table-lock';
import { everyDay } from '../support/world';

const ADMIN = '+919812345678';

describe('the built server', () => {
  // With the test runner's NODE_ENV, Vite would build React's development version.
  const env = { ...process.env, NODE_ENV: undefined };
  beforeAll(() => void execFileSync('npm', ['run', 'build'], { cwd: ROOT, env }), 180_000);

  test('it holds no stand-in, dev route or test login', async () => {
    const bundle = await readBundle(path.join(ROOT, 'backend/dist'), '/backend/dist');
    expect(bundle.modules).toContain('/backend/src/services/accounts/sign-in.ts');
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
    const { send, origin } = await startProduction();
    const page = await (await send(`${origin}/admin`)).text();
    const deepLink = await send(`${origin}/admin/cities/new`);
    expect(await deepLink.text()).toBe(page);
    expect(deepLink.headers.get('cache-control')).toContain('max-age=0');

    const { headers } = await send(origin + page.match(/src="(.+?\.js)"/)[1]);
    expect(headers.get('content-type')).toContain('javascript');
    expect(headers.get('cache-control')).toContain('immutable');
    for (const file of ['assets/gone.js', 'gone.png']) {
      const answer = await send(`${origin}/admin/${file}`);
      expect([answer.status, await answer.text()]).toEqual([404, 'Not Found']);
    }
  });

  test('without its settings it stops and names each one', async () => {
    const { status, output } = await npmRun('start').ended;
    expect(status).toBe(1);
    expect(output.match(/^[^:]+(?=:)/gm)).toEqual([
      'Set DATABASE_URL',
      'Set SECRET_KEY',
      'Set SMTP_URL',
      'Set MAIL_FROM',
      'Set SMS_ADDRESS_PATTERN',
      'Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES',
    ]);
  });

  test('it starts healthy and empty, with no dev route or test login', async () => {
    const { site, guest, signIn } = await startProduction();
    expect(await outcome(site.get('/health'))).toBe('200');
    expect((await ok(guest.get('/cities'))).items).toEqual([]);
    for (const route of ['/dev', '/dev/messages', '/dev/clock']) {
      expect(await outcome(site.get(route))).toBe('404 not_found');
    }
    expect(await outcome(site.post('/dev/clock', { now: new Date() }))).toBe('404 not_found');
    expect((await signIn(TEST_LOGINS.admin)).user.role).toBe('diner');
  });

  test('from nothing, it takes an admin, a restaurant and a booking, and says payments are off', async () => {
    const DATABASE_URL = await emptyDatabase();
    const server = await startProduction({ DATABASE_URL });
    expect(await npmRun('admin:add', { DATABASE_URL }, [ADMIN]).ended).toMatchObject({ status: 0 });
    const admin = await server.signIn(ADMIN);
    expect(server.mails).toMatchObject([
      { from: { address: 'hello@aaiye.example' }, recipients: ['919812345678@sms.example'] },
    ]);

    const place = { lat: 18.52043, lng: 73.85674 };
    const city = await ok(admin.post('/admin/cities', { name: 'Pune', ...place }));
    const { id: restaurantId } = await ok(
      admin.post('/admin/restaurants', {
        ...place,
        cityId: city.id,
        name: 'Peth Bhojanalay',
        cuisines: ['Maharashtrian'],
        address: '4 Laxmi Road',
        costForTwo: 600,
        hours: everyDay('11:00', '23:00'),
        slots: ['20:00'],
        capacityPerSlot: 10,
        paysInApp: true,
      }),
    );

    const diner = await server.signIn('+917012345678');
    await ok(diner.patch('/me', { name: 'Asha Rao' }));
    const nearby = await ok(diner.get('/restaurants', { cityId: city.id, ...place }));
    expect(nearby.items).toMatchObject([{ id: restaurantId }]);
    const date = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
    const booking = await ok(
      diner.post('/bookings', { restaurantId, date, slot: '20:00', partySize: 2 }),
    );
    expect(booking.status).toBe('pending');

    expect(await ok(diner.get('/features'))).toEqual({ payments: false, membership: false });
    const bill = { restaurantId, billAmount: 100_000, usePromo: false };
    expect(await outcome(diner.post('/payments', bill))).toBe('409 payments_off');

    const { status, output } = await server.stop();
    expect(status).toBe(0);
    expect(output).toContain('"route":"/api/v1/bookings","status":201');
    const personal = ['9812345678', '7012345678', admin.token, diner.token, '18.52', 'Asha'];
    expect(personal.filter((each) => output.includes(each))).toEqual([]);
  });

  test('its console works in a browser, under its content security policy', async () => {
    const server = await startProduction();
    await npmRun('admin:add', { DATABASE_URL: server.databaseUrl }, [ADMIN]).ended;
    const browser = await chromium.launch({ executablePath: findChromium() });
    onTestFinished(() => browser.close());
    const page = await browser.newPage({ ignoreHTTPSErrors: true });
    await page.addInitScript(`
      window.blocked = [];
      addEventListener('securitypolicyviolation', (event) => blocked.push(event.blockedURI));
    `);

    const answer = await page.goto(`${server.origin}/admin`);
    expect(answer.headers()['content-security-policy']).toContain("default-src 'self'");
    await page.getByLabel('Mobile number').pressSequentially(`${ADMIN.slice(3)}\n`);
    await page.getByLabel('One-time code').focus();
    await page.keyboard.type(`${server.lastCode()}\n`);
    await page.getByRole('navigation').getByRole('link', { name: 'Cities' }).click();
    await page.getByRole('heading', { level: 1, name: 'Cities' }).waitFor();
    expect(await page.evaluate('blocked')).toEqual([]);
  });

  test.each([
    ['loopback', '200'],
    ['10.0.0.0/24', '403 https_required'],
  ])('trusting %s, it gives this proxy %s, and refuses plain calls', async (proxies, expected) => {
    const { origin } = await startProduction({
      TLS_CERT_FILE: '',
      TLS_KEY_FILE: '',
      TRUSTED_PROXIES: proxies,
    });
    const over = (protocol) =>
      clientOf(origin, undefined, (url) =>
        fetch(url, { headers: { 'x-forwarded-proto': protocol } }),
      );
    expect(await outcome(over('https').get('/api/v1/cities'))).toBe(expected);
    for (const plain of [over('http'), clientOf(origin)]) {
      expect(await outcome(plain.get('/api/v1/cities'))).toBe('403 https_required');
      expect(await outcome(plain.get('/admin'))).toBe('403 https_required');
      expect(await outcome(plain.get('/health'))).toBe('200');
      expect(await outcome(plain.get('/ready'))).toBe('200');
    }
  });

  test('it sends security headers, and keeps its metrics on a listener of their own', async () => {
    const { site, guest, printed } = await startProduction({ METRICS_PORT: 0 });
    const { headers } = await guest.get(`/restaurants/${crypto.randomUUID()}`);
    expect(Object.fromEntries(headers)).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    });
    expect(await outcome(site.get('/metrics'))).toBe('404 not_found');

    const port = await printed(/"metricsPort":(\d+),/);
    const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
    expect(metrics).toContain(
      '_count{method="GET",route="/api/v1/restaurants/:id",status="404"} 1',
    );
    expect(metrics).toContain('aaiye_database_connections{state="waiting"}');
  });

  test('told to stop, it takes no new request and finishes the one under way', async () => {
    const { site, guest, databaseUrl, printed, stop } = await startProduction();
    const lock = await holdLock(databaseUrl, 'cities');
    const underWay = outcome(guest.get('/cities'));
    await lock.waitedFor();

    const ended = stop();
    await printed(/(Stopping)/);
    await expect(site.get('/ready')).rejects.toThrow('ECONNREFUSED');
    await lock.release();
    expect(await underWay).toBe('200');
    expect(await ended).toMatchObject({ status: 0 });
  });

  test('two that start at once on an empty database both come up', async () => {
    const DATABASE_URL = await emptyDatabase();
    const servers = await Promise.all([1, 2].map(() => startProduction({ DATABASE_URL })));
    for (const { guest } of servers) expect(await outcome(guest.get('/cities'))).toBe('200');
  });
});
