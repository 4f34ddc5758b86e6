import { MINUTE_MS } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { allItems, badFields } from '../support/answers';
import { cancel, mark, statusOf } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();
const restaurant = await world.addRestaurant({ capacityPerSlot: 500 });
const staff = await world.staffOf(restaurant);
const START = ist(`${TODAY} 13:00`);
const setMinute = (fromStart) => world.setClock(new Date(START.getTime() + fromStart * MINUTE_MS));

/** A booking brought to a status by the steps that people take, made too late to confirm itself. */
async function bookingThatIs(status) {
  await setMinute(-5);
  const diner = await world.signIn();
  const booking = await ok(book(diner, restaurant, { date: TODAY, slot: '13:00' }));
  const move = (to) => (to === 'cancelled' ? cancel(diner, booking) : mark(staff, booking, to));
  if (['seated', 'noShow', 'completed'].includes(status)) {
    await ok(move('confirmed'));
    await setMinute(0);
  }
  if (status !== 'pending') await ok(move(status === 'completed' ? 'seated' : status));
  if (status === 'completed') await setMinute(6 * 60 + 1);
  return { move, status: () => statusOf(diner, booking) };
}

test.each([
  ['pending', -1, ['confirmed', 'rejected', 'cancelled']],
  ['pending', 0, ['confirmed', 'rejected']],
  ['confirmed', -1, ['cancelled']],
  ['confirmed', 0, ['seated', 'noShow']],
  ['rejected', -1, []],
  ['cancelled', -1, []],
  ['cancelled', 0, []],
  ['seated', 1, []],
  ['noShow', 1439, ['seated']],
  ['noShow', 1441, []],
  ['completed', 362, []],
])('%s, %i minutes from its start, can become only %j', async (from, minute, allowed) => {
  for (const to of ['confirmed', 'rejected', 'cancelled', 'seated', 'noShow']) {
    const { move, status } = await bookingThatIs(from);
    await setMinute(minute);
    expect([await outcome(move(to)), await status()], to).toEqual(
      allowed.includes(to) ? ['200', to] : ['409 wrong_status', from],
    );
  }
});

test.each(['pending', 'cancelled', 'completed'])('staff cannot set %s', async (status) => {
  const booking = await ok(book(await world.signIn(), restaurant));
  expect(await badFields(mark(staff, booking, status))).toEqual(['status']);
});

test('a party marked a no-show that then walks in is seated with a clean record', async () => {
  const diner = await world.signIn();
  const booking = await ok(book(diner, restaurant));
  await world.setClock(ist(`${TOMORROW} 20:20`));
  await ok(mark(staff, booking, 'noShow'));
  const seenByStaff = await ok(mark(staff, booking, 'seated'));
  const seenByDiner = await allItems(diner, '/bookings', { when: 'upcoming' });

  expect(seenByDiner).toMatchObject([{ id: booking.id, status: 'seated' }]);
  expect(JSON.stringify([seenByStaff, seenByDiner])).not.toContain('"noShow"');
});

test('when hosts answer a booking together one wins, and the diner hears once', async () => {
  const diner = await world.signIn();
  const booking = await ok(book(diner, restaurant));
  const answers = await Promise.all(
    ['confirmed', 'rejected', 'confirmed', 'rejected'].map((status) =>
      mark(staff, booking, status),
    ),
  );

  expect(answers.filter(({ status }) => status !== 409)).toMatchObject([
    { body: { status: await statusOf(diner, booking) } },
  ]);
  expect(await diner.pushes()).toHaveLength(1);
});
