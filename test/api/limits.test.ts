import { ROUTES } from '@aaiye/backend/api/v1/index';
import { LIMITS } from '@aaiye/backend/core/limits';
import { localSpender } from '@aaiye/backend/services/rate-limits';
import { DAY_MS, MINUTE_MS } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { cancel } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { collect, openBill } from '../support/payments';
import { useWorld } from '../support/use-world';
import { book } from '../support/world';

const FEW = { writesPerDiner: 6, writesPerStaff: 9, readsPerAccount: 4, guestCallsPerAddress: 25 };
const limits = Object.fromEntries(
  Object.entries(FEW).map(([name, count]) => [name, { ...LIMITS[name], count }]),
);
const world = await useWorld({ limits });
const second = await world.addServer();
const restaurant = await world.addRestaurant({ paysInApp: true });
const bill = { restaurantId: restaurant.id, billAmount: 500_00, usePromo: false };

const rename = (person) => person.patch('/me', { name: 'Asha' });

/** Makes thirty calls at once, and counts those that were not told to wait. */
async function served(call) {
  const outcomes = await Promise.all(Array.from({ length: 30 }, (_, turn) => outcome(call(turn))));
  expect(new Set(outcomes)).toEqual(new Set(['200', '429 too_many_requests']));
  return outcomes.filter((each) => each === '200').length;
}

test("an account's writes are counted across servers, by its role", async () => {
  const people = [await world.signIn(), await world.signIn(), await world.staffOf(restaurant)];
  await world.passTime(MINUTE_MS);
  const counts = people.map((person) =>
    served((turn) => rename(turn % 2 ? person : person.via(second))),
  );
  expect(await Promise.all(counts)).toEqual([6, 6, 9]);
});

test.each([
  ['the minute is over', MINUTE_MS],
  ['the clock is put back', -DAY_MS],
])('a refusal says how long to wait, and ends when %s', async (_, step) => {
  const diner = await world.signIn();
  for (const call of [() => rename(diner), () => diner.get('/me')]) {
    await served(call);
    const { body, headers } = await call();
    expect(body.error.message).toMatch(/^Too many \w+\. Try again in a minute$/);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    await world.passTime(step);
    expect(await outcome(call())).toBe('200');
  }
});

test('quotes count as reads, and leave writes and other accounts alone', async () => {
  const [diner, other] = [await world.signIn(), await world.signIn()];
  expect(await served(() => diner.post('/payments/quote', bill))).toBe(4);
  expect(await outcome(diner.get('/me'))).toBe('429 too_many_requests');
  expect(await outcome(rename(diner))).toBe('200');
  expect(await outcome(other.get('/me'))).toBe('200');
});

test('past every limit, a diner can still end a payment, cancel and sign out', async () => {
  const diner = await world.signIn();
  const booking = await ok(book(diner, restaurant));
  const payment = await ok(openBill(diner, restaurant));
  await served(() => rename(diner));
  await served(() => diner.get('/me'));

  expect((await collect(world, diner, payment)).status).toBe('paid');
  expect(await outcome(cancel(diner, booking))).toBe('200');
  expect(await outcome(diner.post('/auth/sign-out'))).toBe('200');
});

test("guests share their address's count, which doesn't touch an account's", async () => {
  const diner = await world.signIn();
  await world.passTime(5 * MINUTE_MS);
  expect(await served(() => world.guest.get('/cities'))).toBe(25);
  expect(await outcome(diner.get('/bookings'))).toBe('200');
});

test('every preview is a read', () => {
  const previews = ROUTES.map(({ endpoint }) => endpoint).filter(({ path }) =>
    path.endsWith('/preview'),
  );
  expect(previews.filter(({ method, readOnly }) => method !== 'get' && !readOnly)).toEqual([]);
});

test('a crowd of addresses pushes a quiet caller out of memory, but not a busy one', () => {
  const spend = localSpender({ limits, clock: { now: () => new Date(0) } });
  const call = (who) => () => spend('guestCallsPerAddress', who);
  for (let turn = 0; turn < 50; turn++) call(turn % 2 ? 'quiet' : 'busy')();
  for (let stranger = 0; stranger <= 60_000; stranger++) {
    call(stranger)();
    if (stranger % 10_000 === 0) expect(call('busy')).toThrow('Too many');
  }
  expect(call('quiet')).not.toThrow();
});
