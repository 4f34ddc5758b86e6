import { ok } from '../support/client';
import { ring } from '../support/desk';
import { book, ist, TODAY, TOMORROW } from '../support/world';
import { expectAccessibleSheet } from './support/access';
import { expect, test } from './support/fixtures';
import { beforeNextWrite, notification, shown, tap } from './support/steps';

const bar = (desk, name) => desk.getByRole('button', { name });

test('staff close a date once they have seen every guest, diners are told why, and it reopens', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant();
  const host = await world.staffOf(restaurant);
  const diner = await world.signIn(undefined, 'Nisha Menon');
  const booking = await ok(book(diner, restaurant));
  const phone = await openApp({ as: diner, path: `/booking/${booking.id}` });
  await expect(shown(phone, 'Pending')).toBeVisible();
  const desk = await openApp({ as: host, path: `/partner?date=${TOMORROW}` });
  await tap(desk, 'Covers', 'tab');
  await tap(desk, 'Close this date');
  await expect(desk.getByRole('listitem')).toContainText('Nisha Menon');
  await tap(desk, 'Private event', 'radio');

  await beforeNextWrite(desk, () => ok(ring(host, restaurant, { guestPhone: '98200 11223' })));
  await tap(desk, 'Close and cancel 1 booking');
  await expect(desk.getByText(/The bookings have just changed/)).toBeVisible();
  await tap(desk, 'Close and cancel 2 bookings');
  await expect(shown(desk, 'Tell these guests')).toBeVisible();
  await expect(desk.getByRole('button', { name: 'Call Mr Rege' })).toBeVisible();
  await expect(desk.getByRole('radio', { name: '11 Mar · Closed' })).toBeChecked();

  await expect(notification(phone)).toContainText('had to cancel, for a private event');
  await expect(phone.getByText(/it is hosting a private event/)).toBeVisible();
  await phone.goto(`/restaurant/${restaurant.id}/book`);
  await tap(phone, /11 Mar · Closed/, 'radio');
  await expect(shown(phone, 'The restaurant is closed on this date')).toBeVisible();

  await tap(desk, 'Reopen this date');
  await expect(desk.getByRole('button', { name: 'Close this date' })).toBeVisible();
});

test('a phone booking and a walk-in fill the covers, and a slot is blocked', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant();
  await world.setClock(ist(`${TODAY} 19:40`));
  const desk = await openApp({ as: await world.staffOf(restaurant), path: '/partner' });
  await tap(desk, 'Phone booking');
  await tap(desk, '8:00 pm', 'radio');
  await desk.getByLabel("Guest's name").fill('Mr Rege');
  await desk.getByLabel('Mobile number').fill('98200');
  await tap(desk, 'Book and confirm');
  await expect(shown(desk, 'Enter a 10-digit Indian mobile number')).toBeVisible();
  await desk.getByLabel('Mobile number').fill('098200 11223');
  await tap(desk, 'Book and confirm');
  await expect(shown(desk, 'Booked: Mr Rege · Today, 8:00 pm · 2 guests')).toBeInViewport();
  await expect(desk.getByRole('group', { name: 'Mr Rege' })).toContainText(/Confirmed.*By phone/);

  await tap(desk, 'Covers', 'tab');
  await tap(desk, 'Walk-in');
  await expectAccessibleSheet(desk);
  await tap(desk, 'Seat 2 guests');
  await expect(shown(desk, 'Seated: Walk-in · Today, 7:30 pm · 2 guests')).toBeInViewport();
  await expect(bar(desk, '7:30 pm · 2 of 10 seats')).toBeVisible();

  await tap(desk, '8:00 pm · 2 of 10 seats');
  await expectAccessibleSheet(desk);
  await tap(desk, 'Cancel booking Mr Rege');
  await expect(desk.getByRole('dialog').getByText('Yes, cancel it')).toBeVisible();
  await expectAccessibleSheet(desk);
  await tap(desk, 'Yes, cancel it');
  await expect(shown(desk, 'Nobody is booked at this time.')).toBeVisible();
  await tap(desk, 'Block this slot');
  await tap(desk, 'Repairs', 'radio');
  await tap(desk, 'Block this slot');
  await expect(bar(desk, '8:00 pm · 0 of 10 seats · Blocked')).toBeVisible();
});

test('a phone booking at a restaurant with no hours leads to setting them', async ({
  world,
  openApp,
}) => {
  const host = await world.staffOf(await world.addRestaurant({ hours: [], slots: [] }));
  const desk = await openApp({ as: host, path: '/partner/phone-booking' });
  await expect(shown(desk, 'To take bookings, add opening hours.')).toBeVisible();
  await tap(desk, 'Set hours and slots');
  await expect(desk.getByRole('button', { name: 'Add hours' })).toBeVisible();
});
