import { addDays } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { allItems } from '../support/answers';
import { FRIDAY_NIGHTS, SATURDAY, seatsLeft, slotsOn } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();

async function nextFree({ id }, partySize) {
  const slots = await allItems(world.guest, `/restaurants/${id}/next-slots`, { partySize });
  return slots.map(({ date, slot }) => `${date.slice(5)} ${slot}`);
}

test('a date lists the slots to come within its hours, full ones included', async () => {
  const restaurant = await world.addRestaurant({
    slots: ['23:00', '20:00', '13:00', '11:30', '09:00'],
  });
  await ok(book(await world.signIn(), restaurant, { date: TODAY, partySize: 10 }));

  expect(await slotsOn(world.guest, restaurant, TODAY)).toEqual([
    { date: TODAY, slot: '13:00', startsAt: '2027-03-10T07:30:00.000Z', seatsLeft: 10 },
    { date: TODAY, slot: '20:00', startsAt: '2027-03-10T14:30:00.000Z', seatsLeft: 0 },
  ]);
  expect(await seatsLeft(world.guest, restaurant, { date: TOMORROW })).toBe(10);
});

test.each([
  [-1, 0],
  [30, 4],
  [31, 0],
])('%i days ahead has %i slots', async (days, count) => {
  expect(
    await slotsOn(world.guest, await world.addRestaurant(), addDays(TODAY, days)),
  ).toHaveLength(count);
});

test('the next free slots pass over those too full for the party, into later days', async () => {
  const restaurant = await world.addRestaurant({ slots: ['13:00', '20:00'] });
  await ok(book(await world.signIn(), restaurant, { partySize: 8 }));

  expect(await nextFree(restaurant, 2)).toContain('03-11 20:00');
  expect(await nextFree(restaurant, 3)).toEqual([
    '03-10 13:00',
    '03-10 20:00',
    '03-11 13:00',
    '03-12 13:00',
    '03-12 20:00',
    '03-13 13:00',
  ]);
  expect(await nextFree(restaurant, 11)).toEqual([]);
});

test("just after midnight, the next free slot may be yesterday's", async () => {
  const restaurant = await world.addRestaurant(FRIDAY_NIGHTS);
  await world.setClock(ist(`${SATURDAY} 00:10`));
  expect((await nextFree(restaurant, 2)).slice(0, 2)).toEqual(['03-12 00:30', '03-19 20:00']);
});

test("seats taken in the 30th day's slot past midnight are counted", async () => {
  const restaurant = await world.addRestaurant({ ...FRIDAY_NIGHTS, slots: ['00:30'] });
  const last = { date: '2027-04-09', slot: '00:30' };
  await ok(book(await world.signIn(), restaurant, { ...last, partySize: 9 }));

  expect(await seatsLeft(world.guest, restaurant, last)).toBe(1);
  expect((await nextFree(restaurant, 1)).at(-1)).toBe('04-09 00:30');
  expect((await nextFree(restaurant, 2)).at(-1)).toBe('04-02 00:30');
});

test.each(['hours', 'slots'])(
  'a restaurant with no %s is shown, and takes no bookings',
  async (field) => {
    const restaurant = await world.addRestaurant({ [field]: [] });
    expect((await ok(world.guest.get(`/restaurants/${restaurant.id}`))).takesBookings).toBe(false);
    expect(await nextFree(restaurant, 1)).toEqual([]);
    expect(await outcome(book(await world.signIn(), restaurant))).toBe('400 slot_unavailable');
  },
);
