import { storePhoto } from '@aaiye/backend/services/catalogue/photos';
import sharp from 'sharp';
import sql from 'sql-template-tag';

import { ok } from '../support/client';
import { everyDay, TODAY } from '../support/world';
import { expectAccessibleSheet } from './support/access';
import { expect, test } from './support/fixtures';
import { shown, storedOn, tap } from './support/steps';

const rows = (phone) => phone.getByRole('link');
const field = (phone) => phone.getByRole('searchbox');

/** The list recycles its rows, so their order on the screen is not their order in the page. */
const rowsInView = (phone) =>
  rows(phone).evaluateAll((all) =>
    all
      .map((row) => ({ top: row.getBoundingClientRect().top, text: row.innerText }))
      .filter(({ top }) => top > 0 && top < innerHeight)
      .sort((a, b) => a.top - b.top)
      .map(({ text }) => text.match(/\w.*/)[0]),
  );
const expectRows = (phone, ...names) => expect.poll(() => rowsInView(phone)).toEqual(names);

async function addPlaces(world) {
  const add = async (rating, offer, fields) => {
    const { id } = await world.addRestaurant(fields);
    await world.db.run(
      sql`update restaurants set rating_avg = ${rating}, rating_count = 9 where id = ${id}`,
    );
    const terms = { description: 'Today only', requiresInAppPay: false, days: [] };
    const dates = { validFrom: TODAY, validTo: TODAY };
    await ok(world.admin.post('/admin/offers', { restaurantId: id, ...offer, ...terms, ...dates }));
  };
  const perks = { paysInApp: true, supersaver: true, memberPartner: true };
  const degchi = { name: 'Degchi', cuisines: ['Biryani'], lat: 19.09, ...perks };
  const wok = {
    name: 'Wok',
    cuisines: ['Chinese'],
    lat: 19.071,
    hours: everyDay('18:00', '23:00'),
  };
  await add(4.6, { type: 'buffet', percent: 20 }, degchi);
  await add(3.2, { type: 'percentFood', percent: 10 }, wok);
  await add(4.1, { type: 'percentBill', percent: 40 }, { name: 'Tandoor', lat: 19.14 });
}

async function sortBy(phone, order) {
  await phone.getByRole('button', { name: /^Sort by/ }).click();
  await tap(phone, order, 'radio');
}

test('a search from Home is remembered until sign-out', async ({ world, openApp }) => {
  await addPlaces(world);
  const phone = await openApp({ as: await world.signIn() });
  await tap(phone, 'Find a place');
  await expect(field(phone)).toBeFocused();
  await phone.keyboard.type('biriyani');
  await expect(rows(phone)).toHaveText([/Degchi.*4\.6.*₹1,200 for two.*20% off the buffet/]);
  await rows(phone).click();
  await tap(phone, 'Back');
  await expect(field(phone)).toHaveValue('biriyani');

  await field(phone).fill('xqzzy');
  await field(phone).press('Enter');
  await tap(phone, 'Clear filters');
  await tap(phone, 'Remove xqzzy from recent searches');
  await phone.reload();
  await expect(shown(phone, 'Recent searches')).toBeVisible();
  await expect(shown(phone, 'xqzzy')).toBeHidden();
  await tap(phone, 'biriyani');
  await expectRows(phone, 'Degchi');

  await tap(phone, 'Profile', 'tab');
  await tap(phone, 'Sign out');
  await tap(phone.getByRole('dialog'), 'Sign out');
  await expect.poll(() => storedOn(phone)).not.toContain('biriyani');
});

