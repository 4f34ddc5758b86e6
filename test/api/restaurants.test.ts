import { metresBetween } from '@aaiye/rules/geo';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { allItems, idsOf } from '../support/answers';
import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, TOMORROW } from '../support/world';

const world = await useWorld();
const here = { lat: 19.05, lng: 72.83 };
const mall = { lat: 19.0866, lng: 72.889 };
const near = (degrees) =>
  fc.noBias(fc.integer({ min: -900, max: 900 })).map((step) => degrees + step / 1e4);
const positions = [
  ...fc.sample(fc.record({ lat: near(19.07), lng: near(72.87) }), 14),
  ...Array(9).fill(mall),
  here,
];
const restaurants = await Promise.all(positions.map(world.addRestaurant));
const search = (query) =>
  allItems(world.guest, '/restaurants', { cityId: world.city.id, ...query });

test.each([1, 4, 100])(
  'pages of %i go nearest first, and repeat and skip nothing in a mall',
  async (limit) => {
    const found = await search({ ...here, limit });
    const distances = positions.map((position) => Math.round(metresBetween(here, position)));

    expect(found.map(({ distanceM }) => distanceM)).toEqual(distances.sort((a, b) => a - b));
    expect(idsOf(found).sort()).toEqual(idsOf(restaurants).sort());
  },
);

test.each([1, 4, 100])(
  'with no position, pages of %i go by rating and then by reviews',
  async (limit) => {
    const ratings = [
      [14 / 3, 3],
      [13 / 3, 30],
      [13 / 3, 3],
      [1, 90],
    ];
    for (const [index, [average, count]] of ratings.entries()) {
      await world.db.run(sql`
      update restaurants set rating_avg = ${average}, rating_count = ${count}
      where id = ${restaurants[index].id}`);
    }
    const found = await search({ limit });

    expect(idsOf(found).slice(0, 4)).toEqual(idsOf(restaurants).slice(0, 4));
    expect(idsOf(found).sort()).toEqual(idsOf(restaurants).sort());
    expect(found[0]).not.toHaveProperty('distanceM');
  },
);

test('sorting by rating from a position still gives each distance', async () => {
  const byRating = (await search({})).map((card) => ({ ...card, distanceM: expect.any(Number) }));
  expect(await search({ ...here, sort: 'rating' })).toEqual(byRating);
});

test('sorting by distance with no position starts from the city centre', async () => {
  const { lat, lng } = world.city;
  expect(idsOf(await search({ sort: 'distance', limit: 5 }))).toEqual(
    idsOf(await search({ lat, lng })),
  );
});

test('a restaurant added between two pages causes no repeat', async () => {
  const cityId = (await world.addCity()).id;
  const add = (lat) => world.addRestaurant({ cityId, ...here, lat });
  const [, farther] = [await add(19.07), await add(19.08)];
  const { nextCursor: cursor } = await ok(
    world.guest.get('/restaurants', { cityId, ...here, limit: 1 }),
  );
  await add(19.06);

  expect(idsOf(await search({ cityId, ...here, cursor }))).toEqual([farther.id]);
});

test.each([
  ['a draft', { lat: undefined, lng: undefined }, here],
  ['an archived restaurant', { archived: true }, { archived: false }],
])('%s is hidden from diners until it is listed', async (_, hiding, listing) => {
  const cityId = (await world.addCity()).id;
  const restaurant = await world.addRestaurant({ cityId, ...hiding });

  for (const sort of ['rating', 'distance']) expect(await search({ cityId, sort })).toEqual([]);
  for (const part of ['', `/slots?date=${TOMORROW}`, '/next-slots?partySize=2']) {
    expect(await outcome(world.guest.get(`/restaurants/${restaurant.id}${part}`))).toBe(
      '404 not_found',
    );
  }
  expect(await outcome(book(await world.signIn(), restaurant))).toBe('404 not_found');

  const { archived, version, ...shown } = await ok(
    world.admin.patch(`/admin/restaurants/${restaurant.id}`, listing),
  );
  expect(idsOf(await search({ cityId }))).toEqual([restaurant.id]);
  expect(await ok(world.guest.get(`/restaurants/${restaurant.id}`))).toMatchObject(shown);
});

test.each(['rating', 'distance'])('an unknown city has no restaurants by %s', async (sort) => {
  expect(await search({ cityId: crypto.randomUUID(), sort })).toEqual([]);
});
