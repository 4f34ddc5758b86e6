import { expect, test } from 'vitest';

import { badFields } from '../support/answers';
import { cancel } from '../support/bookings';
import { ok } from '../support/client';
import { useWorld } from '../support/use-world';
import { book } from '../support/world';

const world = await useWorld();

test('each change to the profile keeps the rest', async () => {
  const diner = await world.signIn();
  await ok(diner.patch('/me', { cityId: world.city.id }));
  await ok(diner.patch('/me', { name: "  आशा D'Souza <b> " }));

  expect(await ok(diner.get('/me'))).toEqual({
    ...diner.user,
    cityId: world.city.id,
    name: "आशा D'Souza <b>",
  });
});

test('a diner cannot set their own role, number or balance', async () => {
  const diner = await world.signIn();
  const wishes = { role: 'admin', isAdmin: true, phone: world.newPhone(), promoBalance: 100 };
  expect(await ok(diner.patch('/me', wishes))).toEqual(diner.user);
});

test('a change with one bad field saves none of it', async () => {
  const diner = await world.signIn();
  expect(
    await badFields(diner.patch('/me', { name: 'Ravi', cityId: crypto.randomUUID() })),
  ).toEqual(['cityId']);
  expect(await badFields(diner.patch('/me', { name: ' ', cityId: world.city.id }))).toEqual([
    'name',
  ]);
  expect(await ok(diner.get('/me'))).toEqual(diner.user);
});

test('the usual party is two, and then the commonest that was not cancelled', async () => {
  const diner = await world.signIn();
  const restaurant = await world.addRestaurant();
  expect(diner.user.usualPartySize).toBe(2);

  for (const partySize of [1, 1, 1])
    await ok(cancel(diner, await ok(book(diner, restaurant, { partySize }))));
  await ok(book(diner, restaurant, { slot: '13:00', partySize: 4 }));
  await ok(book(diner, restaurant, { slot: '19:30', partySize: 4 }));
  await ok(book(diner, restaurant, { slot: '20:30', partySize: 6 }));
  expect((await ok(diner.get('/me'))).usualPartySize).toBe(4);
});
