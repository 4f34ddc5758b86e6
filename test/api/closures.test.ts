import { MINUTE_MS } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { allItems, idsOf } from '../support/answers';
import {
  cancel,
  FRIDAY,
  FRIDAY_NIGHTS,
  mark,
  SATURDAY,
  seatsLeft,
  slotsOn,
  statusOf,
} from '../support/bookings';
import { ok, outcome } from '../support/client';
import { close, coversOn, previewClosure, ring } from '../support/desk';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();

async function openDesk(fields?) {
  const restaurant = await world.addRestaurant(fields);
  return { restaurant, staff: await world.staffOf(restaurant), diner: await world.signIn() };
}
const wait = (diner, { id }) =>
  diner.post('/waitlist', { restaurantId: id, date: TOMORROW, slot: '20:00', partySize: 2 });
const titlesFor = async (person) => (await person.pushes()).map(({ title }) => title);

test('closing a date cancels its bookings and ends its waits, and even a muted diner is told why', async () => {
  const { restaurant, staff, diner } = await openDesk();
  const waiter = await world.signIn();
  await ok(diner.patch('/me/notifications', { bookings: false }));
  const booking = await ok(book(diner, restaurant, { slot: '19:30' }));
  const byPhone = await ok(ring(staff, restaurant, { partySize: 10 }));
  const otherDay = await ok(book(diner, restaurant, { date: FRIDAY }));
  await ok(wait(waiter, restaurant));

  const seen = await previewClosure(staff, restaurant);
  expect([idsOf(seen.bookings), seen.waiting]).toEqual([[booking.id, byPhone.id], 1]);
  await ok(close(staff, restaurant, {}, seen));

  const ended = { status: 'cancelled', closureReason: 'privateEvent' };
  const query = { restaurantId: restaurant.id, date: TOMORROW };
  expect(await allItems(staff, '/partner/bookings', query)).toMatchObject([ended, ended]);
  expect(await statusOf(diner, otherDay)).toBe('pending');
  expect(await allItems(waiter, '/waitlist')).toEqual([]);
  expect(await titlesFor(diner)).toEqual(['The restaurant had to cancel, for a private event']);
  expect(await titlesFor(waiter)).toEqual(['The restaurant closed the time you were waiting for']);
  expect((await titlesFor(staff)).join()).not.toMatch(/cancel/);
});

test('a closed date takes nobody until it is reopened, and a blocked slot outlasts that', async () => {
  const { restaurant, staff, diner } = await openDesk();
  await ok(book(diner, restaurant));
  await ok(close(staff, restaurant, { slot: '13:00' }));
  const closure = await ok(close(staff, restaurant));

  expect(await slotsOn(diner, restaurant, TOMORROW)).toEqual([]);
  const { closures } = await ok(diner.get(`/restaurants/${restaurant.id}`));
  expect(closures).toContainEqual({ date: TOMORROW, slot: null });
  for (const attempt of [book(diner, restaurant), ring(staff, restaurant), wait(diner, restaurant)])
    expect(await outcome(attempt)).toBe('400 slot_unavailable');
  expect(await outcome(close(staff, restaurant))).toBe('409 already_closed');

  await ok(staff.delete(`/partner/closures/${closure.id}`));
  const open = await slotsOn(diner, restaurant, TOMORROW);
  expect(open.map(({ slot }) => slot)).toEqual(['19:30', '20:00', '20:30']);
  expect(await seatsLeft(diner, restaurant)).toBe(10);
  await ok(book(diner, restaurant));
});

test('nothing closes if a party came or went since the preview, but one may confirm itself', async () => {
  const { restaurant, staff, diner } = await openDesk();
  const closeAfter = async (change) => {
    const seen = await previewClosure(staff, restaurant);
    await change();
    return outcome(close(staff, restaurant, {}, seen));
  };
  const first = await ok(book(diner, restaurant, { slot: '13:00' }));
  expect(await closeAfter(() => ok(book(diner, restaurant)))).toBe('409 bookings_changed');
  expect(await closeAfter(() => ok(cancel(diner, first)))).toBe('409 bookings_changed');
  expect(await seatsLeft(diner, restaurant)).toBe(8);
  expect(await closeAfter(() => world.passTime(15 * MINUTE_MS))).toBe('201');
});

test('closing today spares a party whose time has come, and "Open now" leaves the place out', async () => {
  const cityId = (await world.addCity()).id;
  const { restaurant, staff, diner } = await openDesk({ cityId });
  const lunch = await ok(book(diner, restaurant, { date: TODAY, slot: '13:00' }));
  const dinner = await ok(book(diner, restaurant, { date: TODAY }));
  await world.setClock(ist(`${TODAY} 13:05`));
  const openNow = () => allItems(diner, '/restaurants', { cityId, openNow: true });
  expect(await openNow()).toHaveLength(1);

  await ok(close(staff, restaurant, { date: TODAY }));
  expect(await statusOf(diner, dinner)).toBe('cancelled');
  await ok(mark(staff, lunch, 'seated'));
  expect(await openNow()).toEqual([]);
});

test("Friday's slot after midnight closes with Friday, and not with Saturday", async () => {
  const { restaurant, staff, diner } = await openDesk(FRIDAY_NIGHTS);
  const booking = await ok(book(diner, restaurant, { date: FRIDAY, slot: '00:30' }));
  await ok(close(staff, restaurant, { date: SATURDAY }));
  expect(await statusOf(diner, booking)).toBe('pending');
  await ok(close(staff, restaurant, { date: FRIDAY }));
  expect(await statusOf(diner, booking)).toBe('cancelled');
});

test('no booking or wait that races a closure survives it', async () => {
  const diners = await Promise.all(Array.from({ length: 6 }, () => world.signIn()));
  for (let round = 0; round < 6; round++) {
    const { restaurant, staff } = await openDesk({ capacityPerSlot: 6 });
    const seen = await previewClosure(staff, restaurant);
    const racers = diners.map((diner, index) => () => (index % 3 ? book : wait)(diner, restaurant));
    racers.splice(round, 0, () => close(staff, restaurant, {}, seen));
    const outcomes = await Promise.all(racers.map((race) => outcome(race())));
    expect(outcomes.filter((each) => each.startsWith('5'))).toEqual([]);
    if (outcomes[round] === '409 bookings_changed') await ok(close(staff, restaurant));

    const { closure, slots } = await coversOn(staff, restaurant);
    expect(closure).toMatchObject({ date: TOMORROW });
    expect(slots.filter(({ covers, waiting }) => covers + waiting > 0)).toEqual([]);
  }
});
