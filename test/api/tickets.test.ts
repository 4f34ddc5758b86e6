import { DAY_MS, later, MINUTE_MS } from '@aaiye/rules/time';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { allItems, badFields, idsOf } from '../support/answers';
import { expectLedgerToAddUp } from '../support/books';
import { ok, outcome } from '../support/client';
import {
  addEvent,
  buy,
  checkIn,
  FREE,
  FRONT_ROW,
  GENERAL,
  order,
  seatsOf,
  SHOWTIME,
  ticketsOf,
} from '../support/events';
import {
  atGateway,
  callBack,
  collect,
  earnCredit,
  ledgerOf,
  recorded,
  refund,
  report,
  walletOf,
} from '../support/payments';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const otherServer = await world.addServer();
const { gateway } = world.standIns;

afterEach(async () => {
  vi.restoreAllMocks();
  await expectLedgerToAddUp(world);
});

async function newSale(seats = 10, credit = 0) {
  const buyer = await world.signIn();
  if (credit) await earnCredit(world, buyer, credit);
  return [buyer, await addEvent(world, { tiers: [{ ...GENERAL, seats }, FRONT_ROW, FREE] })];
}

test('an order holds its seats and a tenth in credit, and paying gives the ticket but no cashback', async () => {
  const [buyer, event] = await newSale(10, 250_00);
  const opened = await ok(order(buyer, event, { qty: 3, usePromo: true }));
  expect(opened).toMatchObject({
    ...{ billAmount: 1500_00, discount: 0, promoUsed: 150_00, payable: 1350_00, cashback: 0 },
    restaurant: null,
    tickets: { eventId: event.id, title: 'Open Mic', tier: 'General', qty: 3, ticketId: null },
  });
  expect(await seatsOf(world, event)).toEqual({ sold: 0, held: 3, seatsLeft: 7 });
  await ok(report(buyer, opened, 'paid'));
  expect(await ticketsOf(buyer)).toEqual([]);

  const { ticketId } = (await collect(world, buyer, opened)).tickets;
  expect(await ticketsOf(buyer)).toMatchObject([
    { id: ticketId, paymentId: opened.id, qty: 3, promoUsed: 150_00, status: 'valid' },
  ]);
  expect(await seatsOf(world, event)).toEqual({ sold: 3, held: 0, seatsLeft: 7 });
  expect(await walletOf(buyer)).toMatchObject({
    balance: 100_00,
    items: [{ kind: 'ticketRedeem', amount: -150_00, place: 'Open Mic' }, { kind: 'cashback' }],
  });
  expect((await buyer.pushes()).at(-1).path).toBe(`/ticket/${ticketId}`);
});

test('a free ticket is given at once, and can be taken back, with no gateway at all', async () => {
  const { gateways } = world.server.ctx;
  gateways.payments = undefined;
  onTestFinished(() => void (gateways.payments = gateway));
  const [buyer, event] = await newSale();

  expect(await outcome(order(buyer, event))).toBe('409 payments_off');
  const payment = await ok(order(buyer, event, { tier: 'Free', qty: 2, usePromo: true }));
  expect(payment).toMatchObject({ status: 'paid', payable: 0, gatewayOrderId: null });
  expect(idsOf(await ticketsOf(buyer))).toEqual([payment.tickets.ticketId]);
  await ok(refund(world.admin, payment));
  expect(await seatsOf(world, event, 'Free')).toEqual({ sold: 0, held: 0, seatsLeft: 5 });
});

test('an order that is refused says why, and never reaches the gateway', async () => {
  const [buyer, event] = await newSale(2);
  const createOrder = vi.spyOn(gateway, 'createOrder');
  expect(await badFields(order(buyer, event, { qty: 11 }))).toEqual(['qty']);
  expect(await badFields(order(buyer, event, { tier: 'Balcony' }))).toEqual(['tier']);
  expect(await outcome(order(buyer, event, { expectedPayable: 400_00 }))).toBe(
    '409 amount_changed',
  );
  expect((await order(buyer, event, { qty: 3 })).body.error).toEqual({
    code: 'sold_out',
    message: 'Only 2 left',
  });
  await world.setClock(SHOWTIME);
  expect(await outcome(order(buyer, event))).toBe('409 sales_closed');
  expect(createOrder).not.toHaveBeenCalled();
});

test("a new order takes over the seats and the credit of the buyer's open one", async () => {
  const [buyer, event] = await newSale(3, 100_00);
  const first = await ok(order(buyer, event, { qty: 2, usePromo: true }));
  const second = await ok(order(buyer, event, { qty: 3, usePromo: true }));
  expect([first.promoUsed, second.promoUsed]).toEqual([100_00, 100_00]);
  expect(await recorded(buyer, first)).toMatchObject({ status: 'failed', failure: 'cancelled' });
  expect(await seatsOf(world, event)).toEqual({ sold: 0, held: 3, seatsLeft: 0 });
});

