import { MINUTE_MS } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { cancel, change, FRIDAY, mark, seatsLeft, statusOf } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { addOffer } from '../support/offers';
import { useWorld } from '../support/use-world';
import { book, ist, TOMORROW } from '../support/world';

const world = await useWorld();

/** A confirmed table for six of ten seats, with an offer that ends that day. */
async function confirmedTable() {
  const restaurant = await world.addRestaurant();
  const diner = await world.signIn();
  const offer = await addOffer(world, restaurant, { validTo: TOMORROW });
  const made = await ok(
    book(diner, restaurant, { partySize: 6, note: 'A cake', offerId: offer.id }),
  );
  await ok(mark(world.admin, made, 'confirmed'));
  const read = () => ok(diner.get(`/bookings/${made.id}`));
  const staff = await world.staffOf(restaurant);
  return { restaurant, diner, offer, staff, read, booking: await read() };
}

test('a move takes its seats along, and has to be confirmed again', async () => {
  const { restaurant, diner, staff, booking } = await confirmedTable();
  await world.passTime(60 * MINUTE_MS);
  expect(await ok(change(diner, booking, { slot: '19:30', partySize: 7 }))).toMatchObject({
    id: booking.id,
    status: 'pending',
    startsAt: ist(`${TOMORROW} 19:30`).toISOString(),
    note: 'A cake',
    offer: booking.offer,
  });
  expect(await seatsLeft(diner, restaurant)).toBe(10);
  expect(await seatsLeft(diner, restaurant, { slot: '19:30' })).toBe(3);
  expect(await staff.pushes()).toMatchObject([{ title: 'Changed booking to confirm' }]);

  await world.passTime(14 * MINUTE_MS);
  expect(await statusOf(diner, booking)).toBe('pending');
  await world.passTime(MINUTE_MS);
  expect(await statusOf(diner, booking)).toBe('confirmed');
});

test('its own seats count as free', async () => {
  const { restaurant, diner, booking } = await confirmedTable();
  await ok(change(diner, booking, { partySize: 10 }));
  expect(await seatsLeft(diner, restaurant)).toBe(0);
});

test('a new note leaves it confirmed, and sending it twice tells staff once', async () => {
  const { diner, staff, booking, read } = await confirmedTable();
  await ok(change(diner, booking, { ...booking, note: ' ' }));
  await ok(change(diner, booking, { note: null }));
  expect(await read()).toMatchObject({ status: 'confirmed', note: null });
  expect(await staff.pushes()).toMatchObject([{ title: 'A guest changed their note' }]);
});

test.each([
  [{ partySize: 11 }, '409 slot_full'],
  [{ slot: '20:30' }, '409 slot_full'],
  [{ slot: '13:00' }, '409 already_booked'],
  [{ slot: '18:00' }, '400 slot_unavailable'],
  [{ date: FRIDAY }, '400 offer_unavailable'],
])('%o gets %s, and the old table is kept', async (fields, refusal) => {
  const { restaurant, diner, staff, booking, read } = await confirmedTable();
  await ok(book(await world.signIn(), restaurant, { slot: '20:30', partySize: 5 }));
  await ok(book(diner, restaurant, { slot: '13:00' }));

  expect(await outcome(change(diner, booking, { ...fields, note: 'New' }))).toBe(refusal);
  expect(await read()).toEqual(booking);
  expect(await seatsLeft(diner, restaurant)).toBe(4);
  expect(await staff.pushes()).toHaveLength(2);
});

test('an offer stays as promised on its date, and can be let go for another date', async () => {
  const { diner, offer, booking } = await confirmedTable();
  await ok(world.admin.patch(`/admin/offers/${offer.id}`, { percent: 5 }));
  expect((await ok(change(diner, booking, { slot: '20:30' }))).offer.percent).toBe(20);
  const moved = await ok(change(diner, booking, { date: FRIDAY, offerId: null }));
  expect(moved).toMatchObject({ date: FRIDAY, offerId: null, offer: null });
});

test('in a slot that is no longer offered a party can shrink, but not grow', async () => {
  const { restaurant, diner, booking } = await confirmedTable();
  const schedule = { slots: ['13:00'], capacityPerSlot: 2 };
  await ok(world.admin.patch(`/admin/restaurants/${restaurant.id}`, schedule));
  expect(await outcome(change(diner, booking, { partySize: 5 }))).toBe('200');
  expect(await outcome(change(diner, booking, { partySize: 6 }))).toBe('400 slot_unavailable');
});

test("a booking that is cancelled or has started can't be changed", async () => {
  const [cancelled, started] = [await confirmedTable(), await confirmedTable()];
  const shrink = ({ diner, booking }) => outcome(change(diner, booking, { partySize: 2 }));
  await ok(cancel(cancelled.diner, cancelled.booking));
  expect(await shrink(cancelled)).toBe('409 wrong_status');
  await world.setClock(ist(`${TOMORROW} 20:00`));
  expect(await shrink(started)).toBe('409 wrong_status');
});
