import { ok } from '../support/client';
import { walkIn } from '../support/desk';
import { book, everyDay, ist, TODAY } from '../support/world';
import { expectAccessibleSheet } from './support/access';
import { expect, test } from './support/fixtures';
import { beforeNextWrite, notification, shown, signInAs, tap } from './support/steps';

const card = (desk, name = 'Nisha Menon') => desk.getByRole('group', { name });

/** Nisha Menon's pending booking for tonight, and the host who will answer it. */
async function tonight(world, { slot = '20:00', ...fields } = {}) {
  const restaurant = await world.addRestaurant(fields);
  const diner = await world.signIn(undefined, 'Nisha Menon');
  const booking = await ok(book(diner, restaurant, { date: TODAY, slot, partySize: 4 }));
  return { restaurant, diner, booking, host: await world.staffOf(restaurant) };
}

test('staff confirm a booking, the diner is told, and the party is seated from its slot time', async ({
  world,
  openApp,
}) => {
  const { diner, booking, host } = await tonight(world);
  const phone = await openApp({ as: diner, path: `/booking/${booking.id}` });
  await expect(shown(phone, 'Pending')).toBeVisible();
  const desk = await openApp({ as: host, path: '/partner' });

  await tap(desk, 'Confirm Nisha Menon');
  await expect(notification(phone)).toContainText('Your table is confirmed');
  await expect(shown(phone, 'Confirmed')).toBeVisible();
  await expect(card(desk)).toContainText('Mark seated or no-show from 8:00 pm');
  await expect(desk.getByRole('button', { name: /^(Seated|No-show)/ })).toHaveCount(0);

  await world.setClock(ist(`${TODAY} 20:00`));
  await tap(desk, 'Seated Nisha Menon');
  await expect(shown(phone, 'Seated')).toBeVisible();
});

test('rejecting asks first', async ({ world, openApp }) => {
  const { diner, booking, host } = await tonight(world);
  const desk = await openApp({ as: host, path: '/partner' });
  await tap(desk, 'Reject Nisha Menon');
  await expectAccessibleSheet(desk);
  await tap(desk, 'Keep the booking');
  expect(await ok(diner.get(`/bookings/${booking.id}`))).toMatchObject({ status: 'pending' });

  await tap(desk, 'Reject Nisha Menon');
  await tap(desk, 'Yes, reject it');
  await expect(shown(card(desk), 'Rejected')).toBeVisible();
  await expect(shown(desk, '0 bookings · 0 guests')).toBeVisible();
});

test('a refusal shows beside the booking that the diner cancelled meanwhile', async ({
  world,
  openApp,
}) => {
  const { diner, booking, host } = await tonight(world);
  const desk = await openApp({ as: host, path: '/partner' });
  await tap(desk, 'Reject Nisha Menon');
  await beforeNextWrite(desk, () => ok(diner.post(`/bookings/${booking.id}/cancel`)));
  await tap(desk, 'Yes, reject it');
  await expect(card(desk).getByRole('alert')).toContainText('This booking was cancelled');
  await expect(shown(card(desk), 'Cancelled')).toBeVisible();
});

test("after midnight, last night's party is marked a no-show and then seated", async ({
  world,
  openApp,
}) => {
  const { host } = await tonight(world, {
    hours: everyDay('18:00', '02:00'),
    slots: ['00:30'],
    slot: '00:30',
  });
  await world.setClock(ist('2027-03-11 00:45'));
  const desk = await openApp({ as: host, path: '/partner' });
  await tap(desk, 'Show last night');
  await expect(shown(desk, 'After midnight, so early on Thursday')).toBeVisible();

  await tap(desk, 'No-show Nisha Menon');
  await tap(desk, 'Seated after all Nisha Menon');
  await expect(shown(card(desk), 'Seated')).toBeVisible();
  await expect(shown(desk, '1 booking · 4 guests')).toBeVisible();
});

