import { formatShortCode } from '@aaiye/rules/short-code';

import { ok } from '../support/client';
import { addOffer } from '../support/offers';
import { atGateway, earnCredit } from '../support/payments';
import { expect, test } from './support/fixtures';
import { shown, signInAs, tap } from './support/steps';

const HANDI = { name: 'Copper Handi', paysInApp: true, cashbackPercent: 20 };
const breakdown = (phone) => phone.getByRole('group', { name: 'Breakdown' });
const amount = (phone) => phone.getByRole('textbox', { name: 'Bill amount' });
const latestPayment = async (diner) => (await ok(diner.get('/payments'))).items[0];

/** A ₹2,000 bill, with ₹500 of credit switched on. */
async function billWithCredit(world, openApp, fields = {}) {
  const { id } = await world.addRestaurant({ ...HANDI, ...fields });
  const diner = await world.signIn();
  await earnCredit(world, diner, 500_00);
  const phone = await openApp({ as: diner, path: `/restaurant/${id}` });
  await tap(phone, 'Pay bill');
  await amount(phone).fill('2,000');
  await tap(phone, /Use promo credit/, 'switch');
  return { diner, phone };
}

test('credit covers a tenth of a bill, and a failed payment gives it back', async ({
  world,
  openApp,
}) => {
  const { phone } = await billWithCredit(world, openApp);
  await expect(breakdown(phone)).toContainText('Promo credit applied−₹200Amount payable₹1,800');
  await tap(phone, 'Pay ₹1,800');
  await tap(phone, 'Fail the payment');
  await expect(shown(phone, 'Payment failed')).toBeVisible();

  await tap(phone, 'Try again');
  await expect(amount(phone)).toHaveValue('2000');
  await expect(phone.getByRole('switch')).toContainText('You have ₹500.');
  await expect(breakdown(phone)).toContainText('Amount payable₹1,800');
});

test('credit covers a quarter at a supersaver', async ({ world, openApp }) => {
  const { phone } = await billWithCredit(world, openApp, { supersaver: true });
  await expect(breakdown(phone)).toContainText('Promo credit applied−₹500Amount payable₹1,500');
});

test('cashback stops at ₹250, on the receipt and in the wallet', async ({ world, openApp }) => {
  await world.addRestaurant(HANDI);
  const diner = await world.signIn();
  const phone = await openApp({ as: diner });
  await tap(phone, 'Pay bill');
  await phone.getByRole('searchbox').fill('copper');
  await tap(phone, /Copper Handi/, 'link');
  await amount(phone).fill('3000');
  await tap(phone, 'Pay ₹3,000');
  await tap(phone, 'Pay successfully');
  await expect(shown(phone, '₹250 cashback earned')).toBeVisible();
  await expect(
    shown(phone, formatShortCode((await latestPayment(diner)).receiptCode)),
  ).toBeVisible();

  await tap(phone, /See your wallet/);
  await expect(shown(phone, /^\+\s?₹250$/)).toBeVisible();
});

test('a payment left midway is found again, and then its receipt', async ({ world, openApp }) => {
  const { diner, phone } = await billWithCredit(world, openApp);
  await tap(phone, 'Pay ₹1,800');
  await expect(shown(phone, 'Test gateway')).toBeVisible();
  await phone.reload();
  await expect(shown(phone, 'Your ₹1,800 payment is unfinished')).toBeVisible();

  await phone.goto('/health');
  await atGateway(world, await latestPayment(diner), 'paid', true);
  await phone.goto('/');
  await tap(phone, 'View receipt');
  await expect(shown(phone, 'You saved ₹200')).toBeVisible();
  await tap(phone, 'Done');
  await expect(phone.getByRole('button', { name: 'Pay bill' })).toBeVisible();
  await expect(shown(phone, 'View receipt')).toBeHidden();
});

test('a guest signs in, is told of bad amounts, and sees a changed one before paying', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant(HANDI);
  await addOffer(world, restaurant, { type: 'percentFood' });
  const phone = await openApp({ path: `/restaurant/${restaurant.id}/pay` });
  await tap(phone, 'Sign in');
  await signInAs(phone, '98765 43210', 'Nisha Menon');
  for (const [typed, message] of [
    ['0', 'at least ₹1'],
    ['-5', 'negative'],
    ['1.234', 'two digits'],
    ['99999999', 'up to ₹5,00,000'],
  ]) {
    await amount(phone).fill(typed);
    await expect(phone.getByRole('alert')).toContainText(message);
  }

  await amount(phone).fill('1000');
  await tap(phone, '20% off food', 'checkbox');
  await phone.getByLabel('How much of the bill it covers').fill('600');
  await addOffer(world, restaurant, { percent: 30 });
  await tap(phone, 'Pay ₹880');
  await expect(shown(phone, 'The amount is now ₹700. Nothing was charged')).toBeVisible();
  await expect(breakdown(phone)).toContainText('20% off food would save ₹120.Amount payable₹700');
});
