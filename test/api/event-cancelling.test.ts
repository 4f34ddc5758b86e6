import { DAY_MS, MINUTE_MS } from '@aaiye/rules/time';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';

import { expectBooksToBalance } from '../support/books';
import { ok, outcome } from '../support/client';
import {
  addEvent,
  buy,
  cancelEvent,
  checkIn,
  GENERAL,
  order,
  seatsOf,
  ticketsOf,
} from '../support/events';
import { atGateway, earnCredit, recorded, walletOf } from '../support/payments';
import { useWorld } from '../support/use-world';
import { startWorld } from '../support/world';

const world = await useWorld();
const { gateway } = world.standIns;

test('cancelling refunds and tells every holder, closes open orders and stops sales', async () => {
  const event = await addEvent(world);
  const [payer, guest, dawdler] = [
    await world.signIn(),
    await world.signIn(),
    await world.signIn(),
  ];
  await earnCredit(world, payer, 50_00);
  const ticket = await buy(world, payer, event, { usePromo: true });
  await buy(world, guest, event, { tier: 'Free' });
  const open = await ok(order(dawdler, event));

  await ok(cancelEvent(world.admin, event));
  expect(await outcome(checkIn(world.admin, ticket))).toBe('409 refunded');
  expect(await outcome(order(guest, event))).toBe('409 sales_closed');
  expect(await outcome(cancelEvent(world.admin, event))).toBe('409 wrong_status');

  const title = 'Open Mic is cancelled';
  expect((await payer.pushes()).at(-1)).toMatchObject({
    title,
    body: 'Your ₹450 is refunded. The comic is unwell',
    path: `/ticket/${ticket.id}`,
  });
  expect((await guest.pushes()).at(-1)).toMatchObject({ title, body: 'The comic is unwell' });
  expect((await walletOf(payer)).balance).toBe(50_00);
  expect((await recorded(dawdler, open)).status).toBe('failed');
  await expectBooksToBalance(world);
});

test('an order that slips in as the event is cancelled is refunded too', async () => {
  const [event, buyer] = [await addEvent(world), await world.signIn()];
  vi.spyOn(gateway, 'createOrder').mockImplementationOnce(async (request) => {
    await ok(cancelEvent(world.admin, event));
    await world.server.jobs.catchUp();
    return gateway.createOrder(request);
  });
  const payment = await ok(order(buyer, event));
  await atGateway(world, payment, 'paid', true);
  await world.passTime(MINUTE_MS);
  expect(gateway.orders.get(payment.gatewayOrderId).status).toBe('refunded');
  expect(await ticketsOf(buyer, { when: 'upcoming' })).toEqual([]);
});

test('another server finishes a cancellation that broke off halfway', async () => {
  // One buyer stands in for a full house.
  const own = await startWorld({ limits: { ticketsPerEvent: { count: Infinity } } });
  onTestFinished(own.stop);
  const event = await addEvent(own, { tiers: [{ ...GENERAL, seats: 60 }] });
  const buyer = await own.signIn();
  for (let bought = 0; bought < 60; bought++) await buy(own, buyer, event);

  await own.db.run(sql`alter table tier_loads add constraint breakdown check (sold > 56)`);
  await ok(cancelEvent(own.admin, event));
  await own.server.jobs.catchUp();
  await own.server.jobs.stop();
  await own.db.run(sql`alter table tier_loads drop constraint breakdown`);
  expect((await seatsOf(own, event)).sold).toBe(57);

  await own.addServer();
  const told = (await buyer.pushes()).filter(({ title }) => title.endsWith('cancelled'));
  expect(told).toHaveLength(60);
  expect((await seatsOf(own, event)).sold).toBe(0);
  await expectBooksToBalance(own);
});

test('the job stops looking at a cancelled event a day later, once it is all refunded', async () => {
  const event = await addEvent(world);
  await buy(world, await world.signIn(), event);
  await ok(cancelEvent(world.admin, event));
  const woundUp = () =>
    world.db.rows(sql`select id from events where id = ${event.id} and wound_up`);
  await world.passTime(MINUTE_MS);
  expect(await woundUp()).toEqual([]);
  await world.passTime(DAY_MS);
  expect(await woundUp()).toEqual([{ id: event.id }]);
  await expectBooksToBalance(world);
});
