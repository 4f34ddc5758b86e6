import { DAY_MS, HOUR_MS } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { allItems } from '../support/answers';
import { seatsLeft } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { addEvent, order, seatsOf } from '../support/events';
import { purchase } from '../support/memberships';
import { atGateway, openBill } from '../support/payments';
import { pastDiner, writeReview } from '../support/reviews';
import { useWorld } from '../support/use-world';
import { book, ist } from '../support/world';

const world = await useWorld();
const leave = (person) => person.post('/me/deletion');

test('every sign-in ends at once, and staff hear that the table is free', async () => {
  const restaurant = await world.addRestaurant();
  const staff = await world.staffOf(restaurant);
  const diner = await world.signIn();
  const tablet = await world.signIn(diner.user.phone);
  await ok(book(diner, restaurant));

  const answers = await Promise.all([diner, tablet].map((device) => outcome(leave(device))));
  expect(answers.sort().join()).toMatch(/^200,(200|401)/);
  for (const device of [diner, tablet]) expect((await device.get('/me')).status).toBe(401);
  expect(await seatsLeft(staff, restaurant)).toBe(10);
  expect((await staff.pushes()).map(({ title }) => title)).toEqual([
    'New booking to confirm',
    'A booking was cancelled',
  ]);
});

test('the last admin is refused and loses nothing, and a deleted account is no successor', async () => {
  const { admin } = world;
  const restaurant = await world.addRestaurant();
  const event = await addEvent(world);
  await ok(book(admin, restaurant));
  await ok(order(admin, event));
  const gone = await world.signIn();
  await ok(leave(gone));
  expect(await outcome(admin.patch(`/admin/team/${gone.user.id}`, { admin: true }))).toBe(
    '404 not_found',
  );

  expect(await ok(admin.get('/me/deletion'))).toMatchObject({ isLastAdmin: true });
  expect(await outcome(leave(admin))).toBe('409 last_admin');
  expect(await seatsLeft(admin, restaurant)).toBe(8);
  expect(await seatsOf(world, event)).toMatchObject({ held: 1 });
});

test('money in flight settles a bill, and goes back for tickets', async () => {
  const diner = await world.signIn();
  const event = await addEvent(world);
  const bill = await ok(openBill(diner, await world.addRestaurant({ paysInApp: true })));
  const tickets = await ok(order(diner, event));
  await ok(leave(diner));
  await atGateway(world, bill);
  await atGateway(world, tickets);
  await world.passTime(HOUR_MS);

  const stateOf = ({ id }) => ok(world.admin.get(`/admin/payments/${id}`));
  expect(await stateOf(bill)).toMatchObject({ status: 'paid', payerName: 'Former user' });
  expect(await stateOf(tickets)).toMatchObject({ status: 'refunded', awaitsGateway: false });
  expect(await seatsOf(world, event)).toMatchObject({ sold: 0, held: 0 });
});

test('the number starts a new account, which can restore a membership and outlives the job', async () => {
  const old = await world.signIn();
  const proof = await purchase(world);
  await ok(old.post('/membership', proof));
  await ok(book(old, await world.addRestaurant()));
  await ok(leave(old));

  const fresh = await world.signIn(old.user.phone);
  expect(fresh.user.id).not.toBe(old.user.id);
  expect(await allItems(fresh, '/bookings')).toEqual([]);
  await ok(fresh.post('/membership', proof));
  await world.passTime(7 * DAY_MS);
  expect(await ok(fresh.get('/me'))).toEqual(fresh.user);
  expect(await ok(fresh.get('/membership'))).toMatchObject({ status: 'active' });
});

test("a chosen name can't cut words out of other people's reviews", async () => {
  const restaurant = await world.addRestaurant();
  const text = 'Bad service, cold food';
  await ok(writeReview(await pastDiner(world, restaurant), restaurant, { text }));
  await ok(leave(await world.signIn(undefined, 'Bad Service')));
  await world.passTime(7 * DAY_MS);
  expect(await allItems(world.guest, `/restaurants/${restaurant.id}/reviews`)).toMatchObject([
    { text },
  ]);
});

test('a request is listed with its dates until it has been carried out', async () => {
  const diner = await world.signIn();
  await ok(leave(diner));
  const listed = async () =>
    (await allItems(world.admin, '/admin/deletions', { limit: 1 })).filter(
      ({ id }) => id === diner.user.id,
    );
  await world.passTime(6 * DAY_MS);
  const [{ erasesAt, dueAt }] = await listed();
  expect([erasesAt, dueAt].map((instant) => instant.slice(0, 10))).toEqual([
    '2027-03-17',
    '2027-04-09',
  ]);
  await world.setClock(ist('2027-03-17 12:05'));
  expect(await listed()).toEqual([]);
});
