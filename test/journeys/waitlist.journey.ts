import { cancel, mark } from '../support/bookings';
import { ok } from '../support/client';
import { wait } from '../support/waitlist';
import { book, ist, TOMORROW } from '../support/world';
import { expectAccessibleSheet } from './support/access';
import { expect, test } from './support/fixtures';
import { beforeNextWrite, notification, shown, tap } from './support/steps';

test('a diner waits for a full slot, and is booked when seats free up', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant();
  const holder = await world.signIn();
  const held = await ok(book(holder, restaurant, { partySize: 10 }));
  await ok(wait(await world.signIn(), restaurant));
  const path = `/restaurant/${restaurant.id}/book?date=${TOMORROW}`;
  const phone = await openApp({ as: await world.signIn(), path });

  await tap(phone, '8:00 pm, Full', 'radio');
  await tap(phone, 'Book it for me if seats free up');
  await expect(shown(phone, 'No. 2 in line')).toBeVisible();

  await ok(cancel(holder, held));
  await tap(notification(phone), /Seats freed up/);
  await tap(phone, 'Cancel booking');
  await tap(phone, 'Yes, cancel it');
  await expect(phone.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
});

test('a diner leaves the waitlist', async ({ world, openApp }) => {
  const diner = await world.signIn();
  await ok(wait(diner, await world.addRestaurant(), { partySize: 12 }));
  const phone = await openApp({ as: diner, path: '/bookings' });

  await tap(phone, /^Leave the waitlist:/);
  await expectAccessibleSheet(phone);
  await tap(phone, 'Yes, leave it');
  await expect(shown(phone, 'No tables booked')).toBeVisible();
});

test('a refused change keeps the table, and a past one is booked again', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant();
  const diner = await world.signIn();
  const booking = await ok(book(diner, restaurant));
  await ok(mark(world.admin, booking, 'confirmed'));
  const phone = await openApp({ as: diner, path: `/booking/${booking.id}` });

  await tap(phone, 'Change');
  await tap(phone, 'More: Guests');
  await tap(phone, '8:30 pm', 'radio');
  const rival = await world.signIn();
  await beforeNextWrite(phone, () => ok(book(rival, restaurant, { slot: '20:30', partySize: 10 })));
  await tap(phone, 'Save changes');
  await expect(shown(phone, /You still have your table: Tomorrow, 8:00\spm/)).toBeVisible();

  await tap(phone.getByRole('alert'), '7:30 pm');
  await tap(phone, 'Save changes');
  await expect(phone.getByRole('heading', { name: 'Pending' })).toBeVisible();
  await expect(shown(phone, 'Tomorrow, 7:30 pm')).toBeVisible();

  await world.setClock(ist('2027-03-12 12:00'));
  await phone.reload();
  await tap(phone, 'Book again');
  await expect(shown(phone, 'Today, 7:30 pm · 3 guests')).toBeVisible();
});
