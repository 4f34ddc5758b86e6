import { expect, test } from 'vitest';

import { badFields } from '../support/answers';
import { ok, outcome } from '../support/client';
import { dish, SECTIONS, setMenu } from '../support/menus';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { admin, guest } = world;

const menuOf = ({ id }) => ok(guest.get(`/restaurants/${id}/menu`));
const pageOf = ({ id }) => ok(guest.get(`/restaurants/${id}`));
const change = ({ id }, fields) => admin.patch(`/admin/restaurants/${id}`, fields);
const mains = (...dishes) => [{ name: 'Mains', dishes }];

test('a menu is read as it was saved, counted on the page, and can be emptied', async () => {
  const restaurant = await world.addRestaurant({ halal: true });
  expect((await menuOf(restaurant)).sections).toEqual([]);
  await ok(setMenu(world, restaurant));
  expect((await menuOf(restaurant)).sections).toEqual(SECTIONS);
  expect(await pageOf(restaurant)).toMatchObject({ dishCount: 3, halal: true, jain: false });
  await ok(setMenu(world, restaurant, []));
  expect((await pageOf(restaurant)).dishCount).toBe(0);
});

test('the menu of a draft is for admins alone', async () => {
  const { id } = await ok(setMenu(world, await world.addRestaurant({ lat: null, lng: null })));
  expect(await outcome(guest.get(`/restaurants/${id}/menu`))).toBe('404 not_found');
  expect((await ok(admin.get(`/admin/restaurants/${id}/menu`))).sections).toEqual(SECTIONS);
});

test('a pure veg restaurant has no egg or meat, whichever is entered first', async () => {
  const restaurant = await world.addRestaurant({ pureVeg: true });
  await ok(setMenu(world, restaurant, mains(dish('Dal'))));
  expect(await badFields(setMenu(world, restaurant))).toEqual([
    'sections.0.dishes.1.mark',
    'sections.1.dishes.0.mark',
  ]);
  expect((await menuOf(restaurant)).sections).toEqual(mains(dish('Dal')));

  await ok(change(restaurant, { pureVeg: false }));
  await ok(setMenu(world, restaurant, mains(dish('Bhurji', 'egg'))));
  expect(await badFields(change(restaurant, { pureVeg: true }))).toEqual(['pureVeg']);
});

test('of pure veg and a meat dish saved at once, exactly one is taken', async () => {
  for (let round = 0; round < 5; round++) {
    const restaurant = await world.addRestaurant();
    const answers = await Promise.all([
      setMenu(world, restaurant),
      change(restaurant, { pureVeg: true }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  }
});

test('an edit is logged, and one from an older version is refused', async () => {
  const restaurant = await world.addRestaurant();
  await ok(setMenu(world, restaurant, SECTIONS, restaurant.version));
  expect(await outcome(setMenu(world, restaurant, [], restaurant.version))).toBe(
    '409 edit_conflict',
  );
  const [entry] = (await ok(admin.get('/admin/audit'))).items;
  expect(entry).toMatchObject({ what: 'Changed a menu', records: [{ name: restaurant.name }] });
  expect(entry.records[0].changes).toContainEqual({ field: 'sections', from: null, to: SECTIONS });
});

test('the largest menu fits in a request', async () => {
  const longest = { ...dish('n'.repeat(80), 'nonVeg', 1_00_000_00), description: 'd'.repeat(160) };
  const sections = Array.from({ length: 30 }, (_, at) => ({
    name: String(at).padEnd(40, 's'),
    dishes: Array(10).fill(longest),
  }));
  const saved = await ok(setMenu(world, await world.addRestaurant(), sections));
  expect((await pageOf(saved)).dishCount).toBe(300);
});

test.each([
  ['sections.0.dishes', mains()],
  ['sections.0.dishes.0.name', mains(dish(' '))],
  ['sections.0.dishes.0.price', mains(dish('Dal', 'veg', 0))],
  ['sections.0.dishes.0.mark', mains(dish('Dal', null))],
  ['sections.1.name', [...mains(dish('Dal')), { name: ' MAINS', dishes: [dish('Rice')] }]],
  ['sections', mains(...Array(301).fill(dish('Dal')))],
])('a bad %s is refused by name', async (field, sections) => {
  expect(await badFields(setMenu(world, await world.addRestaurant(), sections))).toEqual([field]);
});
