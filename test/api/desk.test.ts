import { DAY_MS, MINUTE_MS } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { allItems } from '../support/answers';
import { mark, seatsLeft } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { close, coversOn, ring, walkIn } from '../support/desk';
import { dumpOf } from '../support/privacy';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();

async function openDesk() {
  const restaurant = await world.addRestaurant();
  const staff = await world.staffOf(restaurant);
  const listed = () =>
    allItems(staff, '/partner/bookings', { restaurantId: restaurant.id, date: TOMORROW });
  return { restaurant, staff, listed, diner: await world.signIn() };
}
const takeBack = (staff, { id }) => staff.post(`/partner/bookings/${id}/cancel`);

test('a phone booking is confirmed at once and takes seats, which go to the waitlist when it is cancelled', async () => {
  const { restaurant, staff, diner } = await openDesk();
  const call = () =>
    ok(
      ring(
        staff,
        restaurant,
        { partySize: 9, guestPhone: '098200-11223' },
        { 'idempotency-key': 'a' },
      ),
    );
  const booking = await call();
  expect(booking).toMatchObject({
    status: 'confirmed',
    source: 'phone',
    guest: { name: 'Mr Rege', phone: '+919820011223' },
  });
  expect(await call()).toEqual(booking);
  for (const host of [staff, world.admin])
    expect(await outcome(ring(host, restaurant))).toBe('409 slot_full');

  await ok(
    diner.post('/waitlist', {
      restaurantId: restaurant.id,
      date: TOMORROW,
      slot: '20:00',
      partySize: 4,
    }),
  );
  expect((await coversOn(staff, restaurant)).slots[2]).toMatchObject({ covers: 9, waiting: 1 });
  await ok(takeBack(staff, booking));
  expect(await seatsLeft(diner, restaurant)).toBe(6);
  const [own] = await allItems(diner, '/bookings');
  for (const each of [booking, own])
    expect(await outcome(takeBack(staff, each))).toBe('409 wrong_status');
});

test('a phone booking neither reveals an account nor makes one', async () => {
  const { restaurant, staff, diner } = await openDesk();
  const visit = await ok(book(diner, restaurant, { date: TODAY, slot: '13:00' }));
  await world.setClock(ist(`${TODAY} 13:00`));
  await ok(mark(staff, visit, 'seated'));

  const stranger = world.newPhone();
  for (const phone of [diner.user.phone, stranger]) {
    const { userId, guest } = await ok(ring(staff, restaurant, { guestPhone: phone }));
    expect([userId, guest]).toEqual([null, { name: 'Mr Rege', phone, visits: 0, noShows: 0 }]);
  }
  expect(await allItems(diner, '/bookings')).toHaveLength(1);
  const rows = (await dumpOf(world)).filter((row) => row.includes(stranger));
  expect(rows).toEqual([expect.stringMatching(/^bookings /)]);
});

test("a guest's past is this restaurant's alone, and a no-show later seated is clean", async () => {
  const { restaurant, staff, diner, listed } = await openDesk();
  const today = (place, slot) => ok(book(diner, place, { date: TODAY, slot }));
  const [lunch, dinner] = [await today(restaurant, '13:00'), await today(restaurant, '20:00')];
  const elsewhere = await today(await world.addRestaurant(), '19:30');
  const guestPhone = world.newPhone();
  const rung = await ok(ring(staff, restaurant, { date: TODAY, guestPhone }));
  await ok(book(diner, restaurant, { slot: '13:00' }));
  await ok(ring(staff, restaurant, { guestPhone }));
  await world.setClock(ist(`${TODAY} 20:30`));
  await ok(mark(staff, lunch, 'seated'));
  for (const missed of [dinner, elsewhere, rung]) await ok(mark(world.admin, missed, 'noShow'));

  const pasts = async () =>
    (await listed()).map(({ guest }) => `${guest.visits}, ${guest.noShows}`);
  expect(await pasts()).toEqual(['1, 1', '0, 1']);
  await ok(mark(staff, dinner, 'seated'));
  expect(await pasts()).toEqual(['2, 0', '0, 1']);
});

test('a walk-in is seated in the running slot even when it is full, and shows among the covers', async () => {
  const { restaurant, staff, diner } = await openDesk();
  await ok(book(diner, restaurant, { date: TODAY, partySize: 10 }));
  await ok(close(staff, restaurant, { date: TODAY, slot: '20:30' }));
  await world.setClock(ist(`${TODAY} 17:40`));
  await ok(walkIn(staff, restaurant));
  await world.setClock(ist(`${TODAY} 20:29`));
  expect(await ok(walkIn(staff, restaurant, { partySize: 3 }))).toMatchObject({
    slot: '20:00',
    status: 'seated',
  });
  await ok(takeBack(staff, await ok(walkIn(staff, restaurant))));

  expect(await coversOn(staff, restaurant, TODAY)).toMatchObject({
    capacityPerSlot: 10,
    closure: null,
    slots: [
      { slot: '13:00', covers: 0 },
      { slot: '17:30', covers: 2 },
      { slot: '19:30', covers: 0 },
      { slot: '20:00', covers: 13, block: null },
      { slot: '20:30', block: { reason: 'privateEvent' } },
    ],
  });
});

test("a deletion erases the number's phone bookings, and the rest are forgotten after 90 days", async () => {
  const { restaurant, staff, diner, listed } = await openDesk();
  const { phone } = diner.user;
  await ok(ring(staff, restaurant, { slot: '13:00', guestPhone: phone, note: 'No nuts' }));
  await ok(ring(staff, restaurant, { slot: '19:30', guestName: 'Mrs Sathe', note: 'A cake' }));
  await ok(diner.post('/me/deletion'));
  await world.passTime(MINUTE_MS);
  await ok(ring(staff, restaurant, { guestName: 'Rang later', guestPhone: phone }));
  const held = async () =>
    (await listed()).map(({ guest, note }) => [guest.name, guest.phone, note].filter(Boolean));

  const afterDeletion = [[], ['Mrs Sathe', 'A cake'], ['Rang later', phone]];
  expect(await held()).toEqual(afterDeletion);
  await world.passTime(90 * DAY_MS);
  expect(await held()).toEqual(afterDeletion);
  await world.passTime(2 * DAY_MS);
  expect(await held()).toEqual([[], [], []]);
});
