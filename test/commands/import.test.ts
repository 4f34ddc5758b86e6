import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { matchColumns } from '@aaiye/backend/services/import/columns';
import { readCsv } from '@aaiye/backend/services/import/csv';
import { countsOf, planImport } from '@aaiye/backend/services/import/plan';
import { readRows } from '@aaiye/backend/services/import/row';
import { saveImport } from '@aaiye/backend/services/import/save';
import { findSheet } from '@aaiye/backend/services/import/sheet';
import sql from 'sql-template-tag';
import { afterAll, describe, expect, test } from 'vitest';

import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { everyDay } from '../support/world';

const world = await useWorld();
const HEADER = 'name,city,lat,lng';

function rowsOf(content, city?) {
  const sheet = findSheet(readCsv(Buffer.from(content)));
  return readRows(sheet, matchColumns(sheet.header.cells), city);
}
const save = (content, city?) => saveImport(world.server.ctx, rowsOf(content, city), () => {});
const outcomes = ({ rows }) => rows.map((row) => row.outcome);
const manyRows = (count, rest) => Array.from({ length: count }, (_, n) => `Stall ${n},${rest}`);
const cityNames = async () =>
  (await world.db.rows(sql`select name from cities`)).map(({ name }) => name);
const visibleCity = async (name) =>
  (await ok(world.guest.get('/cities'))).items.find((city) => city.name === name);
const savedIn = (city) =>
  world.db.rows(sql`
    select r.* from restaurants r join cities c on c.id = r.city_id
    where c.name = ${city} order by r.name`);

describe('the command', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'aaiye-import-'));
  afterAll(() => rm(folder, { recursive: true }));

  async function run(content, ...args) {
    await writeFile(path.join(folder, 'list.csv'), content);
    const root = path.resolve(import.meta.dirname, '../..');
    const npmOptions = ['--prefix', root, '--silent', '--no-update-notifier'];
    return promisify(execFile)('npm', [...npmOptions, 'run', 'import:restaurants', '--', ...args], {
      cwd: folder,
      env: { ...process.env, DATABASE_URL: world.databaseUrl },
    });
  }

  test("499 of a spreadsheet's 500 rows come in, and the bad one is named", async () => {
    const rows = manyRows(500, '21.15,79.09,"₹1,000"').with(249, 'Odd One,21.15,79.09,cheap');
    const content = ['\ufeffName,Lat,Lng,Cost', ...rows].join('\r\n');
    const { stdout, stderr } = await run(content, 'list.csv', '--city', 'Nagpur', '--json');

    expect(JSON.parse(stdout.trim().split('\n').at(-1))).toEqual({
      rows: 500,
      listed: 499,
      drafts: 0,
      unchanged: 0,
      refused: 1,
    });
    expect(stdout).toMatch(/Cost for two: Use a whole number.*\n +line 251: Odd One: cheap/);
    expect(stdout).toContain('New cities\n  Nagpur (499)');
    expect(stderr).toContain('Saving 499 of 499');
    expect(await savedIn('Nagpur')).toHaveLength(499);
  });

  test('many rows with one reason take a few lines of the report', async () => {
    const { stdout } = await run(
      [HEADER, ...manyRows(900, 'Dubai,25.2,55.3')].join('\n'),
      'list.csv',
    );
    expect(stdout).toMatch(/Outside India \(900\)\n(.*: Dubai\n){3} +and lines 5-901\n/);
  });

  test.each([
    ['absent.csv', 'there is no such file'],
    ['list.csv', 'No column is headed "City"'],
  ])('%s fails with its cause: %s', async (file, cause) => {
    await expect(run('name\nA', file)).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(cause),
    });
  });
});

test('diners see what the row says, with no rating and no slots', async () => {
  await save(`${HEADER},address,area,cusine,cost,timing,rating,votes
    Tiffin Room,MUMBAI,19.06,72.83,"4, Hill Road",Bandra,"Udupi, Cafe",₹450,8am – 3pm,4.9,120`);
  const [{ id }] = await savedIn('Mumbai');

  expect(await ok(world.guest.get(`/restaurants/${id}`))).toMatchObject({
    name: 'Tiffin Room',
    cityId: world.city.id,
    lat: 19.06,
    lng: 72.83,
    address: '4, Hill Road',
    locality: 'Bandra',
    cuisines: ['Udupi', 'Cafe'],
    costForTwo: 450,
    hours: everyDay('08:00', '15:00'),
    slots: [],
    takesBookings: false,
    ratingAvg: 0,
    ratingCount: 0,
  });
  expect(await ok(world.admin.get(`/admin/cities/${world.city.id}`))).toEqual(world.city);
});