test('an open order that turns out to be paid is settled, not replaced', async () => {
  const [buyer, event] = await newSale();
  const first = await ok(order(buyer, event, { qty: 2 }));
  await atGateway(world, first);
  await ok(order(buyer, event));
  expect(await ticketsOf(buyer)).toMatchObject([{ paymentId: first.id }]);
  expect(await seatsOf(world, event)).toEqual({ sold: 2, held: 1, seatsLeft: 7 });
});

test('a new order that is refused, even at the last moment, leaves the open one', async () => {
  const [buyer, event] = await newSale();
  const rival = await world.signIn();
  const first = await ok(order(buyer, event));
  const frontRow = { tier: 'Front row', qty: 2 };

  const outage = vi.spyOn(gateway, 'statusOf').mockRejectedValue(new Error('Timed out'));
  expect(await outcome(order(buyer, event, frontRow))).toBe('503 gateway_unavailable');
  outage.mockRestore();

  vi.spyOn(gateway, 'createOrder').mockImplementationOnce(async (request) => {
    await ok(order(rival, event, frontRow));
    return gateway.createOrder(request);
  });
  expect(await outcome(order(buyer, event, frontRow))).toBe('409 sold_out');
  expect((await collect(world, buyer, first)).status).toBe('paid');
});

test("a buyer's simultaneous orders leave one open, and a repeated key gives the same one", async () => {
  const [buyer, event] = await newSale();
  const phones = [buyer, buyer.via(otherServer), buyer, buyer.via(otherServer)];
  await Promise.all(phones.map((phone) => ok(order(phone, event, { qty: 2 }))));
  expect((await seatsOf(world, event)).held).toBe(2);

  const key = { 'idempotency-key': 'double-tap' };
  const repeats = await Promise.all(phones.map((phone) => ok(order(phone, event, {}, key))));
  const open = await allItems(buyer, '/payments', { status: 'created' });
  expect(idsOf(open)).toEqual([...new Set(idsOf(repeats))]);
});

test("money for a lapsed hold whose seat was resold goes back, and there's no second ticket", async () => {
  const [late, event] = await newSale(1);
  const prompt = await world.signIn();
  const payment = await ok(order(late, event));
  expect(await outcome(order(prompt, event))).toBe('409 sold_out');
  await world.passTime(10 * MINUTE_MS);
  await buy(world, prompt, event);

  await atGateway(world, payment, 'paid', true);
  expect(await ticketsOf(late)).toEqual([]);
  expect(await recorded(late, payment)).toMatchObject({
    status: 'refunded',
    tickets: { ticketId: null },
  });
  expect(gateway.orders.get(payment.gatewayOrderId).status).toBe('refunded');
  expect(await late.pushes()).toMatchObject([
    { title: '₹500 refunded', path: `/payment/${payment.id}` },
  ]);
  expect(await seatsOf(world, event)).toEqual({ sold: 1, held: 0, seatsLeft: 0 });
});

test("callbacks and the phone's report, arriving together, give one ticket", async () => {
  const [buyer, event] = await newSale();
  const payment = await ok(order(buyer, event, { qty: 4 }));
  await atGateway(world, payment);
  const calls = [buyer, buyer.via(otherServer)].flatMap((via) => [
    callBack(via, payment),
    report(via, payment, 'paid'),
  ]);
  await Promise.all(calls.map(ok));
  expect(await ticketsOf(buyer)).toHaveLength(1);
  expect(await buyer.pushes()).toHaveLength(1);
  expect((await seatsOf(world, event)).sold).toBe(4);
});

test('a refund frees the seats, restores the credit and voids the ticket', async () => {
  const [buyer, event] = await newSale(2, 100_00);
  const ticket = await buy(world, buyer, event, { qty: 2, usePromo: true });
  await ok(refund(world.admin, { id: ticket.paymentId }));
  expect(await seatsOf(world, event)).toEqual({ sold: 0, held: 0, seatsLeft: 2 });
  expect((await ledgerOf(buyer)).at(-1)).toEqual(['refund', 100_00]);
  expect(await ticketsOf(buyer, { when: 'past' })).toMatchObject([{ status: 'refunded' }]);
  expect(await outcome(checkIn(world.admin, ticket))).toBe('409 refunded');
});

test('a ticket is upcoming until its event is well over', async () => {
  const buyer = await world.signIn();
  const buyFor = async (days) =>
    (await buy(world, buyer, await addEvent(world, { startsAt: later(SHOWTIME, days * DAY_MS) })))
      .id;
  const [next, over, running, longOver] = [
    await buyFor(3),
    await buyFor(1),
    await buyFor(2),
    await buyFor(0),
  ];
  await world.setClock(later(SHOWTIME, 2.25 * DAY_MS));

  const listed = async (query) => idsOf(await allItems(buyer, '/tickets', { limit: 1, ...query }));
  expect(await listed({ when: 'upcoming' })).toEqual([running, next]);
  expect(await listed({ when: 'past' })).toEqual([over, longOver]);
  expect(await listed({})).toEqual([next, running, over, longOver]);
});
