import { bookTable } from '@aaiye/backend/services/bookings/bookings';
import { joinWaitlist } from '@aaiye/backend/services/bookings/waitlist';
import { expect, test } from 'vitest';

import { allItems } from '../support/answers';
import { cancel, change, mark, seatsLeft } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { addOffer } from '../support/offers';
import { useWorld } from '../support/use-world';
import { leave, standingOf, wait } from '../support/waitlist';
import { book, ist, TOMORROW } from '../support/world';

const world = await useWorld({ limits: { comingBookings: { count: 2 } } });
const { admin } = world;
const standings = (diners) => Promise.all(diners.map(standingOf));

/** One party holds all ten seats, and parties of these sizes wait for them. */
async function fullSlot(...sizes) {
  const restaurant = await world.addRestaurant();
  const holder = await world.signIn();
  const booking = await ok(book(holder, restaurant, { partySize: 10 }));
  const [line, entries] = [[], []];
  for (const partySize of sizes) {
    line.push(await world.signIn());
    entries.push(await ok(wait(line.at(-1), restaurant, { partySize })));
  }
  return { restaurant, holder, booking, line, entries };
}

const DOUBLED = { capacityPerSlot: 20 };

test.each(
  Object.entries({
    'a cancellation': ({ holder, booking }) => cancel(holder, booking),
    'a rejection': ({ booking }) => mark(admin, booking, 'rejected'),
    'a move': ({ holder, booking }) => change(holder, booking, { slot: '20:30' }),
    'a smaller party': ({ holder, booking }) => change(holder, booking, { partySize: 1 }),
    'a deleted account': ({ holder }) => holder.post('/me/deletion'),
    "staff's edit": ({ restaurant: { id, hours, slots } }) =>
      admin.put(`/partner/restaurants/${id}/schedule`, { hours, slots, ...DOUBLED }),
    "an admin's edit": ({ restaurant }) =>
      admin.patch(`/admin/restaurants/${restaurant.id}`, DOUBLED),
    'a bulk edit': ({ restaurant }) =>
      admin.patch('/admin/schedules', { restaurants: { ids: [restaurant.id] }, ...DOUBLED }),
  }),
)('seats freed by %s go down the line, to each party that fits', async (_, free) => {
  const scene = await fullSlot(6, 5, 3, 2);
  expect(await standings(scene.line)).toEqual(['1', '2', '3', '4']);

  await ok(free(scene));
  expect(await standings(scene.line)).toEqual(['pending', '1', 'pending', '2']);
});

test('a party that is booked keeps its note and offer, is told, and can pass the seats on', async () => {
  const { restaurant, holder, booking } = await fullSlot();
  const [first, second] = [await world.signIn(), await world.signIn()];
  const wanted = { partySize: 8, note: 'A cake', offerId: (await addOffer(world, restaurant)).id };
  await ok(wait(first, restaurant, wanted));
  await ok(wait(second, restaurant, { partySize: 7 }));
  const staff = await world.staffOf(restaurant);
  await ok(cancel(holder, booking));

  const [table] = await allItems(first, '/bookings');
  expect(table).toMatchObject(wanted);
  expect(await first.pushes()).toMatchObject([
    { title: 'Seats freed up, so we booked your table', path: `/booking/${table.id}` },
  ]);
  expect((await staff.pushes()).at(-1).title).toBe('New booking to confirm');

  await ok(cancel(first, table));
  expect(await standingOf(second)).toBe('pending');
  expect(await seatsLeft(first, restaurant)).toBe(3);
});

test('joining where there is room books the table at once', async () => {
  const diner = await world.signIn();
  const { bookingId } = await ok(wait(diner, await world.addRestaurant()));
  expect(await allItems(diner, '/bookings')).toMatchObject([{ id: bookingId }]);
  expect(await standingOf(diner)).toBe('pending');
});

test('a diner waits once for a slot, never beside their own table, and a retry is harmless', async () => {
  const { restaurant, holder } = await fullSlot();
  const diner = await world.signIn();
  const keyed = () => ok(wait(diner, restaurant, {}, { 'idempotency-key': 'a' }));
  expect(await keyed()).toEqual(await keyed());
  expect(await outcome(wait(diner, restaurant))).toBe('409 already_waiting');
  expect(await outcome(wait(holder, restaurant))).toBe('409 already_booked');
  expect(await outcome(wait(diner, restaurant, { slot: '18:00' }))).toBe('400 slot_unavailable');
});

test('a wait ends when the diner leaves, deletes their account or books the slot', async () => {
  const { restaurant, holder, booking, line, entries } = await fullSlot(3, 3, 3, 3);
  await ok(leave(line[0], entries[0]));
  await ok(line[1].post('/me/deletion'));
  await ok(change(holder, booking, { partySize: 8 }));
  await ok(book(line[2], restaurant));
  expect(await standingOf(line[3])).toBe('1');

  await ok(cancel(holder, booking));
  expect(await standings([line[0], line[2], line[3]])).toEqual(['', 'pending', 'pending']);
  expect(await seatsLeft(holder, restaurant)).toBe(5);
  expect(await outcome(leave(line[3], entries[3]))).toBe('404 not_found');
});

test("a request that was let in just before its account's deletion takes no seats", async () => {
  const { id: restaurantId } = await world.addRestaurant();
  const diner = await world.signIn();
  await ok(diner.post('/me/deletion'));
  const request = { restaurantId, date: TOMORROW, slot: '20:00', partySize: 2 };
  for (const ask of [bookTable, joinWaitlist])
    await expect(ask(world.server.ctx, diner.user, request)).rejects.toMatchObject({ status: 404 });
});

test('it stops an hour before the slot, and those still waiting are told once', async () => {
  const { restaurant, holder, booking, line } = await fullSlot(2, 2);
  world.standIns.clock.set(ist(`${TOMORROW} 18:59`));
  await ok(change(holder, booking, { partySize: 8 }));
  world.standIns.clock.set(ist(`${TOMORROW} 19:00`));
  await ok(cancel(holder, booking));

  expect(await outcome(wait(holder, restaurant))).toBe('409 waitlist_closed');
  await world.passTime(1);
  expect(await line[1].pushes()).toMatchObject([{ title: 'No seats freed up. Try another time' }]);
  expect(await standings(line)).toEqual(['pending', '']);
});

test('nobody is booked into a slot until it is offered again', async () => {
  const { restaurant, holder, booking, line } = await fullSlot(2);
  const offer = (slots) => ok(admin.patch(`/admin/restaurants/${restaurant.id}`, { slots }));
  await offer(['13:00']);
  await ok(cancel(holder, booking));
  expect(await standings(line)).toEqual(['1']);
  await offer(['20:00']);
  expect(await standings(line)).toEqual(['pending']);
});

test('waits count towards the cap on coming bookings', async () => {
  const {
    restaurant,
    line: [diner],
  } = await fullSlot(2);
  await ok(book(diner, restaurant, { slot: '13:00' }));
  for (const ask of [book, wait])
    expect(await outcome(ask(diner, restaurant, { slot: '19:30' }))).toBe('409 too_many_bookings');
});