test('with location denied, sorts, filters and the map work from the centre', async ({
  world,
  openApp,
}) => {
  await addPlaces(world);
  const phone = await openApp({ path: '/search' });
  await expect(shown(phone, 'Searching from the centre of Mumbai')).toBeVisible();
  await expectRows(phone, 'Degchi', 'Tandoor', 'Wok');
  await tap(phone, 'Sort by: Top rated');
  await expectAccessibleSheet(phone);
  await tap(phone, 'Biggest discount', 'radio');
  await expectRows(phone, 'Tandoor', 'Degchi', 'Wok');
  await sortBy(phone, 'Nearest');
  await expectRows(phone, 'Wok', 'Degchi', 'Tandoor');
  await expect(shown(phone, '111 m · Bandra West')).toBeVisible();

  await tap(phone, 'Show map');
  await tap(phone, 'Tandoor');
  await expect(rows(phone).filter({ hasText: 'Tandoor' })).toBeInViewport({ ratio: 1 });
  await expect(shown(phone, '3 of 3')).toBeVisible();
  await tap(phone, 'Show list');

  await tap(phone, 'Filters');
  await expectAccessibleSheet(phone);
  await tap(phone, 'North Indian', 'checkbox');
  await phone.keyboard.press('Escape');
  await expect(phone.getByRole('dialog')).toBeHidden();

  await tap(phone, 'Filters');
  await tap(phone, 'Five-star buffet', 'checkbox');
  await tap(phone, 'Reset');
  const features = ['Open now', 'Pay in app', 'Buffet', 'Supersaver', 'Aaiye Khaas partner'];
  for (const name of [...features, 'Biryani', 'Chinese']) await tap(phone, name, 'checkbox');
  await tap(phone, '3 km', 'radio');
  await tap(phone, 'Increase: Minimum rating');
  await tap(phone, 'Increase: Lowest cost');
  await tap(phone, 'Decrease: Highest cost');
  const request = phone.waitForRequest(/distanceKm/);
  await tap(phone, 'Show results');
  expect(Object.fromEntries(new URL((await request).url()).searchParams)).toEqual({
    cityId: world.city.id,
    lat: '19.07',
    lng: '72.87',
    sort: 'distance',
    cuisine: 'Biryani,Chinese',
    distanceKm: '3',
    minRating: '2',
    minCost: '200',
    maxCost: '5000',
    openNow: 'true',
    paysInApp: 'true',
    buffet: 'true',
    supersaver: 'true',
    memberPartner: 'true',
  });
  await expectRows(phone, 'Degchi');

  await tap(phone, 'Remove filter: Biryani');
  await tap(phone, 'Clear filters');
  await expectRows(phone, 'Wok', 'Degchi', 'Tandoor');
});

test('a city of 5,000 scrolls with few rows and small pictures, and keeps its place', async ({
  world,
  openApp,
}) => {
  const picture = sharp({ create: { width: 800, height: 600, channels: 3, background: 'tomato' } });
  const photo = await storePhoto(world.server.ctx, await picture.jpeg().toBuffer());
  // They spiral out from the centre, so the nearest come in order of number.
  await world.db.run(sql`
    insert into restaurants (city_id, name, lat, lng, photos, pays_in_app)
    select ${world.city.id}, 'Dhaba ' || n,
      19.07 + n * cos(n) / 50000, 72.87 + n * sin(n) / 50000 / cosd(19.07), array[${photo}], true
    from generate_series(1, 5000) as n`);
  const phone = await openApp({ path: '/search' });
  await tap(phone, 'Pay in app');
  await sortBy(phone, 'Nearest');
  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect(shown(phone, 'Dhaba 1')).toBeInViewport();

  const seen = new Set(await rowsInView(phone));
  await phone.mouse.move(200, 500);
  while (seen.size < 120) {
    await phone.mouse.wheel(0, 500);
    await expect
      .poll(async () => seen.has((await rowsInView(phone)).at(-1)), { intervals: [20] })
      .toBe(false);
    const mounted = await phone.getByText(/^Dhaba \d+$/).allInnerTexts();
    expect(mounted.length).toBeLessThan(30);
    expect(new Set(mounted).size).toBe(mounted.length);
    for (const name of await rowsInView(phone)) seen.add(name);
  }
  expect([...seen]).toEqual([...seen].map((_, index) => `Dhaba ${index + 1}`));
  const loaded = await phone.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(new Set(loaded.filter((url) => url.includes(photo)))).toEqual(
    new Set([`${world.server.url}${photo}?size=thumb`]),
  );

  const opened = (await rowsInView(phone))[4];
  await shown(phone, opened).click();
  await tap(phone, 'Back');
  await expect(shown(phone, opened)).toBeInViewport();
  await expect(shown(phone, 'Filters · 1')).toBeVisible();

  await field(phone).fill('dhaba');
  await expect(shown(phone, 'Searching from the centre of Mumbai')).toBeInViewport();
  await expect(field(phone)).toBeFocused();
});
