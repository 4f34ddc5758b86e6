import { addDays, MINUTE_MS } from '@aaiye/rules/time';
import { raw } from 'sql-template-tag';
import { afterEach, expect, test, vi } from 'vitest';

import { allItems, badFields } from '../support/answers';
import { expectLedgerToAddUp } from '../support/books';
import { ok, outcome } from '../support/client';
import { captureLog } from '../support/logs';
import {
  collect,
  earnCredit,
  ledgerOf,
  openBill,
  payBill,
  refund,
  walletOf,
} from '../support/payments';
import { useWorld } from '../support/use-world';
import { ist, TODAY } from '../support/world';

const world = await useWorld();
const plain = await world.addRestaurant({ paysInApp: true });
const generous = await world.addRestaurant({ paysInApp: true, cashbackPercent: 10 });
const onDay = (days, time = '12:00') => world.setClock(ist(`${addDays(TODAY, days)} ${time}`));
const spend = (diner, paise) =>
  payBill(world, diner, plain, { billAmount: paise * 10, usePromo: true });
const preview = ({ id }) => ok(world.admin.get(`/admin/payments/${id}/refund`));

/** A diner, and the payment that earned them ₹200. */
async function earner() {
  const diner = await world.signIn();
  return [diner, await payBill(world, diner, generous)];
}

afterEach(() => expectLedgerToAddUp(world));

test('the credit that expires soonest is spent first, and the rest lapses after 180 days', async () => {
  const diner = await world.signIn();
  await earnCredit(world, diner, 60_00);
  await onDay(10);
  await earnCredit(world, diner, 70_00);
  await spend(diner, 100_00);
  await onDay(190, '23:58');
  const nextExpiry = { amount: 30_00, expiresAt: addDays(TODAY, 190) };
  expect(await walletOf(diner)).toMatchObject({ balance: 30_00, nextExpiry });
  await onDay(191, '00:00');
  expect(await walletOf(diner)).toMatchObject({ balance: 0, nextExpiry: null });
  const lines = await allItems(diner, '/wallet', { limit: 3 });
  expect(lines.map(({ amount }) => amount)).toEqual([-30_00, -100_00, 70_00, 60_00]);
});

test('a wallet read while payments settle agrees with its own lines', async () => {
  const [diner] = await earner();
  let isPaying = true;
  async function pay() {
    const places = Array(8).fill([plain, generous]).flat();
    const bill = { billAmount: 100_00, usePromo: true };
    await Promise.all(places.map((place) => payBill(world, diner, place, bill))).finally(
      () => (isPaying = false),
    );
  }
  async function watch() {
    while (isPaying) {
      const { balance, held, items } = await ok(diner.get('/wallet', { limit: 50 }));
      expect(items.reduce((sum, { amount }) => sum + amount, 0)).toBe(balance + held);
    }
  }
  await Promise.all([pay(), watch(), watch(), watch()]);
});

test('credit held over its last midnight still pays', async () => {
  const [diner] = await earner();
  await onDay(180, '23:58');
  const payment = await ok(openBill(diner, plain, { usePromo: true }));
  await onDay(181, '00:02');
  await collect(world, diner, payment);
  expect((await ledgerOf(diner)).slice(1)).toEqual([['billRedeem', -200_00]]);
});

test('a refund restores the credit used and takes back the cashback, once', async () => {
  const [diner] = await earner();
  const payment = await payBill(world, diner, generous, { usePromo: true });
  expect(await preview(payment)).toEqual({
    money: 1800_00,
    promoRestored: 200_00,
    cashbackTakenBack: 180_00,
    cashbackShortfall: 0,
  });
  const answers = await Promise.all([1, 2].map(() => outcome(refund(world.admin, payment))));
  expect(answers.sort()).toEqual(['200', '409 wrong_status']);
  expect((await ledgerOf(diner)).slice(3)).toEqual([
    ['refund', 200_00],
    ['refund', -180_00],
  ]);
});

test.each([0, 150_00])('cashback is taken back but for the %i already spent', async (spent) => {
  const [diner, payment] = await earner();
  if (spent) await spend(diner, spent);
  expect(await preview(payment)).toMatchObject({
    cashbackTakenBack: 200_00 - spent,
    cashbackShortfall: spent,
  });
  await ok(refund(world.admin, payment));
  expect((await walletOf(diner)).balance).toBe(0);
});

