import { expect, test } from 'vitest';

import { cancel, mark } from '../support/bookings';
import { ok } from '../support/client';
import { addEmail } from '../support/email';
import { payBill, refund } from '../support/payments';
import { reply, writeReview } from '../support/reviews';
import { useWorld } from '../support/use-world';
import { book } from '../support/world';

const world = await useWorld();
const choose = (person, patch) => ok(person.patch('/me/notifications', patch));
const settingsOf = (person) => ok(person.get('/me/notifications'));
const titles = async (person) => (await person.pushes()).map(({ title }) => title);

const TOLD_UNDER = {
  bookings: 'Your table is confirmed',
  payments: 'Paid ₹2,000',
  reviewReplies: 'Gulmohar replied to your review',
  mailedReceipts: 'Your receipt from Gulmohar',
  partnerBookings: 'New booking to confirm',
  partnerPayments: 'A bill of ₹2,000 was paid',
};
const ALWAYS_TOLD = ['₹2,000 refunded', '₹2,000 refunded', 'A bill of ₹2,000 was refunded'];

test.each(Object.keys(TOLD_UNDER))(
  'turning off %s stops that alone, and no refund',
  async (topic) => {
    const restaurant = await world.addRestaurant({ name: 'Gulmohar', paysInApp: true });
    const [diner, staff] = [await world.signIn(), await world.staffOf(restaurant)];
    const email = await addEmail(world, diner);
    for (const person of [diner, staff]) await choose(person, { [topic]: false });
    await ok(mark(staff, await ok(book(diner, restaurant)), 'confirmed'));
    const payment = await payBill(world, diner, restaurant);
    await ok(reply(staff, await ok(writeReview(diner, restaurant))));
    await ok(refund(world.admin, payment));

    const pushed = [...(await titles(diner)), ...(await titles(staff))];
    const mailed = world.standIns.inbox
      .list(email)
      .slice(0, -1)
      .map(({ mail }) => mail.subject);
    const wanted = Object.values(TOLD_UNDER).filter((title) => title !== TOLD_UNDER[topic]);
    expect([...pushed, ...mailed].sort()).toEqual([...wanted, ...ALWAYS_TOLD].sort());
  },
);

test('a topic turned back on tells only what happens next', async () => {
  const diner = await world.signIn();
  const booking = await ok(book(diner, await world.addRestaurant()));
  await choose(diner, { bookings: false });
  await ok(mark(world.admin, booking, 'confirmed'));
  await choose(diner, { bookings: true });
  await ok(cancel(diner, booking));
  expect(await titles(diner)).toEqual(['Your booking is cancelled']);
});

test('everything starts on, and switches flipped at once are all kept', async () => {
  const diner = await world.signIn();
  const before = await settingsOf(diner);
  expect(new Set(Object.values(before))).toEqual(new Set([true]));
  await Promise.all(Object.keys(before).map((topic) => choose(diner, { [topic]: false })));
  expect(new Set(Object.values(await settingsOf(diner)))).toEqual(new Set([false]));
});
