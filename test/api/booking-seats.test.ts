import { expect, test } from 'vitest';

import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, TOMORROW } from '../support/world';

const world = await useWorld();

async function seatsLeft(restaurant) {
  const { items } = await ok(
    world.guest.get(`/restaurants/${restaurant.id}/slots`, { date: TOMORROW }),
  );
  return items.find(({ slot }) => slot === '20:00').seatsLeft;
}

test('a party that would overfill the slot is refused, and one that fills it is not', async () => {
  const restaurant = await world.addRestaurant({ capacityPerSlot: 10 });
  await ok(book(await world.signIn(), restaurant, { partySize: 8 }));
  const diner = await world.signIn();

  expect(await outcome(book(diner, restaurant, { partySize: 3 }))).toBe('409 slot_full');
  expect((await ok(diner.get('/bookings'))).items).toEqual([]);
  expect(await outcome(book(diner, restaurant, { partySize: 2 }))).toBe('201');
  expect(await seatsLeft(restaurant)).toBe(0);
});

test('50 diners racing for 10 seats through two servers make exactly five bookings', async () => {
  const restaurant = await world.addRestaurant({ capacityPerSlot: 10 });
  const servers = [world.server, await world.addServer()];
  const diners = await Promise.all(Array.from({ length: 50 }, () => world.signIn()));

  const outcomes = await Promise.all(
    diners.map((diner, index) => outcome(book(diner.via(servers[index % 2]), restaurant))),
  );

  expect(outcomes.sort()).toEqual([...Array(5).fill('201'), ...Array(45).fill('409 slot_full')]);
  expect(await seatsLeft(restaurant)).toBe(0);
});
