import { ok } from '../support/client';
import { book } from '../support/world';
import { expect, test } from './support/fixtures';
import { coldStartOffline, shown, storedOn, tap } from './support/steps';

test('offline, Book is disabled and labelled, and nothing fires on reconnecting', async ({
  world,
  openApp,
}) => {
  await world.addRestaurant({ name: 'Copper Handi' });
  const diner = await world.signIn();
  const phone = await openApp({ as: diner });
  await expect(shown(phone, 'Copper Handi')).toBeVisible();

  await phone.context().setOffline(true);
  await expect(shown(phone, 'Offline')).toBeVisible();
  await tap(phone, /Copper Handi/, 'link');
  const bookButton = phone.getByRole('button', { name: 'Book a table · Offline' });
  await expect(bookButton).toBeDisabled();
  await bookButton.click({ force: true });

  await phone.context().setOffline(false);
  await expect(phone.getByRole('button', { name: 'Book Today, 8:00 pm' })).toBeEnabled();
  await expect(shown(phone, 'Offline')).toBeHidden();
  expect((await ok(diner.get('/bookings'))).items).toEqual([]);
});

test('a cold start offline shows Home and My bookings, and no position was saved', async ({
  world,
  openApp,
}) => {
  const diner = await world.signIn();
  await ok(
    book(diner, await world.addRestaurant({ name: 'Copper Handi' }), { note: 'A quiet corner' }),
  );
  const phone = await openApp({
    as: diner,
    permissions: ['geolocation'],
    geolocation: { latitude: 19.0812, longitude: 72.8834 },
  });
  await expect(phone.getByText('1.9 km')).toBeVisible();
  await expect.poll(() => storedOn(phone)).toMatch(/^(?=.*A quiet corner)(?=.*trendingCuisines)/);
  expect(await storedOn(phone)).not.toMatch(/19\.0812|72\.8834|distanceM/);

  await coldStartOffline(phone);
  await expect(shown(phone, 'Offline')).toBeVisible();
  await expect(shown(phone, 'Copper Handi')).toBeVisible();
  await tap(phone, 'Bookings', 'tab');
  await tap(phone, /Copper Handi.*Pending/, 'link');
  await expect(shown(phone, 'A quiet corner')).toBeVisible();
});

test('signing out leaves nothing of the account on the phone', async ({ world, openApp }) => {
  const diner = await world.signIn();
  await ok(book(diner, await world.addRestaurant(), { note: 'A quiet corner' }));
  const phone = await openApp({ as: diner, path: '/bookings' });
  await expect.poll(() => storedOn(phone)).toContain('A quiet corner');

  await tap(phone, 'Profile', 'tab');
  await tap(phone, 'Sign out');
  await tap(phone.getByRole('dialog'), 'Sign out');

  const traces = new RegExp(
    ['quiet corner', 'Asha', diner.user.id, diner.user.phone.slice(3), diner.token].join('|'),
  );
  await expect.poll(() => storedOn(phone)).not.toMatch(traces);
  expect((await diner.get('/me')).status).toBe(401);
});

test('a call that hangs shows a skeleton, then times out with a retry', async ({
  world,
  openApp,
}) => {
  await world.addRestaurant({ name: 'Copper Handi' });
  const phone = await openApp({ city: null });
  let calls = 0;
  await phone.route('**/api/v1/home*', (route) => calls++ > 0 && route.continue());
  await tap(phone, 'Mumbai');

  await expect(phone.getByRole('progressbar')).toBeVisible();
  await expect(shown(phone, 'Something went wrong. Try again')).toBeVisible({ timeout: 30_000 });
  await tap(phone, 'Try again');
  await expect(shown(phone, 'Copper Handi')).toBeVisible();
});