test('hours that are cut off are reported, and the restaurant comes in without them', async () => {
  const { rows } = await save(`${HEADER},hours\nA,Surat,21.17,72.83,9am – 5pm (Mon)...`);
  expect(rows).toMatchObject([
    { outcome: 'listed', hoursRemark: { reason: 'The hours are cut off' } },
  ]);
  expect(await savedIn('Surat')).toMatchObject([{ hours: [] }]);
});

test("missing and wrong positions make drafts, and don't move the city's centre", async () => {
  const positions = [
    '18.5,73.8',
    '18.5,73.8',
    '18.6,73.9',
    '28.6,77.2',
    '51.5,-0.1',
    '73.8,18.5',
    '0,0',
    '18.5,',
    ',',
  ];
  const saved = await save(
    [HEADER, ...positions.map((each, n) => `R${n},pune,${each}`)].join('\n'),
  );

  expect(countsOf(saved)).toMatchObject({ listed: 3, drafts: 6 });
  expect((await savedIn('Pune')).map(({ lat }) => lat)).toEqual([
    18.5,
    18.5,
    18.6,
    ...Array(6).fill(null),
  ]);
  expect(await visibleCity('Pune')).toMatchObject({
    lat: expect.closeTo(18.55),
    lng: expect.closeTo(73.85),
  });
});

test.each([
  ['the other rows of its city', `${HEADER}\nA,Lahore,31.55,74.34\nB,lahore,0,0`],
  ['its country', `${HEADER},country\nA,Pokhara,,,Nepal`],
  ['other rows with its country code', `${HEADER},country code\nA,Colombo,6.9,79.9,7\nB,Galle,,,7`],
  ['its currency', `${HEADER},currency\nA,Kandy,,,Sri Lankan Rupee`],
])('a row with no position is refused as foreign by %s', async (_, content) => {
  const before = await cityNames();
  const { rows } = await save(content);
  expect(new Set(rows.map(({ remark }) => remark.reason))).toEqual(new Set(['Outside India']));
  expect(await cityNames()).toEqual(before);
});

test('damaged letters and values past their limits refuse only their rows', async () => {
  const names = ['Caf\xe9', 'x'.repeat(121), 'A\0B', '', 'Sound'];
  const content = [HEADER, ...names.map((name) => `${name},Agra,27.18,78.01`)].join('\n');
  const { rows } = await save(Buffer.from(content, 'latin1'));

  expect(rows.map(({ remark }) => remark?.reason)).toEqual([
    expect.stringContaining('not UTF-8'),
    'Name: Use at most 120 characters',
    'Name: Remove the unreadable characters',
    'Name: Fill this in',
    undefined,
  ]);
  expect(await savedIn('Agra')).toMatchObject([{ name: 'Sound' }]);
});

test('a city with no positions is hidden until a later import gives it a centre', async () => {
  expect(outcomes(await save('name\nA', 'Kolkata'))).toEqual(['draft']);
  expect(await visibleCity('Kolkata')).toBeUndefined();

  await save(`${HEADER}\nB,kolkata,22.57,88.36`);
  expect(await visibleCity('Kolkata')).toMatchObject({ lat: 22.57, lng: 88.36 });
});

test('a city whose rows disagree is hidden until an admin gives it a centre', async () => {
  const saved = await save(`${HEADER}\nA,Patna,25.6,85.1\nB,Patna,12.9,77.6`);
  const [{ id }] = saved.cities;
  expect(outcomes(saved)).toEqual(['draft', 'draft']);
  expect(await visibleCity('Patna')).toBeUndefined();
  expect(
    (await ok(world.guest.get('/restaurants', { cityId: id, sort: 'distance' }))).items,
  ).toEqual([]);

  expect(await outcome(world.admin.patch(`/admin/cities/${id}`, { lat: 25.6 }))).toBe(
    '400 invalid_input',
  );
  await ok(world.admin.patch(`/admin/cities/${id}`, { lat: 25.6, lng: 85.1 }));
  expect(await visibleCity('Patna')).toMatchObject({ id });
});

