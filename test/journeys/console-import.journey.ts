import { readFile } from 'node:fs/promises';

import { expect, expectAccessible, fill, test } from './support/console';
import { tap } from './support/steps';

const LIST = 'Eatery,Lat,Lng,Cost\nAmber,18.52,73.85,400\nJade,,,500\nOpal,18.5,73.8,cheap';

test('a file is matched, previewed and imported, and its bad rows come back', async ({
  world,
  openConsole,
}) => {
  const desk = await openConsole('/import');
  const afterWork = (locator) =>
    expect(async () => {
      await world.server.jobs.catchUp();
      await expect(locator).toBeVisible();
    }).toPass();

  await desk
    .getByLabel('File to import')
    .setInputFiles({ name: 'pune.csv', mimeType: 'text/csv', buffer: Buffer.from(LIST) });
  const name = desk.getByLabel('Name', { exact: true });
  await afterWork(name);
  await tap(desk, 'Preview');
  await expect(name).toHaveAccessibleDescription('Choose the column of names');
  await name.selectOption('Eatery');
  await expect(name).toHaveAccessibleDescription('Amber · Jade · Opal');
  await fill(desk, 'City for rows that name none', 'Pune');
  await expectAccessible(desk);
  await tap(desk, 'Preview');

  await afterWork(desk.getByText('Cost for two: Use a whole number'));
  await desk.getByText('Cost for two: Use a whole number').click();
  await expect(desk.getByRole('row', { name: '4 Opal cheap' })).toBeVisible();
  await tap(desk, 'Import 2 restaurants');
  await afterWork(desk.getByText('Imported 2 restaurants'));
  await expectAccessible(desk);

  const saving = desk.waitForEvent('download');
  await tap(desk, 'Download 2 rows to mend');
  expect(await readFile(await (await saving).path(), 'utf8')).toContain(
    'Jade,Pune,,,500,,No position,3',
  );
  await expect(desk.getByRole('link', { name: 'Finish the drafts: Pune' })).toHaveAttribute(
    'href',
    /restaurants\?cityId=.{36}&status=draft$/,
  );
});
