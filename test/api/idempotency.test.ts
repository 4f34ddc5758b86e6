import { HOUR_MS } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { allItems } from '../support/answers';
import { cancel, seatsLeft } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();
const KEY = { 'idempotency-key': 'one-tap' };
const newcomers = () => Promise.all([world.signIn(), world.addRestaurant()]);

test('a repeat gets the first answer, even once the booking is cancelled or its time is past', async () => {
  const [diner, restaurant] = await newcomers();
  const send = () => book(diner, restaurant, { date: TODAY }, KEY);
  const first = { status: 201, body: await ok(send()) };

  expect(await send()).toMatchObject(first);
  await ok(cancel(diner, first.body));
  expect(await send()).toMatchObject(first);
  await world.passTime(23 * HOUR_MS);
  expect(await send()).toMatchObject(first);
  expect(await allItems(diner, '/bookings')).toMatchObject([{ status: 'cancelled' }]);
});

test('repeats sent together make one booking and one push', async () => {
  const [diner, restaurant] = await newcomers();
  const staff = await world.staffOf(restaurant);
  const answers = await Promise.all(
    Array.from({ length: 25 }, () => ok(book(diner, restaurant, { partySize: 6 }, KEY))),
  );

  expect(answers).toEqual(Array(25).fill(answers[0]));
  expect(await seatsLeft(diner, restaurant)).toBe(4);
  expect(await staff.pushes()).toHaveLength(1);
});

test('the order of the fields makes no difference', async () => {
  const [diner, restaurant] = await newcomers();
  const first = await ok(book(diner, restaurant, {}, KEY));
  const reversed = { partySize: 2, slot: '20:00', date: TOMORROW, restaurantId: restaurant.id };
  expect(await ok(diner.post('/bookings', reversed, KEY))).toEqual(first);
});

test('the same key with another body is refused, together or later', async () => {
  const [diner, restaurant] = await newcomers();
  const send = (slot) => outcome(book(diner, restaurant, { slot }, KEY));

  expect((await Promise.all(['19:30', '20:00'].map(send))).sort()).toEqual([
    '201',
    '409 idempotency_key_reused',
  ]);
  expect(await send('20:30')).toBe('409 idempotency_key_reused');
  expect(await allItems(diner, '/bookings')).toHaveLength(1);
});

test("one diner's key is nothing to another, and a refusal doesn't use a key up", async () => {
  const [diner, restaurant] = await newcomers();
  const other = await world.signIn();
  const everySeat = await ok(book(other, restaurant, { partySize: 10 }, KEY));

  expect(await outcome(book(diner, restaurant, { partySize: 10 }, KEY))).toBe('409 slot_full');
  await ok(cancel(other, everySeat));
  expect((await ok(book(diner, restaurant, {}, KEY))).userId).toBe(diner.user.id);
});

test('a key is forgotten after a day', async () => {
  const [diner, restaurant] = await newcomers();
  await ok(book(diner, restaurant, {}, KEY));
  await world.passTime(25 * HOUR_MS);
  expect(await outcome(book(diner, restaurant, { slot: '20:30' }, KEY))).toBe('201');
});
