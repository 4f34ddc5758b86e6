import { ROUTES } from '@aaiye/backend/api/v1/index';
import { expect, test } from 'vitest';

import { allItems } from '../support/answers';
import { cancel, mark, statusOf } from '../support/bookings';
import { clientOf, ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book } from '../support/world';

const world = await useWorld();
const restaurant = await world.addRestaurant();
const diner = await world.signIn();
const booking = await ok(book(diner, restaurant));
const neighbour = await world.staffOf(await world.addRestaurant());

const endpoints = ROUTES.map(({ endpoint }) => endpoint);
const under = (prefix) => endpoints.filter(({ path }) => prefix.test(path));
const call = (client, { method, path }) =>
  outcome(client[method](path.replace(/:\w+/g, restaurant.id)));

test.each(under(/^\/(me|bookings|partner|admin|auth\/sign-out)\b/))(
  '$method $path needs a token that is in use',
  async (endpoint) => {
    const lapsed = clientOf(`${world.server.url}/api/v1`, 'lapsed');
    for (const client of [world.guest, lapsed])
      expect(await call(client, endpoint)).toBe('401 unauthorized');
  },
);

test.each(under(/^\/(partner|admin)\//))('$method $path is not for diners', async (endpoint) => {
  expect(await call(diner, endpoint)).toBe('403 forbidden');
});

test.each(under(/^\/admin\//))('$method $path is not for staff', async (endpoint) => {
  expect(await call(neighbour, endpoint)).toBe('403 forbidden');
});

async function partnerOutcomes(client, target = booking) {
  const base = `/partner/restaurants/${restaurant.id}`;
  const calls = [
    client.get('/partner/bookings', { restaurantId: restaurant.id }),
    client.get(`${base}/days`),
    client.post(`${base}/schedule/preview`, restaurant),
    client.put(`${base}/schedule`, restaurant),
    mark(client, target, 'confirmed'),
  ];
  return [...new Set(await Promise.all(calls.map(outcome)))];
}

test("another restaurant's staff can see and change nothing", async () => {
  expect(await partnerOutcomes(neighbour)).toEqual(['403 forbidden']);
  expect(await statusOf(diner, booking)).toBe('pending');
});

test('an admin may call every partner route', async () => {
  expect(
    await partnerOutcomes(world.admin, await ok(book(diner, restaurant, { slot: '13:00' }))),
  ).toEqual(['200']);
});

test('staff lose a restaurant with the next request after it is taken from them', async () => {
  const staff = await world.staffOf(restaurant);
  expect(
    await partnerOutcomes(staff, await ok(book(diner, restaurant, { slot: '19:30' }))),
  ).toEqual(['200']);

  const { restaurantIds } = neighbour.user;
  await ok(world.admin.put('/admin/staff', { phone: staff.user.phone, restaurantIds }));
  expect(await partnerOutcomes(staff)).toEqual(['403 forbidden']);
});

test("a diner's booking doesn't exist for anyone else", async () => {
  const other = await world.signIn();
  expect(await outcome(other.get(`/bookings/${booking.id}`))).toBe('404 not_found');
  expect(await outcome(cancel(other, booking))).toBe('404 not_found');
  expect(await allItems(other, '/bookings')).toEqual([]);
});
