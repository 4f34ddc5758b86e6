import { DAY_MS } from '@aaiye/rules/time';

import { ok } from '../support/client';
import { addEvent, buy } from '../support/events';
import { addFestival, addOffer } from '../support/offers';
import { payBill } from '../support/payments';
import { book } from '../support/world';
import { expect, test } from './support/fixtures';
import { shown, storedOn, tap } from './support/steps';

const ONE_RECORD = /\/api\/v1\/\w+\/[\da-f-]{36}$/;
const ADDRESS = '12 Hill Road, Bandra West';

const neverAnswer = (phone, calls) => phone.route(calls, () => {});

test('a returning diner sees Home before any request answers, a day later and elsewhere', async ({
  world,
  openApp,
}) => {
  await world.addRestaurant({ name: 'Degchi' });
  const located = {
    as: await world.signIn(),
    permissions: ['geolocation'],
    geolocation: { latitude: 19.08, longitude: 72.88 },
  };
  for (const options of [{}, located]) {
    const phone = await openApp(options);
    await expect.poll(() => storedOn(phone)).toContain('Degchi');

    await phone.clock.setSystemTime(Date.now() + DAY_MS);
    await phone.context().setGeolocation({ latitude: 19.09, longitude: 72.88 });
    await neverAnswer(phone, '**/api/**');
    await phone.reload();
    await expect(shown(phone, 'Degchi')).toBeVisible();
  }
});

test('a record opens from any list that shows it, before its own request answers', async ({
  world,
  openApp,
}) => {
  const diner = await world.signIn();
  const degchi = await world.addRestaurant({ name: 'Degchi', paysInApp: true });
  const festival = await addFestival(world);
  await addOffer(world, degchi, { festivalId: festival.id });
  await ok(diner.put(`/me/saved-restaurants/${degchi.id}`));
  await ok(book(diner, degchi, { note: 'A quiet corner' }));
  await payBill(world, diner, degchi);
  await buy(world, diner, await addEvent(world, { description: 'Twelve new comics' }));

  const phone = await openApp({ as: diner, path: '/health' });
  await neverAnswer(phone, ONE_RECORD);
  // Each launch starts with nothing saved, so the list on screen is the record's only source.
  await phone.addInitScript(() => localStorage.removeItem('aaiye.saved'));
  async function opens(name, content) {
    await phone.getByRole('link', { name }).first().click();
    await expect(shown(phone, content)).toBeVisible();
    await tap(phone, 'Back');
    await expect(shown(phone, content)).toBeHidden();
  }

  await phone.goto('/');
  await opens('Degchi', ADDRESS);
  await opens('Spring Feast', /^Deals in/);
  await opens('Open Mic', 'Twelve new comics');
  await tap(phone, 'Bookings', 'tab');
  await opens(/Degchi.*Pending/, 'A quiet corner');

  await phone.goto('/search');
  await opens('Degchi', ADDRESS);
  await tap(phone, 'Show map');
  await opens('Degchi', ADDRESS);
  await world.addRestaurant({ name: 'Tiffin Room' });
  await tap(phone, 'Show list');
  await tap(phone, 'Find a free table');
  await tap(phone, 'Show free tables');
  await opens('Tiffin Room', ADDRESS);

  for (const [path, name, content] of [
    ['/saved', 'Degchi', ADDRESS],
    ['/pay', 'Degchi', 'Bill amount'],
    ['/events', 'Open Mic', 'Twelve new comics'],
    ['/tickets', 'Open Mic', 'View receipt'],
    ['/payments', 'Degchi', 'Receipt'],
  ]) {
    await phone.goto(path);
    await opens(name, content);
  }

  await phone.route('**/festivals/*', (route) => route.continue());
  await phone.goto(`/festival/${festival.id}`);
  await opens('Degchi', ADDRESS);
});
