import { startDevServer } from '@aaiye/dev-server/dev-server';
import { DAY_MS, later, MINUTE_MS } from '@aaiye/rules/time';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { allItems } from '../support/answers';
import { expectLedgerToAddUp } from '../support/books';
import { ok, outcome } from '../support/client';
import { captureLog } from '../support/logs';
import {
  atGateway,
  callBack,
  earnCredit,
  ledgerOf,
  openBill,
  recorded,
  report,
  walletOf,
} from '../support/payments';
import { useWorld } from '../support/use-world';
import { startWorld } from '../support/world';

const world = await useWorld();
const { gateway } = world.standIns;
const TERMS = { paysInApp: true, cashbackPercent: 10 };
const place = await world.addRestaurant(TERMS);
const UNTOUCHED = [['cashback', 250_00]];
const SETTLED = [...UNTOUCHED, ['billRedeem', -200_00], ['cashback', 180_00]];

afterEach(() => {
  vi.restoreAllMocks();
  return expectLedgerToAddUp(world);
});

async function opened(headers?) {
  const diner = await world.signIn();
  await earnCredit(world, diner, 250_00);
  return [diner, await ok(openBill(diner, place, { usePromo: true }, headers))];
}

test("the phone's word pays nothing, and a decline releases the credit", async () => {
  const [diner, payment] = await opened();
  expect((await ok(report(diner, payment, 'paid'))).status).toBe('created');
  expect(await walletOf(diner)).toMatchObject({ balance: 50_00, held: 200_00 });
  await atGateway(world, payment, 'failed', true);
  expect(await recorded(diner, payment)).toMatchObject({ status: 'failed', failure: 'declined' });
  expect(await walletOf(diner)).toMatchObject({ balance: 250_00, held: 0 });
  expect(await ledgerOf(diner)).toEqual(UNTOUCHED);
});

test.each([
  ['the phone reports a failure', (diner, payment) => ok(report(diner, payment, 'failed'))],
  ['the phone is closed', () => world.passTime(20_000)],
  ['nobody asks until its time is over', () => world.passTime(DAY_MS)],
  [
    'callbacks and reports arrive together',
    (diner, payment) =>
      Promise.all(
        [1, 2, 3, 4].flatMap(() => [
          ok(callBack(world.guest, payment)),
          ok(report(diner, payment, 'paid')),
        ]),
      ),
  ],
])('money that the gateway took is settled once if %s', async (_, then) => {
  const [diner, payment] = await opened();
  await atGateway(world, payment);
  await then(diner, payment);
  expect(await recorded(diner, payment)).toMatchObject({
    status: 'paid',
    receiptCode: expect.stringMatching(/^\w{8}$/),
  });
  expect(await ledgerOf(diner)).toEqual(SETTLED);
  expect((await diner.pushes()).filter(({ title }) => title === 'Paid ₹1,800')).toHaveLength(1);
});

test('money taken as the server went down is settled by the next one, unasked', async () => {
  const lost = await startWorld();
  const { databaseUrl, standIns } = lost;
  const diner = await lost.signIn();
  const payment = await ok(openBill(diner, await lost.addRestaurant(TERMS)));
  await lost.stop();
  standIns.gateway.decide(payment.gatewayOrderId, 'paid');
  standIns.clock.set(later(standIns.clock.now(), 30 * MINUTE_MS));

  const next = await startDevServer({ databaseUrl, standIns });
  onTestFinished(() => next.stop());
  await next.jobs.catchUp();
  expect((await recorded(diner.via(next), payment)).status).toBe('paid');
  expect(await ledgerOf(diner.via(next))).toEqual([['cashback', 200_00]]);
});

test('a repeat with the same key makes no second order, and another body is refused', async () => {
  const key = { 'idempotency-key': 'first-tap' };
  const [diner, payment] = await opened(key);
  const orders = gateway.orders.size;
  expect(await ok(openBill(diner, place, { usePromo: true }, key))).toEqual(payment);
  expect(await outcome(openBill(diner, place, {}, key))).toBe('409 idempotency_key_reused');
  expect(gateway.orders.size).toBe(orders);
});

