import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { migrate } from '@aaiye/backend/core/migrate';
import { startDevServer } from '@aaiye/dev-server/dev-server';
import { TEST_LOGINS } from '@aaiye/dev-server/test-logins';
import { expect, onTestFinished, test } from 'vitest';

import { ok, outcome } from '../support/client';
import { emptyDatabase } from '../support/databases';
import { addPlainDemoContent } from '../support/demo';
import { ROOT } from '../support/expo-export';
import { book, startWorld } from '../support/world';

const run = promisify(execFile);

/** By the commands in docs/operating.md. */
async function restoredCopyOf(databaseUrl) {
  const folder = await mkdtemp(path.join(tmpdir(), 'aaiye-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = path.join(folder, 'aaiye.dump');
  const copy = await emptyDatabase();
  await run('pg_dump', ['--format=custom', `--file=${file}`, databaseUrl]);
  await run('pg_restore', [
    '--no-owner',
    '--no-acl',
    '--single-transaction',
    `--dbname=${copy}`,
    file,
  ]);
  return copy;
}

test('a backup restored into an empty database serves the same data, and takes more', async () => {
  const world = await startWorld({ content: addPlainDemoContent });
  onTestFinished(() => world.stop());
  const diner = await world.signIn(TEST_LOGINS.diner);
  const restaurant = await world.addRestaurant({ capacityPerSlot: 3 });
  await ok(book(diner, restaurant));
  await world.server.jobs.catchUp();
  const cityId = world.city.id;

  async function servedBy(server) {
    const get = (route, query?) => ok(diner.via(server).get(route, query));
    const misspelt = await get('/restaurants', { cityId, q: 'biriyani' });
    const found = await get(`/restaurants/${misspelt.items[0].id}`);
    const photo = await fetch(server.url + found.photos[0]);
    expect(photo.headers.get('content-type')).toMatch(/^image\//);
    const lists = await Promise.all([
      get('/restaurants', { cityId, lat: 19.07, lng: 72.87, sort: 'distance', openNow: true }),
      get('/restaurants', { cityId, sort: 'discount' }),
      get('/events', { cityId }),
      ...['/bookings', '/wallet', '/tickets'].map((route) => get(route)),
    ]);
    expect(lists.map(({ items }) => items.length)).not.toContain(0);
    return {
      misspelt,
      found,
      lists,
      photo: Buffer.from(await photo.arrayBuffer()).toString('hex'),
    };
  }

  const databaseUrl = await restoredCopyOf(world.databaseUrl);
  const restored = await startDevServer({ databaseUrl, standIns: world.standIns });
  onTestFinished(() => restored.stop());
  expect(await servedBy(restored)).toEqual(await servedBy(world.server));

  const admin = world.admin.via(restored);
  expect(await outcome(book(admin, restaurant))).toBe('409 slot_full');
  expect(await outcome(book(admin, restaurant, { partySize: 1 }))).toBe('201');
  await ok(admin.patch(`/admin/restaurants/${restaurant.id}`, { name: 'Phoenix Dhaba' }));
  const renamed = await ok(admin.get('/restaurants', { cityId, q: 'phoenix dhaba' }));
  expect(renamed.items).toMatchObject([{ id: restaurant.id }]);
}, 120_000);

test('servers that migrate at once take turns, and each migration runs once', async () => {
  const url = await emptyDatabase();
  await Promise.all([migrate(url), migrate(url), migrate(url)]);
  const { stdout } = await run('psql', [
    '-XAtc',
    "select name || '.sql' from migrations order by id",
    url,
  ]);
  expect(stdout.trim().split('\n')).toEqual(await readdir(path.join(ROOT, 'backend/migrations')));
});
