import { mark } from '../support/bookings';
import { ok } from '../support/client';
import { book } from '../support/world';
import { expectAccessibleSheet, findingsOn } from './support/access';
import { expect, test } from './support/fixtures';
import { notification, shown, tap } from './support/steps';

const EMAIL = 'asha@example.com';

async function enterMailedCode(page) {
  await expect(notification(page)).toContainText(EMAIL);
  const [, code] = (await notification(page).innerText()).match(/(\d{6}) is your/);
  await tap(page, 'Dismiss');
  await page.getByLabel('One-time code').fill(code);
}

test('a diner edits their name, adds an e-mail, signs in by it and removes it', async ({
  world,
  openApp,
}) => {
  const diner = await world.signIn();
  const phone = await openApp({ as: diner, path: '/profile' });
  await expect(phone.getByText(/Version \d+\.\d+\.\d+/)).toBeVisible();
  await tap(phone, 'Edit name');
  await phone.getByLabel('Your name', { exact: true }).fill('Asha Menon');
  await tap(phone, 'Save');
  await expect(shown(phone, 'Asha Menon')).toBeVisible();

  await tap(phone, /Notifications/);
  await tap(phone, /Add your e-mail/);
  await phone.getByLabel('E-mail address').fill('Asha@Example.com ');
  await tap(phone, 'Send code');
  await enterMailedCode(phone);
  await tap(phone, /Receipts and tickets/, 'switch');
  await expect
    .poll(() => ok(diner.get('/me/notifications')))
    .toMatchObject({ mailedReceipts: false });

  const tablet = await openApp({ path: '/profile' });
  await tap(tablet, 'Sign in');
  await tablet.getByLabel('Mobile number').fill(diner.user.phone);
  await tap(tablet, 'Send code');
  await expect(shown(tablet, 'Enter your code')).toBeVisible();
  expect(await findingsOn(tablet)).toEqual([]);
  await tap(tablet, 'Send it to my e-mail');
  await enterMailedCode(tablet);
  await shown(tablet, EMAIL).click();
  await tap(tablet, 'Remove e-mail');
  await expectAccessibleSheet(tablet);
  await tap(tablet.getByRole('dialog'), 'Remove e-mail');
  await expect(shown(tablet, 'Add your e-mail')).toBeVisible();
  expect((await ok(diner.get('/me'))).email).toBeNull();
});

test("the banner leads to the phone's settings, and then a tapped push opens its booking", async ({
  world,
  openApp,
}) => {
  const diner = await world.signIn();
  const booking = await ok(book(diner, await world.addRestaurant()));
  const phone = await openApp({ as: diner, path: '/health' });
  await phone.evaluate(() => localStorage.setItem('aaiye.stand-in.notifications', 'denied'));
  await phone.goto(`/booking/${booking.id}`);

  await tap(phone, 'Open settings');
  await Promise.all([phone.waitForResponse(/push-token/), tap(phone, 'Allow notifications')]);
  await expect(shown(phone, 'Notifications are off')).toBeHidden();
  await tap(phone, 'Back');
  await tap(phone, 'Profile', 'tab');

  await ok(mark(world.admin, booking, 'confirmed'));
  await tap(notification(phone), /Your table is confirmed/);
  await expect(phone).toHaveURL(`/booking/${booking.id}`);
  await expect(shown(phone, 'Confirmed')).toBeVisible();
});