test('a new booking arrives with no pull and no push, above the slots that are over', async ({
  world,
  openApp,
}) => {
  const { restaurant, host } = await tonight(world, { slot: '13:00' });
  await world.setClock(ist(`${TODAY} 19:00`));
  const desk = await openApp({ as: host, path: '/health' });
  await desk.route('**/dev/**', (route) => route.abort());
  await desk.goto('/partner');
  await expect(card(desk)).toBeVisible();

  const diner = await world.signIn(undefined, 'Farhan Qureshi');
  await ok(book(diner, restaurant, { date: TODAY, note: 'A high chair' }));
  await expect(card(desk, 'Farhan Qureshi')).toContainText(/2\sguests.*Pending.*A high chair/);
  await expect(shown(desk, '2 bookings · 6 guests')).toBeVisible();
  const topOf = async (name) => (await card(desk, name).boundingBox()).y;
  expect(await topOf('Farhan Qureshi')).toBeLessThan(await topOf('Nisha Menon'));
});

test('the desk opens at the party that is due, past those who are eating', async ({
  world,
  openApp,
}) => {
  const { restaurant, host } = await tonight(world);
  await world.setClock(ist(`${TODAY} 19:40`));
  await Promise.all(Array.from({ length: 8 }, () => ok(walkIn(host, restaurant))));
  await world.setClock(ist(`${TODAY} 20:05`));
  const desk = await openApp({ as: host, path: '/partner' });
  await expect(card(desk)).toBeInViewport({ ratio: 1 });
});