test('credit that has lapsed since it was spent comes back for 30 days', async () => {
  const [diner] = await earner();
  const payment = await spend(diner, 150_00);
  await onDay(200);
  await ok(refund(world.admin, payment));
  expect((await walletOf(diner)).nextExpiry).toEqual({
    amount: 150_00,
    expiresAt: addDays(TODAY, 230),
  });
});

test('cashback that lapsed unspent is not taken a second time', async () => {
  const [diner, payment] = await earner();
  await onDay(200);
  await earnCredit(world, diner, 70_00);
  await ok(refund(world.admin, payment));
  expect((await walletOf(diner)).balance).toBe(70_00);
});

test('a refund made while the gateway is down goes through when it is back', async () => {
  const { gateway } = world.standIns;
  const [, payment] = await earner();
  captureLog(world.server);
  const outage = vi.spyOn(gateway, 'refund').mockRejectedValue(new Error('down'));
  await ok(refund(world.admin, payment));
  await world.passTime(MINUTE_MS);
  expect(gateway.orders.get(payment.gatewayOrderId).status).toBe('paid');
  outage.mockRestore();
  await world.passTime(MINUTE_MS);
  expect(gateway.orders.get(payment.gatewayOrderId).status).toBe('refunded');
});

test('a refund needs an admin, a reason and a paid payment', async () => {
  const [diner, payment] = await earner();
  for (const caller of [diner, await world.staffOf(generous)]) {
    expect(await outcome(refund(caller, payment))).toBe('403 forbidden');
  }
  expect(await badFields(refund(world.admin, payment, ' '))).toEqual(['reason']);
  expect(await outcome(refund(world.admin, await ok(openBill(diner, plain))))).toBe(
    '409 wrong_status',
  );
});

const change = (fields) => `update payments set ${fields} where id = :id`;
const enter = (kind, amount) => `
  insert into promo_ledger (user_id, ref_id, created_at, kind, amount)
  select user_id, id, created_at, '${kind}', ${amount} from payments where id = :id`;

test.each([
  ['payment_adds_up', change('payable = payable + 1')],
  ['payable_is_a_rupee_or_more', change('bill_amount = 99, payable = 99, cashback = 0')],
  ['bill_is_within_limit', change('bill_amount = 50000001, payable = 50000001')],
  ['discount_is_within_limit', change('discount = 100001, payable = 99999, cashback = 0')],
  ['promo_is_within_limit', change('promo_used = 50001, payable = 149999')],
  ['cashback_is_within_limit', change('cashback = 25001')],
  ['paid_payment_has_receipt', change('receipt_code = null')],
  ['payment_settles_once', change("status = 'paid'")],
  ['payment_settles_once', change("status = 'failed'")],
  ['payments_failure_check', change("failure = 'lost'")],
  ['payments_gateway_order_id_key', "update payments set gateway_order_id = 'one'"],
  ['payments_receipt_code_idx', "update payments set receipt_code = 'K7QM2XPD'"],
  ['promo_credits_earned_by_key', 'update promo_credits set earned_by = :id'],
  ['promo_draws_amount_check', 'insert into promo_draws select :id, id, 0 from promo_credits'],
  ['promo_credits_remaining_check', 'update promo_credits set remaining = -1'],
  ['promo_balance_is_not_negative', 'update users set promo_balance = -1'],
  ['promo_ledger_amount_check', enter('refund', 0)],
  ['ledger_sign_suits_kind', enter('billRedeem', 1)],
  ['payment_is_entered_once', enter('cashback', 1)],
  ['ledger_is_append_only', 'update promo_ledger set amount = amount * 2'],
  ['ledger_is_append_only', 'delete from promo_ledger'],
  ['ledger_is_append_only', 'truncate promo_ledger'],
])('the database itself keeps %s', async (constraint, statement) => {
  const [[, { id }]] = await Promise.all([earner(), earner()]);
  await expect(world.db.run(raw(statement.replace(':id', `'${id}'`)))).rejects.toMatchObject({
    constraint,
  });
});
