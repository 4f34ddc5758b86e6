import { expect, test } from 'vitest';

import { cancel } from '../support/bookings';
import { expectLedgerToAddUp } from '../support/books';
import { ok, outcome } from '../support/client';
import { addEvent, buy, FREE, GENERAL, order, seatsOf } from '../support/events';
import { atGateway, refund } from '../support/payments';
import { useWorld } from '../support/use-world';
import { book, ist } from '../support/world';

const world = await useWorld();
const servers = [world.server, await world.addServer()];
const addBigShow = () =>
  addEvent(world, { tiers: [GENERAL, FREE].map((tier) => ({ ...tier, seats: 500 })) });

const atOnce = (count, diner, call) =>
  Promise.all(Array.from({ length: count }, (_, turn) => call(diner.via(servers[turn % 2]), turn)));

test('of forty bookings at once an account gets 25, and more only as those go', async () => {
  const [diner, restaurant] = [await world.signIn(), await world.addRestaurant()];
  const bookNth = (client, nth) => {
    const sitting = {
      date: `2027-03-${11 + Math.floor(nth / 4)}`,
      slot: restaurant.slots[nth % 4],
    };
    return book(client, restaurant, sitting, { 'idempotency-key': `table-${nth}` });
  };
  const answers = await atOnce(40, diner, bookNth);
  const message =
    'You can have up to 25 upcoming bookings, waitlists included. Cancel one to book another';
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject(
    Array(15).fill({ status: 409, body: { error: { code: 'too_many_bookings', message } } }),
  );

  const [soonest, next] = answers.filter(({ status }) => status === 201);
  expect(await ok(bookNth(diner, answers.indexOf(next))), 'a retry').toEqual(next.body);
  expect(await outcome(bookNth(await world.signIn(), 40))).toBe('201');

  await ok(cancel(diner, next.body));
  expect(await outcome(bookNth(diner, 40))).toBe('201');
  expect(await outcome(bookNth(diner, 41))).toBe('409 too_many_bookings');
  await world.setClock(ist(`${soonest.body.date} ${soonest.body.slot}`));
  expect(await outcome(bookNth(diner, 41))).toBe('201');
});

test('free tickets ordered at once stop at 20', async () => {
  const [diner, event] = [await world.signIn(), await addBigShow()];
  const tenFree = (client) => outcome(order(client, event, { tier: 'Free', qty: 10 }));
  expect((await atOnce(12, diner, tenFree)).sort()).toEqual([
    '201',
    '201',
    ...Array(10).fill('409 too_many_tickets'),
  ]);
  expect(await seatsOf(world, event, 'Free')).toMatchObject({ sold: 20, held: 0 });
  expect(await outcome(order(diner, await addBigShow()))).toBe('201');
  await expectLedgerToAddUp(world);
});

test('every tier counts towards the 20, but not a replaced order or a refunded one', async () => {
  const [diner, event] = [await world.signIn(), await addBigShow()];
  await buy(world, diner, event, { tier: 'Free', qty: 8 });
  const ticket = await buy(world, diner, event, { qty: 10 });
  expect((await order(diner, event, { qty: 3 })).body.error.message).toBe(
    'You can have up to 20 tickets for an event, and you already have 18',
  );
  await ok(order(diner, event, { qty: 2 }));
  await atGateway(world, await ok(order(diner, event, { qty: 2 })));
  expect(await outcome(order(diner, event)), 'paid meanwhile').toBe('409 too_many_tickets');

  await ok(refund(world.admin, ticket));
  expect(await outcome(order(diner, event, { qty: 10 }))).toBe('201');
});