test('a push turns an open desk to its restaurant and day, and the switcher turns it back', async ({
  world,
  openApp,
}) => {
  const first = await world.addRestaurant({ name: 'Copper Handi' });
  const second = await world.addRestaurant({ name: 'Tamarind Court' });
  const desk = await openApp({ as: await world.staffOf(second, first) });
  await tap(desk, 'Partner');
  await expect(desk.getByRole('heading', { name: 'Copper Handi' })).toBeVisible();

  await ok(book(await world.signIn(undefined, 'Nisha Menon'), second, { date: '2027-03-25' }));
  await tap(notification(desk), /New booking to confirm/);
  await expect(card(desk)).toBeVisible();
  await expect(desk.getByRole('radio', { name: /25 Mar · 1 to confirm/ })).toBeChecked();

  await tap(desk, /^Today/, 'radio');
  await expect(card(desk)).toBeHidden();
  await tap(desk, '1 to confirm, Thu, 25 Mar');
  await expect(card(desk)).toBeVisible();

  await tap(desk, 'Tamarind Court. Switch restaurant');
  await expectAccessibleSheet(desk);
  await tap(desk.getByRole('dialog'), /^Copper Handi/);
  await expect(shown(desk, 'No bookings on this day')).toBeVisible();
  await tap(desk, 'Back');
  await expect(desk.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test("phones set to New York show India's date and time to diner and staff", async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant();
  const timezoneId = 'America/New_York';
  const phone = await openApp({
    as: await world.signIn(),
    path: `/restaurant/${restaurant.id}/book`,
    timezoneId,
  });
  await tap(phone, /12 Mar/, 'radio');
  await tap(phone, '8:00 pm', 'radio');
  await tap(phone, 'Book table');
  await expect(shown(phone, 'Pending')).toBeVisible();
  await expect(shown(phone, 'Fri, 12 Mar, 8:00 pm')).toBeVisible();

  const desk = await openApp({ as: await world.staffOf(restaurant), path: '/partner', timezoneId });
  await tap(desk, /12 Mar · 1 to confirm/, 'radio');
  await expect(shown(desk, 'Friday, 12 March')).toBeVisible();
  await expect(desk.getByRole('heading', { name: '8:00 pm' })).toBeVisible();
});

test('a guest, a diner and staff of another restaurant are each told what to do', async ({
  world,
  openApp,
}) => {
  const { restaurant } = await tonight(world);
  const path = `/partner?restaurantId=${restaurant.id}&date=soon`;
  const phone = await openApp({ path });
  await tap(phone, 'Sign in');
  await signInAs(phone, '98765 43210', 'Rhea Fernandes');
  await expect(shown(phone, 'This area is for restaurant staff')).toBeVisible();

  const desk = await openApp({ as: await world.staffOf(await world.addRestaurant()), path });
  await tap(desk, 'Open my restaurant');
  await expect(shown(desk, 'Wednesday, 10 March')).toBeVisible();
  await expect(shown(desk, 'No bookings on this day')).toBeVisible();
});

test('the editor shows an affected booking before saving, and keeps it', async ({
  world,
  openApp,
}) => {
  const { restaurant, host } = await tonight(world);
  const saved = () => ok(world.guest.get(`/restaurants/${restaurant.id}`));
  const desk = await openApp({ as: host, path: '/partner' });
  await tap(desk, 'Slots');
  await tap(desk, '8:00 pm', 'checkbox');
  await desk.getByLabel('Another time').fill('8.10pm');
  await desk.keyboard.press('Enter');
  await expect(desk.getByRole('checkbox', { name: '8:10 pm' })).toBeChecked();
  await expect(desk.getByLabel('Another time')).toHaveValue('');
  await desk.getByLabel('Another time').fill('2145');
  await tap(desk, 'Save changes');

  await expect(desk.getByRole('dialog')).toContainText(
    /It stays booked.*Nisha Menon.*Slot removed.*Today, 8:00\spm · 4\sguests/,
  );
  expect((await saved()).slots).toEqual(restaurant.slots);
  await expectAccessibleSheet(desk);
  await tap(desk, 'Save and keep bookings');
  await expect(desk.getByText('The affected booking stays booked.')).toBeVisible();
  expect((await saved()).slots).toEqual(['13:00', '19:30', '20:10', '20:30', '21:45']);

  await tap(desk, 'Back');
  await expect(shown(card(desk), 'Pending')).toBeVisible();
});

test('unsaved changes outlast a wrong field, a failed save and a slip of the back button', async ({
  world,
  openApp,
}) => {
  const { host } = await tonight(world);
  const desk = await openApp({ as: host, path: '/partner' });
  const capacity = desk.getByLabel('Guests per slot');
  await tap(desk, 'Slots');
  await capacity.fill('');
  await tap(desk, 'Save changes');
  await expect(desk.getByText(/Use a whole number/)).toBeVisible();
  await expect(shown(desk, 'Not saved yet. Check “Guests per slot”.')).toBeVisible();

  await capacity.fill('24');
  await desk.route('**/api/**/schedule', (route) => route.abort());
  await tap(desk, 'Save changes');
  await expect(shown(desk, 'Something went wrong. Try again')).toBeVisible();

  await tap(desk, 'Back');
  await tap(desk, 'Keep editing');
  await expect(capacity).toHaveValue('24');
  await tap(desk, 'Back');
  await tap(desk, 'Discard changes');
  await tap(desk, 'Slots');
  await expect(capacity).toHaveValue('10');
});

test('a bare restaurant is given hours and slots, and is then booked', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant({ hours: [], slots: [], capacityPerSlot: 0 });
  const desk = await openApp({ as: await world.staffOf(restaurant), path: '/partner' });
  await tap(desk, 'Set hours and slots');
  await tap(desk, 'Add hours');
  await desk.getByLabel('Opens').fill('noon');
  await desk.getByLabel('Closes').fill('15:00');
  await tap(desk, 'Add hours');
  await desk.getByLabel('Opens').last().fill('10');
  await desk.getByLabel('Closes').last().fill('1am');
  await tap(desk, 'Save changes');
  await expect(shown(desk, 'Is that am or pm?')).toBeVisible();
  await tap(desk, '10:00 pm');
  await expect(shown(desk, 'Closes after midnight, on Tuesday')).toBeVisible();
  await tap(desk, 'Copy to every day');
  await tap(desk, /^Sunday/);
  await tap(desk, 'Mark closed');

  await tap(desk, 'Slots', 'tab');
  await tap(desk, /^60 min/);
  await tap(desk, 'Save changes');
  await expect(desk.getByRole('status')).toContainText('enter how many guests a slot can hold');
  await desk.getByLabel('Guests per slot').fill('20');
  await tap(desk, 'Save changes');
  await expect(shown(desk, 'Diners can book these slots now.')).toBeVisible();
  expect(await ok(world.guest.get(`/restaurants/${restaurant.id}`))).toMatchObject({
    capacityPerSlot: 20,
    slots: ['00:00', '12:00', '13:00', '14:00', '22:00', '23:00'],
    hours: [1, 2, 3, 4, 5, 6].flatMap((day) => [
      { day, open: '12:00', close: '15:00' },
      { day, open: '22:00', close: '01:00' },
    ]),
  });

  const phone = await openApp({ as: await world.signIn(), path: `/restaurant/${restaurant.id}` });
  await tap(phone, 'Book Today, 1:00 pm');
  await expect(shown(phone, 'Pending · 2 guests')).toBeVisible();
});
