import { forgetLapsedRecords } from '@aaiye/backend/services/housekeeping';
import { readSheet } from '@aaiye/backend/services/import/file';
import { MAX_IMPORT_BYTES } from '@aaiye/schemas/admin/import';
import { strToU8, unzipSync, zipSync } from 'fflate';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { badFields } from '../support/answers';
import { ok, outcome } from '../support/client';
import { importFile, settled, uploadFile, workbookOf } from '../support/imports';
import { useWorld } from '../support/use-world';
import { everyDay, ist, TOMORROW } from '../support/world';

const world = await useWorld({ logLevel: 'silent' });
const { admin } = world;
const start = ({ id, version }) => admin.post(`/admin/imports/${id}/start`, { version });
const savedIn = (city) =>
  world.db.rows(sql`
    select r.name, r.lat, r.hours from restaurants r join cities c on c.id = r.city_id
    where c.name = ${city} order by r.name collate "C"`);

test('a workbook is matched by hand, previewed, and imported once, as previewed', async () => {
  const list = [['Our list'], [], ['Eatery', 'Lat', 'Lng'], ['Amber', 21.15, 79.09], ['Jade']];
  const read = await uploadFile(world, await workbookOf({ Notes: [['By Asha']], List: list }));
  expect(read).toMatchObject({ status: 'ready', report: null });
  expect(read.sheet).toMatchObject({ name: 'List', others: ['Notes'], headerLine: 3, rows: 2 });
  expect(read.sheet.columns[0]).toEqual({ header: 'Eatery', samples: ['Amber', 'Jade'] });

  const choose = (columns, city) =>
    admin.put(`/admin/imports/${read.id}/columns`, { columns, city });
  expect(await badFields(choose({}, 'Nagpur'))).toEqual(['columns']);
  expect(await badFields(choose({ name: 0 }, null))).toEqual(['city']);
  const preview = await settled(world, await ok(choose({ name: 0, lat: 1, lng: 2 }, 'Nagpur')));
  expect(preview.report).toMatchObject({
    counts: { rows: 2, listed: 1, drafts: 1 },
    findings: [
      { reason: 'No position', firstRows: [{ line: 5, name: 'Jade' }] },
      { kind: 'listed' },
    ],
    cities: [{ name: 'Nagpur', isNew: true }],
  });
  expect(await savedIn('Nagpur')).toEqual([]);

  expect(await outcome(start(read))).toBe('409 import_changed');
  const twice = await Promise.all([start(preview), start(preview)].map(outcome));
  expect(twice.sort()).toEqual(['200', '409 import_changed']);
  expect(await settled(world, read)).toMatchObject({
    status: 'done',
    percent: 100,
    report: preview.report,
  });
  expect(await savedIn('Nagpur')).toMatchObject([{ lat: 21.15 }, { lat: null }]);
});

test('the rows to mend, once mended, complete the import', async () => {
  const { id } = await importFile(
    world,
    `outlet;town;lat;lng;cost;timings
    Sound;Surat;21.17;72.83;400;
    @Mango;Surat;soon;72.83;400;
    Late;Surat;21.17;72.83;400;7 - 11
    Dear;Surat;21.17;72.83;lots;
    Wide;Surat;21.17;72.83;400;;;x`,
  );
  const response = await fetch(`${world.server.url}/api/v1/admin/imports/${id}/rows-to-mend`, {
    headers: { authorization: `Bearer ${admin.token}` },
  });
  const csv = await response.text();
  expect(csv).toContain("\n'@Mango,");
  expect(csv).toContain(',6,Wide | Surat');

  const mended = csv.replace('soon', '21.2').replace('7 - 11', '7pm-11pm').replace('lots', '900');
  const { report } = await importFile(world, mended);
  expect(report.counts).toEqual({ rows: 4, listed: 3, drafts: 0, unchanged: 0, refused: 1 });
  expect(await savedIn('Surat')).toMatchObject([
    { name: '@Mango', lat: 21.2 },
    { name: 'Dear' },
    { name: 'Late', hours: everyDay('19:00', '23:00') },
    { name: 'Sound' },
  ]);
});

test('an importer that dies at the last moment saves nothing, and can be started again', async () => {
  await world.db.run(
    sql`alter table uploads add constraint jam check (status <> 'done') not valid`,
  );
  const stopped = await importFile(world, 'name,city\nA,Ranchi');
  expect(stopped).toMatchObject({
    status: 'ready',
    problem: expect.stringContaining('nothing was saved'),
  });
  expect(await savedIn('Ranchi')).toEqual([]);

  await world.db.run(sql`alter table uploads drop constraint jam`);
  expect(await settled(world, await ok(start(stopped)))).toMatchObject({
    status: 'done',
    problem: null,
  });
  expect(await savedIn('Ranchi')).toHaveLength(1);
});

const parts = unzipSync(await workbookOf({ List: [['Name'], ['A']] }));
const withSheet = (xml) => zipSync({ ...parts, 'xl/worksheets/sheet1.xml': xml }, { level: 1 });
const FAR_CELL =
  '<worksheet><sheetData><row r="99999"><c r="XFD99999"><v>1</v></c></row></sheetData></worksheet>';

test.each([
  ['larger than 20 MB', () => Buffer.alloc(MAX_IMPORT_BYTES + 1)],
  ['unpacks to more than 100 MB', () => withSheet(Buffer.alloc(101 * 1024 * 1024))],
  ['cells far outside its list', () => withSheet(strToU8(FAR_CELL))],
  ["can't be read", () => zipSync(parts).subarray(0, 900)],
  ['Save it as CSV UTF-8', () => Buffer.from('name,city\nA,Pune', 'utf16le')],
])('a file is refused whole: %s', async (cause, bytes) => {
  await expect(readSheet(Buffer.from(bytes()))).rejects.toThrow(cause);
});

test('any server can answer for an upload, until it is forgotten after a day', async () => {
  const { id } = await uploadFile(world, '\n');
  const elsewhere = admin.via(await world.addServer());
  expect(await ok(elsewhere.get(`/admin/imports/${id}`))).toMatchObject({
    status: 'failed',
    problem: 'The file is empty.',
  });
  world.standIns.clock.set(ist(`${TOMORROW} 12:01`));
  await forgetLapsedRecords(world.server.ctx);
  expect(await outcome(admin.get(`/admin/imports/${id}`))).toBe('404 not_found');
});
