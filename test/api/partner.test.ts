import { MINUTE_MS } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { allItems, idsOf } from '../support/answers';
import { cancel, FRIDAY, FRIDAY_NIGHTS, mark, SATURDAY } from '../support/bookings';
import { ok } from '../support/client';
import { close } from '../support/desk';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();

test('staff get their own restaurants by name, each with its schedule', async () => {
  const [zaika, amber] = await Promise.all(
    ['Zaika', 'Amber', 'Other'].map((name) => world.addRestaurant({ name })),
  );
  const listed = await allItems(await world.staffOf(zaika, amber), '/partner/restaurants');

  expect(idsOf(listed)).toEqual([amber.id, zaika.id]);
  expect(listed[0]).toMatchObject({ hours: amber.hours, slots: amber.slots, capacityPerSlot: 10 });
});

test("a date's bookings come by start and then by age, with their guests", async () => {
  const restaurant = await world.addRestaurant(FRIDAY_NIGHTS);
  const [staff, asha, ravi] = await Promise.all([
    world.staffOf(restaurant),
    world.signIn(),
    world.signIn(undefined, 'Ravi'),
  ]);
  const late = await ok(book(asha, restaurant, { date: FRIDAY, slot: '00:30' }));
  const first = await ok(book(ravi, restaurant, { date: FRIDAY, note: 'By the window' }));
  await world.passTime(MINUTE_MS);
  const second = await ok(book(asha, restaurant, { date: FRIDAY }));
  const list = (query) =>
    allItems(staff, '/partner/bookings', { restaurantId: restaurant.id, ...query });

  const listed = await list({ date: FRIDAY, limit: 1 });
  expect(idsOf(listed)).toEqual([first.id, second.id, late.id]);
  expect(listed[0]).toMatchObject({
    note: 'By the window',
    guest: { name: 'Ravi', phone: ravi.user.phone },
  });
  expect([await list({}), await list({ date: SATURDAY })]).toEqual([[], []]);
});

test('coming days are totalled without cancelled bookings', async () => {
  const restaurant = await world.addRestaurant();
  const [staff, diner] = [await world.staffOf(restaurant), await world.signIn()];
  await ok(book(diner, restaurant, { date: TODAY, slot: '13:00' }));
  await world.setClock(ist(`${TODAY} 16:00`));
  await ok(book(diner, restaurant, { slot: '19:30', partySize: 3 }));
  await ok(
    mark(staff, await ok(book(diner, restaurant, { slot: '20:30', partySize: 4 })), 'confirmed'),
  );
  await ok(cancel(diner, await ok(book(diner, restaurant))));
  await ok(close(staff, restaurant, { slot: '13:00' }));
  await ok(close(staff, restaurant, { date: '2027-03-12' }));

  expect(await allItems(staff, `/partner/restaurants/${restaurant.id}/days`)).toEqual([
    { date: TODAY, bookings: 1, covers: 2, pending: 0, active: 0, closed: false },
    { date: TOMORROW, bookings: 2, covers: 7, pending: 1, active: 2, closed: false },
    { date: '2027-03-12', bookings: 0, covers: 0, pending: 0, active: 0, closed: true },
  ]);
});
