import { expect, test } from 'vitest';

import { allItems } from '../support/answers';
import { outcome } from '../support/client';
import { useWorld } from '../support/use-world';

const world = await useWorld();
for (const name of ['Pune', 'agra', 'Bengaluru']) await world.addCity({ name });
const closed = await world.addCity({ name: 'Kochi', active: false });

test.each([1, 2, 100])('active cities are listed by name, %i to a page', async (limit) => {
  const cities = await allItems(world.guest, '/cities', { limit });
  expect(cities.map(({ name }) => name)).toEqual(['agra', 'Bengaluru', 'Mumbai', 'Pune']);
});

test('a name can be used once, whatever its case', async () => {
  const twin = { name: ' MUMBAI ', lat: 19, lng: 72 };
  expect(await outcome(world.admin.post('/admin/cities', twin))).toBe('409 name_taken');
  expect(await outcome(world.admin.patch(`/admin/cities/${closed.id}`, twin))).toBe(
    '409 name_taken',
  );
});
