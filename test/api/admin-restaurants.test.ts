import { expect, test } from 'vitest';

import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { admin } = world;
const cityId = (await world.addCity({ name: 'Pune' })).id;
await world.addRestaurant({ name: 'Elsewhere' });
await world.addRestaurant({ cityId, name: 'Amber', costForTwo: 900, locality: 'Kothrud' });
await world.addRestaurant({ cityId, name: 'Basil 100%', costForTwo: 300, slots: [] });
await world.addRestaurant({ cityId, name: 'Clove', costForTwo: 600, lat: null, lng: null });
await world.addRestaurant({ cityId, name: 'Dill', archived: true });

test.each([
  [{}, 'ABC'],
  [{ status: 'listed' }, 'AB'],
  [{ status: 'unbookable' }, 'B'],
  [{ status: 'draft' }, 'C'],
  [{ status: 'archived' }, 'D'],
  [{ q: 'KOTH amb' }, 'A'],
  [{ q: '%' }, 'B'],
  [{ sort: 'costForTwo', descending: true }, 'ACB'],
])('the table for %j is %s, page by page', async (query, initials) => {
  let seen = '';
  let cursor;
  do {
    const page = await ok(
      admin.get('/admin/restaurants', { cityId, limit: 2, ...query, ...(cursor && { cursor }) }),
    );
    seen += page.items.map(({ name }) => name[0]).join('');
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toBe(initials);
});

test.each([
  ['another admin', ({ id }) => admin.patch(`/admin/restaurants/${id}`, { capacityPerSlot: 4 })],
  [
    'a change to many',
    ({ id }) => admin.patch('/admin/schedules', { restaurants: { ids: [id] }, capacityPerSlot: 4 }),
  ],
  [
    'its staff',
    async (restaurant) =>
      (await world.staffOf(restaurant)).put(`/partner/restaurants/${restaurant.id}/schedule`, {
        ...restaurant,
        capacityPerSlot: 4,
      }),
  ],
])('a stale edit never overwrites what %s saved', async (_, save) => {
  const restaurant = await world.addRestaurant();
  const path = `/admin/restaurants/${restaurant.id}`;
  await ok(save(restaurant));
  const stale = { capacityPerSlot: 99, version: restaurant.version };
  expect(await outcome(admin.patch(path, stale))).toBe('409 edit_conflict');
  expect(await ok(admin.get(path))).toEqual({ ...restaurant, capacityPerSlot: 4, version: 2 });
});
