import { formatShortCode } from '@aaiye/rules/short-code';

import { ok } from '../support/client';
import { earnCredit, openBill, payBill } from '../support/payments';
import { expect, test } from './support/fixtures';
import { shown, tap } from './support/steps';

async function dinerWithCredit(world) {
  const restaurant = await world.addRestaurant({ paysInApp: true, cashbackPercent: 0 });
  const diner = await world.signIn(undefined, 'Nisha Menon');
  await earnCredit(world, diner, 250_00);
  return { restaurant, diner };
}

test('the wallet shows what was earned, spent and held, and leads to the receipt', async ({
  world,
  openApp,
}) => {
  const { restaurant, diner } = await dinerWithCredit(world);
  const payment = await payBill(world, diner, restaurant, { usePromo: true });
  const phone = await openApp({ as: diner, path: '/profile' });
  await expect(shown(phone, '₹50 in promo credit')).toBeVisible();
  await ok(openBill(diner, restaurant, { billAmount: 200_00, usePromo: true }));
  await tap(phone, /Wallet/);

  await expect(phone.getByRole('group', { name: 'Promo credit' })).toContainText(
    /₹30.*₹20 more is held.*₹30 expires after/,
  );
  await expect(phone.getByRole('button', { name: /Cashback/ })).toContainText('+₹250');
  await tap(phone, /Used on a bill.*−₹200/);
  await expect(phone).toHaveURL(`/payment/${payment.id}`);
});

test("a payment arrives on the staff's screen with the receipt's code", async ({
  world,
  openApp,
}) => {
  const { restaurant, diner } = await dinerWithCredit(world);
  const desk = await openApp({
    as: await world.staffOf(restaurant),
    path: '/partner?view=payments',
  });
  await expect(shown(desk, 'No payments on this day')).toBeVisible();

  const payment = await payBill(world, diner, restaurant, { usePromo: true });
  const card = desk.getByRole('group', { name: 'Nisha Menon' });
  const total = desk.getByRole('group', { name: 'Owed for the day' });
  await expect(card).toContainText(formatShortCode(payment.receiptCode));
  await expect(card).toContainText('Guest paid₹1,800');
  await expect(total).toContainText('₹2,000');

  await ok(world.admin.post(`/admin/payments/${payment.id}/refund`, { reason: 'Paid twice' }));
  await expect(card).toContainText('Refunded');
  await expect(total).toContainText('₹0');
});
