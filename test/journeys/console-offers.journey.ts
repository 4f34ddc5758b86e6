import { ok } from '../support/client';
import { addOffer } from '../support/offers';
import { expect, expectAccessible, fill, test } from './support/console';
import { shown, tap } from './support/steps';

test('a festival is added, and then an offer of its own', async ({ world, openConsole }) => {
  await world.addRestaurant({ name: 'Tiffin Room', paysInApp: false });
  const desk = await openConsole('/festivals/new');
  await fill(desk, 'Name', 'Mango Mela');
  await fill(desk, 'First day', '2027-04-10');
  await fill(desk, 'Last day', '2027-04-01');
  await tap(desk, 'Add festival');
  await expect(desk.getByLabel('Last day')).toHaveAccessibleDescription(/before the first/);
  await fill(desk, 'Last day', '2027-04-20');
  await tap(desk, 'Add festival');
  await expect(shown(desk, 'Starts 10 Apr 2027')).toBeVisible();

  await tap(desk, '0 offers', 'link');
  await tap(desk, 'New offer', 'link');
  await desk.getByRole('combobox', { name: 'Restaurant' }).fill('tiff');
  await desk.getByRole('option', { name: /Tiffin Room/ }).click();
  await fill(desk, 'Percent off', '30%');
  await fill(desk, 'Description', 'Mangoes in everything');
  await desk.getByLabel('Only when the bill is paid in the app').check();
  await expect(shown(desk, 'Tiffin Room takes no payments in the app')).toBeVisible();
  await tap(desk, 'Use the festival’s dates');
  await desk.getByLabel('Sat').check();
  await expectAccessible(desk);
  await tap(desk, 'Add offer');

  await expect(desk.getByRole('row', { name: /30% off the bill/ })).toContainText(
    /Mango Mela · Sat.*Starts 10 Apr 2027In-app payment is off/,
  );
});

test('an offer becomes a free dish, is archived and comes back', async ({ world, openConsole }) => {
  const { id } = await addOffer(world, await world.addRestaurant(), { requiresInAppPay: true });
  const desk = await openConsole('/offers');
  await expect(desk.getByRole('cell', { name: 'Running' })).toBeVisible();
  await expectAccessible(desk);
  await tap(desk, '20% off the bill', 'link');
  await fill(desk, 'Description', 'Kulfi for the table');
  await desk.getByLabel('Type').selectOption('Free dish');
  await tap(desk, 'Save changes');

  for (const verb of ['Archive', 'Restore']) {
    await tap(desk, 'Free dish', 'link');
    await tap(desk, verb);
    await tap(desk.getByRole('dialog'), verb);
    await expect(desk.getByText(/^No offer/)).toBeVisible();
    await desk.getByLabel('Archived').click();
  }
  expect(await ok(world.admin.get(`/admin/offers/${id}`))).toMatchObject({
    type: 'freeDish',
    percent: null,
    requiresInAppPay: false,
    archived: false,
  });
});
