import { expect, test } from 'vitest';

import { mark } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book } from '../support/world';

const world = await useWorld();
const restaurant = await world.addRestaurant();
const diner = await world.signIn();
const booking = await ok(book(diner, restaurant));
const neighbour = await world.staffOf(await world.addRestaurant());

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

test('staff lose a restaurant with the next request after it is taken from them', async () => {
  const staff = await world.staffOf(restaurant);
  expect(
    await partnerOutcomes(staff, await ok(book(diner, restaurant, { slot: '19:30' }))),
  ).toEqual(['200']);

  const { restaurantIds } = neighbour.user;
  await ok(world.admin.put('/admin/staff', { phone: staff.user.phone, restaurantIds }));
  expect(await partnerOutcomes(staff)).toEqual(['403 forbidden']);
});