test('branches are kept, and a second import adds nothing and wipes no edit', async () => {
  const content = `${HEADER},address
    Chai Stop,Mysore,12.3,76.6,1 Palace Road
    Chai Stop,Mysore,12.3,76.6,2 Lake Road
    CHAI  STOP,mysore.,12.3,76.6,1 palace road`;
  const first = await save(content);
  expect(outcomes(first)).toEqual(['listed', 'listed', 'unchanged']);
  const [{ id }] = await savedIn('Mysore');
  await ok(world.admin.patch(`/admin/restaurants/${id}`, { name: 'Chai Halt', address: 'Moved' }));
  await ok(world.admin.patch(`/admin/cities/${first.cities[0].id}`, { name: 'Mysuru' }));
  const edited = await savedIn('Mysuru');

  expect(countsOf(await save(content))).toMatchObject({ rows: 3, unchanged: 3 });
  expect(await savedIn('Mysuru')).toEqual(edited);

  await save(`${content}\nNewcomer,Mysore,12.3,76.6,`);
  expect(await savedIn('Mysuru')).toHaveLength(3);
  expect(await cityNames()).not.toContain('Mysore');
});

test('imports at the same moment add each restaurant once', async () => {
  const content = [HEADER, ...manyRows(200, 'Indore,22.72,75.86')].join('\n');
  const results = await Promise.all([save(content), save(content), save(content)]);
  expect(results.map((saved) => countsOf(saved).listed).sort()).toEqual([0, 0, 200]);
  expect(await savedIn('Indore')).toHaveLength(200);
});

test('neither a preview nor an import that fails on the way saves anything', async () => {
  const rows = rowsOf(`${HEADER}\nA,Ranchi,23.34,85.31`);
  const fail = () => {
    throw new Error('Interrupted');
  };
  expect(outcomes(await planImport(world.server.ctx, rows))).toEqual(['listed']);
  await expect(saveImport(world.server.ctx, rows, fail)).rejects.toThrow('Interrupted');
  expect(await cityNames()).not.toContain('Ranchi');
});

test('a mended row fills only what is missing, and never what an admin set or cleared', async () => {
  await save('name,city\nA,Bhopal\nB,Bhopal');
  const [a, b] = await savedIn('Bhopal');
  await ok(
    world.admin.patch(`/admin/restaurants/${b.id}`, { lat: 23.3, lng: 77.5, costForTwo: 900 }),
  );

  const mended = `${HEADER},hours,cost\nA,Bhopal,23.2,77.4,9am-5pm,1\nB,Bhopal,23.2,77.4,9am-5pm,1`;
  const hours = everyDay('09:00', '17:00');
  expect(outcomes(await save(mended))).toEqual(['listed', 'listed']);
  expect(await savedIn('Bhopal')).toMatchObject([
    { lat: 23.2, hours, version: a.version + 1 },
    { lat: 23.3, hours, cost_for_two: 900 },
  ]);
  expect(await visibleCity('Bhopal')).toMatchObject({ lat: 23.2 });

  await ok(world.admin.patch(`/admin/restaurants/${a.id}`, { hours: [] }));
  expect(outcomes(await save(mended))).toEqual(['unchanged', 'unchanged']);
});

test("a city's old and new names are one city, with the same restaurants", async () => {
  await world.addCity({ name: 'Bengaluru', lat: 12.97, lng: 77.59 });
  const saved = await save('name,city\nA,BANGALORE\nB,Gurgaon\nB,Gurugram\nC,Gurugram');
  expect(outcomes(saved)).toEqual(['draft', 'draft', 'unchanged', 'draft']);
  expect(saved.cities.map(({ name }) => name)).toEqual(['Bengaluru', 'Gurugram']);
  expect(outcomes(await save('name,city\nA,Bengaluru'))).toEqual(['unchanged']);
});
