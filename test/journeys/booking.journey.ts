import { timeAt } from '@aaiye/rules/time';

import { ok } from '../support/client';
import { book, everyDay, ist, TOMORROW } from '../support/world';
import { expectAccessibleSheet } from './support/access';
import { expect, test } from './support/fixtures';
import { beforeNextWrite, shown, storedOn, tap } from './support/steps';

test('a signed-in diner books in two taps from Home, and can cancel right there', async ({
  world,
  openApp,
}) => {
  await world.addRestaurant({ name: 'Copper Handi' });
  const diner = await world.signIn();
  await ok(book(diner, await world.addRestaurant(), { partySize: 4 }));
  const phone = await openApp({ as: diner });

  await tap(phone, /Copper Handi/, 'link');
  await tap(phone, 'Book Today, 7:30 pm');
  await expect(shown(phone, 'Pending · 4 guests')).toBeVisible();

  await tap(phone, 'Cancel booking');
  await expectAccessibleSheet(phone);
  await tap(phone, 'Yes, cancel it');
  await expect(shown(phone, 'Cancelled · 4 guests')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Book Today, 7:30 pm' })).toBeEnabled();
});

test('a slot that fills meanwhile is refused, and the nearest free ones are offered', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant({ capacityPerSlot: 10 });
  const phone = await openApp({ as: await world.signIn(), path: `/restaurant/${restaurant.id}` });
  await tap(phone, 'More: Guests');
  await tap(phone, 'Book a table');
  await tap(phone, /^Tomorrow/, 'radio');
  await tap(phone, '8:00 pm', 'radio');

  const rival = await world.signIn();
  await beforeNextWrite(phone, () => ok(book(rival, restaurant, { partySize: 8 })));
  await tap(phone, 'Book table');

  const refusal = phone.getByRole('alert');
  await expect(refusal).toContainText('Slot full');
  await expect(refusal.getByRole('button')).toHaveText(['1:00 pm', '7:30 pm', '8:30 pm']);
  await expect(phone.getByRole('radio', { name: '8:00 pm, 2 left' })).toBeChecked();
  await expect(shown(phone, 'Book it for me if seats free up')).toBeVisible();

  await tap(refusal, '8:30 pm');
  await tap(phone, 'Book table');
  await expect(shown(phone, 'Pending')).toBeVisible();
  await expect(shown(phone, 'Tomorrow, 8:30 pm')).toBeVisible();
});

test('cancelling a confirmed booking frees its seats', async ({ world, openApp }) => {
  const restaurant = await world.addRestaurant({ name: 'Copper Handi', slots: ['20:00'] });
  const diner = await world.signIn();
  const { id } = await ok(book(diner, restaurant, { partySize: 10 }));
  await ok(world.admin.post(`/partner/bookings/${id}/status`, { status: 'confirmed' }));

  const phone = await openApp({ as: diner });
  await tap(phone, 'Bookings', 'tab');
  await tap(phone, /Copper Handi.*Confirmed/, 'link');
  await tap(phone, 'Cancel booking');
  await tap(phone, 'Yes, cancel it');
  await expect(phone.getByRole('heading', { name: 'Cancelled' })).toBeVisible();

  const slots = await ok(
    world.guest.get(`/restaurants/${restaurant.id}/slots`, { date: TOMORROW }),
  );
  expect(slots.items).toMatchObject([{ seatsLeft: 10 }]);
});

test('tapping again after a lost answer makes one booking', async ({ world, openApp }) => {
  const restaurant = await world.addRestaurant();
  const diner = await world.signIn();
  const phone = await openApp({
    as: diner,
    path: `/restaurant/${restaurant.id}/book?date=${TOMORROW}&slot=20:00`,
  });
  await phone.route('**/api/v1/bookings', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await tap(phone, 'Book table');
  await expect(shown(phone, 'Something went wrong. Try again')).toBeVisible();
  await tap(phone, 'Book table');

  await expect(shown(phone, 'Pending')).toBeVisible();
  expect((await ok(diner.get('/bookings'))).items).toHaveLength(1);
});

test("Friday's slot past midnight says that it is on Saturday", async ({ world, openApp }) => {
  const restaurant = await world.addRestaurant({
    hours: [{ day: 5, open: '18:00', close: '02:00' }],
    slots: ['00:30'],
  });
  await world.setClock(ist('2027-03-12 23:00'));
  const phone = await openApp({ as: await world.signIn(), path: `/restaurant/${restaurant.id}` });

  await tap(phone, 'Book Tomorrow, 12:30 am');
  await expect(
    shown(phone, 'Pending · 2 guests · After midnight, so early on Saturday'),
  ).toBeVisible();
});

test('on a small phone the form opens on the chosen time, and no time is broken in two', async ({
  world,
  openApp,
}) => {
  const slots = Array.from({ length: 22 }, (_, step) => timeAt(12 * 60 + step * 30));
  const { id } = await world.addRestaurant({ slots, hours: everyDay('12:00', '23:00') });
  const phone = await openApp({
    path: `/restaurant/${id}/book?date=${TOMORROW}&slot=22:00`,
    viewport: { width: 320, height: 640 },
  });
  const chosen = phone.getByRole('radio', { name: '10:00 pm', checked: true });
  await expect(chosen).toBeInViewport({ ratio: 1 });
  await expect(chosen).toHaveJSProperty('offsetHeight', 44);
  await expect(shown(phone, /10:00\u00A0pm · 2\u00A0guests/)).toBeVisible();
});

test('a link keeps its date on a phone whose clock is wrong', async ({ world, openApp }) => {
  const { id } = await world.addRestaurant({ name: 'Copper Handi' });
  const phone = await openApp({ path: `/restaurant/${id}` });
  await expect.poll(() => storedOn(phone)).toContain('capacityPerSlot');

  await phone.clock.setSystemTime(ist('2026-06-01 12:00'));
  await phone.goto(`/restaurant/${id}/book?date=2027-03-20&slot=20:00`);
  await expect(shown(phone, 'Sat, 20 Mar, 8:00 pm · 2 guests')).toBeVisible();
});
