import { readFile } from 'node:fs/promises';

import { ok } from '../support/client';
import { payBill, refund } from '../support/payments';
import { book, TODAY } from '../support/world';
import { expect, expectAccessible, fill, test } from './support/console';
import { tap } from './support/steps';

const card = (desk, name) => desk.getByRole('region', { name, exact: true });

test('the overview starts as a checklist, and then its charts read by keyboard', async ({
  world,
  openConsole,
}) => {
  const desk = await openConsole();
  await expect(desk.getByRole('img', { name: 'Done' })).toHaveCount(1);
  await expect(desk.getByRole('link', { name: 'New restaurant' })).toBeVisible();
  await expectAccessible(desk);

  const restaurant = await world.addRestaurant({ paysInApp: true, cashbackPercent: 5 });
  const diner = await world.signIn();
  await ok(book(diner, restaurant, { date: TODAY }));
  await payBill(world, diner, restaurant);
  await desk.reload();
  await expect(card(desk, 'Outstanding promo credit')).toContainText('₹100');
  await expect(card(desk, 'Payments')).toContainText('₹2,000');

  await desk.getByLabel('Period').selectOption('Choose dates');
  await fill(desk, 'From', '2027-03-11');
  await expect(desk.getByLabel('To', { exact: true })).toHaveAccessibleDescription(
    /before the first/,
  );
  await fill(desk, 'From', '2027-03-09');
  await expect(desk.getByText('9 Mar 2027 to 10 Mar 2027')).toBeVisible();
  await card(desk, 'Payments').getByRole('application', { name: 'Payments by day' }).focus();
  await expect(card(desk, 'Payments').getByRole('status')).toHaveText('Tue, 9 Mar: ₹0');
  await desk.keyboard.press('ArrowRight');
  await expect(card(desk, 'Payments').getByRole('status')).toHaveText('Wed, 10 Mar: ₹2,000');
  await expectAccessible(desk);
});

test("a restaurant's statement shows what it is owed, and downloads", async ({
  world,
  openConsole,
}) => {
  const restaurant = await world.addRestaurant({ name: 'Tawa House', paysInApp: true });
  const diner = await world.signIn();
  await payBill(world, diner, restaurant, { billAmount: 1_024_15 });
  await ok(refund(world.admin, await payBill(world, diner, restaurant)));

  const desk = await openConsole('/settlements');
  await fill(desk, 'Restaurant', 'tawa');
  await desk.getByRole('option', { name: 'Tawa House' }).click();
  await expect(card(desk, 'Owed to the restaurant')).toContainText('₹1,024.15');
  await expect(desk.getByRole('row', { name: /Refund Charged twice.*−₹2,000/ })).toBeVisible();
  await expectAccessible(desk);

  const [file] = await Promise.all([desk.waitForEvent('download'), tap(desk, 'Download CSV')]);
  expect(file.suggestedFilename()).toBe('Tawa House 2027-02-09 to 2027-03-10.csv');
  expect(await readFile(await file.path(), 'utf8')).toMatch(/^\ufeffRestaurant,.*,1024\.15,\r\n$/s);
});
