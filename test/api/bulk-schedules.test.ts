import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, everyDay } from '../support/world';

const world = await useWorld();
const { admin } = world;
const save = (body) => admin.patch('/admin/schedules', body);
const load = ({ id }) => ok(admin.get(`/admin/restaurants/${id}`));
const ticked = (...restaurants) => ({ ids: restaurants.map(({ id }) => id) });

test("slots fill each restaurant's own hours, and nothing else changes", async () => {
  const lunch = await world.addRestaurant({ hours: everyDay('12:00', '14:00') });
  const late = await world.addRestaurant({ hours: everyDay('23:00', '01:00'), capacityPerSlot: 3 });
  const noHours = await world.addRestaurant({ hours: [] });
  const unticked = await world.addRestaurant();
  await ok(save({ restaurants: ticked(lunch, late, noHours), slots: { every: 60 } }));
  expect(await Promise.all([lunch, late, noHours, unticked].map(load))).toEqual([
    { ...lunch, slots: ['12:00', '13:00'], version: 2 },
    { ...late, slots: ['00:00', '23:00'], version: 2 },
    { ...noHours, version: 2 },
    unticked,
  ]);
});

test('a preview names the affected bookings and saves nothing, and saving keeps them', async () => {
  const [small, busy] = [await world.addRestaurant(), await world.addRestaurant()];
  const diner = await world.signIn();
  await ok(book(diner, small, { partySize: 4 }));
  await ok(book(diner, busy, { partySize: 4 }));
  const over = await ok(book(admin, busy));
  const restaurants = ticked(small, busy, await world.addRestaurant({ hours: [] }));

  expect(
    await ok(admin.post('/admin/schedules/preview', { restaurants, capacityPerSlot: 4 })),
  ).toMatchObject({
    restaurants: 3,
    unbookable: 1,
    affectedCount: 1,
    affected: [{ id: over.id, restaurantName: busy.name, reason: 'overCapacity' }],
  });
  expect(await load(busy)).toMatchObject({ capacityPerSlot: 10, version: 1 });
  await ok(save({ restaurants, capacityPerSlot: 4 }));
  expect((await ok(admin.get(`/bookings/${over.id}`))).status).toBe('pending');
});

test('a filter reaches every match, unless their number has changed since the preview', async () => {
  const cityId = (await world.addCity()).id;
  await world.db.run(sql`
    insert into restaurants (city_id, name, lat, lng)
    select ${cityId}, 'Dhaba ' || n, 19, 73 from generate_series(1, 300) n`);
  const other = await world.addRestaurant({ cityId, name: 'Cafe', slots: [] });
  const filter = { cityId, status: 'unbookable' };
  const change = {
    restaurants: { filter: { ...filter, q: 'dhaba' } },
    hours: everyDay('11:00', '23:00'),
    slots: { every: 30 },
    capacityPerSlot: 20,
  };

  expect(await outcome(save({ ...change, expectedCount: 299 }))).toBe('409 count_changed');
  expect(await ok(save({ ...change, expectedCount: 300 }))).toEqual({ restaurants: 300 });
  expect((await ok(admin.get('/admin/restaurants', filter))).items).toMatchObject([
    { id: other.id },
  ]);
});

test.each([undefined, {}, { ids: [] }, { ids: [], filter: {} }, { filter: { city: 'Pune' } }])(
  'the choice %j is refused, not taken for every restaurant',
  async (restaurants) => {
    expect(await outcome(save({ restaurants, capacityPerSlot: 1 }))).toBe('400 invalid_input');
  },
);
