import { ok } from '../support/client';
import { dish, SECTIONS, setMenu } from '../support/menus';
import { expect, expectAccessible, test } from './support/console';
import { shown, tap } from './support/steps';

const button = (within, name) => within.getByRole('button', { name, exact: true });

test('a menu is added to, ordered and pruned by keyboard, and the log says how', async ({
  world,
  openConsole,
}) => {
  const { id } = await ok(setMenu(world, await world.addRestaurant()));
  const desk = await openConsole(`/restaurants/${id}`);
  const section = (number) => desk.getByRole('region', { name: `Section ${number}` });
  await desk.getByLabel('Pure veg').check();
  await tap(desk, 'Save changes');
  await expect(desk.getByRole('alert')).toHaveText(/Take the egg and non-veg dishes off/);
  await desk.getByLabel('Pure veg').uncheck();
  await tap(desk, 'Edit the menu', 'link');

  await button(desk, 'Add a section').press('Enter');
  await expect(section(3).getByLabel('Section name')).toBeFocused();
  for (const typed of ['Thalis', '', '', '', 'Royal thali', 'Rs. 1,250.5', 'V']) {
    await desk.keyboard.type(typed);
    await desk.keyboard.press('Tab');
  }
  await button(section(3), 'Move section up').press('Enter');
  await expect(button(section(2), 'Move section up')).toBeFocused();
  await button(section(3), 'Remove section').press('Enter');
  await expect(button(desk, 'Add a section')).toBeFocused();
  await button(section(1), 'Move dish down').first().press('Enter');
  await expect(button(section(1), 'Move dish down').last()).toBeFocused();

  await button(section(1), 'Add a dish').press('Enter');
  await button(desk, 'Save changes').press('Enter');
  await expect(desk.getByRole('alert')).toHaveText(['Fill this in', 'Fill this in', 'Choose one']);
  await expectAccessible(desk);
  await button(section(1), 'Remove dish').last().press('Enter');
  await button(desk, 'Save changes').press('Enter');
  await expect(desk).toHaveURL(`/admin/restaurants/${id}`);
  expect((await ok(world.guest.get(`/restaurants/${id}/menu`))).sections).toEqual([
    { name: 'Starters', dishes: SECTIONS[0].dishes.toReversed() },
    { name: 'Thalis', dishes: [dish('Royal thali', 'veg', 1250_50)] },
  ]);

  await tap(desk, 'Audit log', 'link');
  await expect(desk.getByRole('row').nth(1).getByRole('definition')).toHaveText([
    'Rogan josh in Mains · ₹1,200 · Non-veg',
    'Royal thali in Thalis · ₹1,250.50 · Veg',
  ]);
});

test('a refused menu keeps what was typed, and says why', async ({ world, openConsole }) => {
  const restaurant = await world.addRestaurant({ pureVeg: true });
  await ok(setMenu(world, restaurant, [{ name: 'Mains', dishes: [dish('Dal')] }]));
  const desk = await openConsole(`/restaurants/${restaurant.id}/menu`);
  await desk.getByLabel('Mark').selectOption('Egg');
  await tap(desk, 'Save changes');
  await expect(desk.getByLabel('Mark')).toHaveAccessibleDescription('This restaurant is pure veg');

  await desk.getByLabel('Mark').selectOption('Veg');
  await desk.getByLabel('Price').fill('300');
  await ok(setMenu(world, restaurant, [{ name: 'Mains', dishes: [dish('Kadhi')] }]));
  await tap(desk, 'Save changes');
  await expect(shown(desk, /saving replaces theirs/)).toBeVisible();
  await expect(desk.getByLabel('Price')).toHaveValue(/300/);
});
