import AxeBuilder from '@axe-core/playwright';

import { ok } from '../support/client';
import { book } from '../support/world';
import { expect, test } from './support/fixtures';
import { tap } from './support/steps';

test('the workbench shows messages as text as they are sent, and moves the clock', async ({
  world,
  openApp,
}) => {
  const page = await openApp({ path: '/dev', timezoneId: 'America/New_York' });
  const newest = page.getByRole('list', { name: 'Messages' }).getByRole('listitem').first();
  await expect(page.getByText('+91 90000 00003')).toBeVisible();

  const diner = await world.signIn();
  await expect(newest).toContainText(world.lastCode(diner.user.phone));

  await ok(book(diner, await world.addRestaurant({ name: '<b>Chai</b> & Co' })));
  await tap(page, '+15 minutes');
  await expect(newest).toContainText('Your table is confirmed');
  await expect(newest).toContainText('<b>Chai</b> & Co');

  await page.getByLabel('Date and time in India').fill('2027-04-01T20:00');
  await tap(page, 'Set');
  await tap(page, '+6 hours');
  await tap(page, '+1 day');
  await expect(page.getByText(/Saturday,? 3 April/)).toBeVisible();
  await expect(page.getByText(/^2:0\d\sam$/)).toBeVisible();

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }

  await expect(page.getByText('Moved', { exact: true })).toBeVisible();
  await tap(page, 'Back to now');
  await expect(page.getByText('Moved', { exact: true })).toBeHidden();
});
