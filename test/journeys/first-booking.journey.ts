import { expect, test } from './support/fixtures';
import { notification, shown, signInAs, tap } from './support/steps';

test('a guest signs in on the way to a table, staff confirm it, and the diner cancels', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant({ name: 'Copper Handi' });
  const desk = await openApp({ as: await world.staffOf(restaurant) });
  await tap(desk, 'Partner');

  const phone = await openApp({ city: null });
  await tap(phone, 'Mumbai');
  await tap(phone, /Copper Handi/, 'link');
  await tap(phone, 'Book Today, 8:00 pm');
  await phone.getByLabel('Note for the restaurant').fill('By the window, please');
  await tap(phone, 'Sign in to book');
  await signInAs(phone, '98765 43210', 'Nisha Menon');

  await expect(phone.getByLabel('Note for the restaurant')).toHaveValue('By the window, please');
  await tap(phone, 'Book table');
  await expect(shown(phone, 'Pending')).toBeVisible();

  await expect(desk.getByText('By the window, please')).toBeVisible();
  await tap(desk, /^Confirm/);
  await expect(notification(phone)).toContainText('Your table is confirmed');
  await expect(shown(phone, 'Confirmed')).toBeVisible();

  await tap(phone, 'Cancel booking');
  await tap(phone, 'Yes, cancel it');
  await expect(notification(desk)).toContainText('A booking was cancelled');
  await expect(shown(phone, 'Cancelled')).toBeVisible();
});