test('taps at the same moment make one payment, and are all given one order to pay', async () => {
  const [diner] = await opened();
  const bill = { usePromo: true, expectedPayable: 1950_00 };
  const tap = () => ok(openBill(diner, place, bill, { 'idempotency-key': 'same-tap' }));
  const [first, ...others] = await Promise.all([1, 2, 3, 4, 5].map(tap));
  expect(others).toEqual([first, first, first, first]);
});

test('payments opened together never spend the same credit', async () => {
  const [diner] = await opened();
  const open = () => ok(openBill(diner, place, { usePromo: true, billAmount: 200_00 }));
  const payments = await Promise.all([1, 2, 3, 4, 5].map(open));
  expect(payments.map(({ promoUsed }) => promoUsed).sort()).toEqual([0, 0, 10_00, 20_00, 20_00]);
});

test.each([true, false])(
  'a payment is abandoned after ten minutes, and late money goes back (callback: %s)',
  async (notify) => {
    const [diner, payment] = await opened();
    await world.passTime(9 * MINUTE_MS);
    expect((await recorded(diner, payment)).status).toBe('created');
    await world.passTime(MINUTE_MS + 1000);
    expect(await recorded(diner, payment)).toMatchObject({
      status: 'failed',
      failure: 'abandoned',
    });

    await atGateway(world, payment, 'paid', notify);
    if (!notify) await world.passTime(2 * MINUTE_MS);
    expect(await recorded(diner, payment)).toMatchObject({ status: 'refunded', receiptCode: null });
    expect(gateway.orders.get(payment.gatewayOrderId).status).toBe('refunded');
    expect((await diner.pushes()).at(-1).title).toBe('₹1,800 refunded');
    expect(await ledgerOf(diner)).toEqual(UNTOUCHED);
  },
);

test('while the gateway is down, nothing is opened and nothing is given up', async () => {
  const [diner, payment] = await opened();
  captureLog(world.server);
  const outages = ['createOrder', 'statusOf'].map((call) =>
    vi.spyOn(gateway, call).mockRejectedValue(new Error('down')),
  );
  await atGateway(world, payment);
  expect(await outcome(openBill(diner, place))).toBe('503 gateway_unavailable');
  await world.passTime(11 * MINUTE_MS);
  expect((await ok(report(diner, payment, 'failed'))).status).toBe('created');

  for (const outage of outages) outage.mockRestore();
  await world.passTime(MINUTE_MS);
  expect(await ledgerOf(diner)).toEqual(SETTLED);
});

test('a gateway that refuses our keys is logged as our fault, so its callback is sent again', async () => {
  const [diner, payment] = await opened();
  const log = captureLog(world.server);
  const refusal = Object.assign(new Error('Bad API key'), { status: 401 });
  vi.spyOn(gateway, 'statusOf').mockRejectedValue(refusal);
  expect(await outcome(callBack(diner, payment))).toBe('500 server_error');
  expect(log.find((line) => line.includes('A request failed'))).toContain('Bad API key');
});

test("another diner's payment can't be read or settled", async () => {
  const [diner, payment] = await opened();
  const other = await world.signIn();
  expect(await outcome(other.get(`/payments/${payment.id}`))).toBe('404 not_found');
  expect(await outcome(report(other, payment, 'failed'))).toBe('404 not_found');
  expect(await allItems(other, '/payments')).toEqual([]);
  expect((await recorded(diner, payment)).status).toBe('created');
});

test.each(['order_unknown', 7, undefined, 'a\0b'])(
  'a callback about %j is let pass',
  async (gatewayOrderId) => {
    expect(await outcome(callBack(world.guest, { gatewayOrderId }))).toBe('200');
  },
);
