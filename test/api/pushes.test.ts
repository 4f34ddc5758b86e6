import { HOUR_MS, MINUTE_MS } from '@aaiye/rules/time';
import sql from 'sql-template-tag';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { cancel, mark } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, ist, startWorld, TODAY, TOMORROW } from '../support/world';

const world = await useWorld({ logLevel: 'silent' });
const CONFIRMED = 'Your table is confirmed';
const CANCELLED = 'Your booking is cancelled';
const titles = async (person) => (await person.pushes()).map(({ title }) => title);
const sender = (where = world) => vi.spyOn(where.standIns.gateways.push, 'send');
const outage = (where = world) => sender(where).mockRejectedValue(new Error('The relay is down'));

async function pendingBooking(where = world) {
  const diner = await where.signIn();
  return { diner, booking: await ok(book(diner, await where.addRestaurant({ name: 'Gulmohar' }))) };
}

afterEach(() => vi.restoreAllMocks());

test('a push says where and when, opens the booking, and reaches every device', async () => {
  const { diner, booking } = await pendingBooking();
  const tablet = await world.signIn(diner.user.phone);
  await ok(mark(world.admin, booking, 'rejected'));

  const push = {
    title: "The restaurant couldn't take your booking",
    body: 'Gulmohar · Thu, 11 Mar, 8:00 pm · Table\u00A0for\u00A02',
    path: `/booking/${booking.id}`,
  };
  expect([await diner.pushes(), await tablet.pushes()]).toEqual([[push], [push]]);
});

test('the diner hears of every change, by staff or by the clock', async () => {
  const { diner, booking } = await pendingBooking();
  await world.setClock(booking.startsAt);
  await ok(mark(world.admin, booking, 'noShow'));
  await ok(mark(world.admin, booking, 'seated'));
  await world.passTime(7 * HOUR_MS);

  expect(await titles(diner)).toEqual(
    ['confirmed', 'no-show', 'seated', 'completed'].map((word) => expect.stringContaining(word)),
  );
});

test("staff hear of their own restaurant's new and cancelled bookings, and of no refusal", async () => {
  const restaurant = await world.addRestaurant({ capacityPerSlot: 10 });
  const [staff, diner] = [await world.staffOf(restaurant), await world.signIn()];
  const neighbour = await world.staffOf(await world.addRestaurant());
  expect(await outcome(book(diner, restaurant, { partySize: 11 }))).toBe('409 slot_full');
  const booking = await ok(book(diner, restaurant));
  await ok(mark(staff, booking, 'confirmed'));
  await ok(cancel(diner, booking));

  const path = `/partner?restaurantId=${restaurant.id}&date=${TOMORROW}`;
  expect(await staff.pushes()).toMatchObject([
    { title: 'New booking to confirm', path },
    { title: 'A booking was cancelled', path },
  ]);
  expect(await titles(diner)).toEqual([CONFIRMED, CANCELLED]);
  expect(await titles(neighbour)).toEqual([]);
});

test("staff are told whose booking it is, but never a deleted account's name", async () => {
  const restaurant = await world.addRestaurant();
  const staff = await world.staffOf(restaurant);
  const names = async () => (await staff.pushes()).map(({ body }) => body.split(' · ')[0]);
  const leaver = await world.signIn(undefined, 'Noor Ali');
  await ok(book(await world.signIn(), restaurant));
  await ok(book(leaver, restaurant));
  expect(await names()).toEqual(['Asha Rao', 'Noor Ali']);

  await ok(leaver.post('/me/deletion'));
  expect((await names()).at(-1)).toBe('Former user');
});

test.each([
  ['is down', outage],
  ['asks for a retry', () => sender().mockImplementation(async (all) => all.map(() => 'retry'))],
])('a push is kept while the sender %s, and then sent once', async (_, fail) => {
  const { diner, booking } = await pendingBooking();
  const failing = fail();
  await ok(mark(world.admin, booking, 'confirmed'));
  await world.passTime(HOUR_MS);
  expect(failing).toHaveBeenCalled();
  expect(await titles(diner)).toEqual([]);

  failing.mockRestore();
  await world.passTime(2 * MINUTE_MS);
  expect(await titles(diner)).toEqual([CONFIRMED]);
  await world.passTime(HOUR_MS);
  expect(await titles(diner)).toEqual([CONFIRMED]);
});

test('a delayed "confirmed" never arrives after the "cancelled" that followed it', async () => {
  const { diner, booking } = await pendingBooking();
  const bystander = await pendingBooking();
  const failing = outage();
  await ok(mark(world.admin, booking, 'confirmed'));
  await world.server.jobs.catchUp();
  failing.mockRestore();

  await ok(cancel(diner, booking));
  await ok(cancel(bystander.diner, bystander.booking));
  expect(await titles(bystander.diner)).toEqual([CANCELLED]);
  await world.passTime(MINUTE_MS);
  expect(await titles(diner)).toEqual([CONFIRMED, CANCELLED]);
});

test('a push still queued when the server stops is sent by the next one', async () => {
  const doomed = await startWorld({ logLevel: 'silent' });
  const { diner, booking } = await pendingBooking(doomed);
  const failing = outage(doomed);
  await ok(mark(doomed.admin, booking, 'confirmed'));
  expect(await titles(diner)).toEqual([]);
  await doomed.stop();

  failing.mockRestore();
  doomed.standIns.clock.set(ist(`${TODAY} 12:05`));
  const next = await doomed.addServer();
  onTestFinished(next.stop);
  expect(await titles(diner)).toEqual([CONFIRMED]);
});

test('a token that the relay no longer knows is dropped', async () => {
  const { diner, booking } = await pendingBooking();
  const send = sender().mockResolvedValueOnce(['unregistered']);
  await ok(mark(world.admin, booking, 'confirmed'));
  await world.server.jobs.catchUp();
  await ok(cancel(diner, booking));
  await world.passTime(5 * MINUTE_MS);

  expect(send).toHaveBeenCalledOnce();
  expect(await titles(diner)).toEqual([]);
});

test('nothing reaches a device after sign-out, not even what was queued before', async () => {
  const { diner, booking } = await pendingBooking();
  const failing = outage();
  await ok(mark(world.admin, booking, 'confirmed'));
  await ok(diner.post('/auth/sign-out'));
  await world.server.jobs.catchUp();
  failing.mockRestore();
  await world.setClock(booking.startsAt);
  await ok(mark(world.admin, booking, 'seated'));

  expect(await titles(diner)).toEqual([]);
  expect(await world.db.rows(sql`select id from message_queue`)).toEqual([]);
});

test("a phone that changes hands gets none of its last owner's pushes", async () => {
  const { diner, booking } = await pendingBooking();
  const device = { token: 'second-hand' };
  await ok(diner.put('/me/push-token', device));
  await ok((await world.signIn()).put('/me/push-token', device));
  await ok(mark(world.admin, booking, 'confirmed'));
  await world.server.jobs.catchUp();

  expect(world.standIns.inbox.list(device.token)).toEqual([]);
});
