import { addOffer } from '../support/offers';
import { earnCredit } from '../support/payments';
import { expect, test } from './support/fixtures';
import { shown } from './support/steps';

const MOST_TABS = 120;

/** Presses Tab until a control has the focus. */
async function tabTo(page, role, name) {
  const control = page.getByRole(role, { name, exact: true }).first();
  await expect(control).toBeEnabled();
  const hasFocus = () => control.evaluate((element) => element.matches(':focus'));
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs++)
    await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
}

test('a diner books a table and pays its bill by keyboard alone', async ({ world, openApp }) => {
  const restaurant = await world.addRestaurant({ name: 'Copper Handi', paysInApp: true });
  await addOffer(world, restaurant, { type: 'percentFood' });
  const diner = await world.signIn();
  await earnCredit(world, diner, 100_00);
  const phone = await openApp({ as: diner });

  async function press(key, role, name) {
    await tabTo(phone, role, name);
    await phone.keyboard.press(key);
  }
  async function type(text, name) {
    await tabTo(phone, 'textbox', name);
    await phone.keyboard.type(text);
  }

  await press('Enter', 'link', /Copper Handi/);
  await press('Enter', 'button', 'Book a table');
  await press('Space', 'radio', /^Tomorrow/);
  await press('Space', 'button', 'More: Guests');
  await press('Enter', 'radio', /^8:00 pm/);
  await press('Enter', 'button', 'Book table');
  await expect(shown(phone, 'Pending')).toBeVisible();
  await expect(shown(phone, 'Tomorrow, 8:00 pm')).toBeVisible();
  await expect(shown(phone, '3 guests')).toBeVisible();

  await press('Enter', 'link', /Copper Handi/);
  await press('Enter', 'button', 'Pay bill');
  await type('2000', 'Bill amount');
  await press('Space', 'checkbox', '20% off food');
  await type('1000', 'How much of the bill it covers');
  await press('Space', 'switch', /Use promo credit/);
  await press('Enter', 'button', 'Pay ₹1,700');
  await press('Enter', 'button', 'Pay successfully');
  await expect(shown(phone, 'You saved ₹300')).toBeVisible();
});
