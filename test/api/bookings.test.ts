import sql from 'sql-template-tag';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { allItems, badFields, idsOf } from '../support/answers';
import {
  cancel,
  FRIDAY,
  FRIDAY_NIGHTS,
  mark,
  SATURDAY,
  seatsLeft,
  statusOf,
} from '../support/bookings';
import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, ist, startWorld, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();
const restaurant = await world.addRestaurant({
  slots: ['11:30', '13:00', '20:00', '23:00'],
  capacityPerSlot: 500,
});
const listed = async (diner, query) =>
  idsOf(await allItems(diner, '/bookings', { limit: 1, ...query }));

afterEach(() => vi.unstubAllEnvs());

test('a new booking is pending, and keeps what was asked for', async () => {
  const diner = await world.signIn();
  const booking = await ok(
    book(diner, restaurant, { partySize: 4, note: " It's <Ma>'s birthday " }),
  );

  expect(booking).toMatchObject({
    userId: diner.user.id,
    restaurantId: restaurant.id,
    restaurant: { name: restaurant.name },
    date: TOMORROW,
    slot: '20:00',
    partySize: 4,
    note: "It's <Ma>'s birthday",
    status: 'pending',
  });
  expect(await ok(diner.get(`/bookings/${booking.id}`))).toEqual(booking);
});

test.each([
  ['a party of 1', { partySize: 1 }],
  ['a party of 20', { partySize: 20 }],
  ['later today', { date: TODAY, slot: '13:00' }],
  ['the 30th day ahead', { date: '2027-04-09' }],
  ['a note of 200 letters', { note: 'क'.repeat(200) }],
  ['a note of 200 emoji', { note: '🎂'.repeat(200) }],
])('%s is accepted', async (_, fields) => {
  expect(await ok(book(await world.signIn(), restaurant, fields))).toMatchObject(fields);
});

test.each([
  ['a party of 0', { partySize: 0 }, 'partySize'],
  ['a party of 21', { partySize: 21 }, 'partySize'],
  ['a party of 2.5', { partySize: 2.5 }, 'partySize'],
  ['a note of 201 letters', { note: 'a'.repeat(201) }, 'note'],
  ['the 31st day ahead', { date: '2027-04-10' }, 'date'],
  ['a date that does not exist', { date: '2027-02-29' }, 'date'],
  ['yesterday', { date: '2027-03-09' }, 'slot'],
  ['earlier today', { date: TODAY, slot: '11:30' }, 'slot'],
  ['the closing minute', { slot: '23:00' }, 'slot'],
  ['a time that is not a slot', { slot: '20:15' }, 'slot'],
])('%s is refused', async (_, fields, field) => {
  const diner = await world.signIn();
  expect(await badFields(book(diner, restaurant, fields))).toEqual([field]);
  expect(await listed(diner, {})).toEqual([]);
});

test('a diner holds one booking in a slot, however many they send together', async () => {
  const diner = await world.signIn();
  const outcomes = await Promise.all(
    [1, 2, 3].map((partySize) => outcome(book(diner, restaurant, { partySize }))),
  );

  expect(outcomes.sort()).toEqual(['201', '409 already_booked', '409 already_booked']);
  expect(await outcome(book(diner, restaurant, { slot: '13:00' }))).toBe('201');
  expect(await outcome(book(diner, await world.addRestaurant()))).toBe('201');
});

test('a cancelled or rejected booking can be made again', async () => {
  const diner = await world.signIn();
  await ok(cancel(diner, await ok(book(diner, restaurant))));
  await ok(mark(world.admin, await ok(book(diner, restaurant)), 'rejected'));
  expect(await outcome(book(diner, restaurant))).toBe('201');
});

test("at 23:00 on Friday, Friday's 00:30 can be booked, and cancelled until it starts", async () => {
  const late = await world.addRestaurant(FRIDAY_NIGHTS);
  const [prompt, slow] = [await world.signIn(), await world.signIn()];
  await world.setClock(ist(`${FRIDAY} 23:00`));
  const [first, second] = await Promise.all(
    [prompt, slow].map((diner) => ok(book(diner, late, { date: FRIDAY, slot: '00:30' }))),
  );
  expect(first).toMatchObject({ date: FRIDAY, startsAt: ist(`${SATURDAY} 00:30`).toISOString() });

  await world.setClock(ist(`${SATURDAY} 00:29`));
  expect(await outcome(cancel(prompt, first))).toBe('200');
  expect((await prompt.pushes()).at(-1).body).toContain('Sat, 13 Mar, 12:30 am');
  await world.setClock(ist(`${SATURDAY} 00:30`));
  expect(await outcome(cancel(slow, second))).toBe('409 wrong_status');
});

test.each(['America/New_York', 'Pacific/Kiritimati'])(
  'with the server and its database in %s, diner and staff see 12 March, 8:00 pm',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    vi.stubEnv('PGOPTIONS', `-c timezone=${zone}`);
    const abroad = await startWorld();
    onTestFinished(abroad.stop);
    expect(await abroad.db.one(sql`show timezone`)).toEqual({ TimeZone: zone });
    const place = await abroad.addRestaurant();
    const staff = await abroad.staffOf(place);
    const when = { date: FRIDAY, slot: '20:00', startsAt: '2027-03-12T14:30:00.000Z' };

    expect(await ok(book(await abroad.signIn(), place, { date: FRIDAY }))).toMatchObject(when);
    expect(
      await allItems(staff, '/partner/bookings', { restaurantId: place.id, date: FRIDAY }),
    ).toMatchObject([when]);
    expect((await staff.pushes())[0].body).toContain('12 Mar, 8:00 pm');
    expect(await seatsLeft(staff, place, when)).toBe(8);
  },
);

test('at 18:45 UTC on 10 March, today is 11 March', async () => {
  vi.stubEnv('TZ', 'UTC');
  const [diner, place] = [await world.signIn(), await world.addRestaurant()];
  await world.setClock('2027-03-10T18:45:00Z');
  const todays = await ok(book(diner, place, { date: '2027-03-11' }));

  expect(await outcome(book(diner, place, { date: '2027-03-10' }))).toBe('400 slot_unavailable');
  expect(await outcome(book(diner, place, { date: '2027-04-10' }))).toBe('201');
  expect(
    idsOf(await allItems(world.admin, '/partner/bookings', { restaurantId: place.id })),
  ).toEqual([todays.id]);
});

test('upcoming bookings come soonest first, and are past once cancelled or over', async () => {
  const diner = await world.signIn();
  const [today, tomorrow, friday] = await Promise.all(
    [TODAY, TOMORROW, FRIDAY].map((date) => ok(book(diner, restaurant, { date }))),
  );
  await ok(cancel(diner, tomorrow));
  await world.setClock(ist(`${TODAY} 21:59`));
  expect(await listed(diner, { when: 'upcoming' })).toEqual([today.id, friday.id]);

  await world.setClock(ist(`${TODAY} 22:00`));
  expect(await statusOf(diner, today)).toBe('confirmed');
  expect(await listed(diner, { when: 'upcoming' })).toEqual([friday.id]);
  expect(await listed(diner, { when: 'past' })).toEqual([tomorrow.id, today.id]);
  expect(await listed(diner, {})).toEqual([friday.id, tomorrow.id, today.id]);
});
