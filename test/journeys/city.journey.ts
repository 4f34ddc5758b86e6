import sql from 'sql-template-tag';

import { expect, test } from './support/fixtures';
import { shown, tap } from './support/steps';

test('with location denied, a picked city is listed by rating', async ({ world, openApp }) => {
  const pune = await world.addCity({ name: 'Pune', lat: 18.52, lng: 73.85 });
  for (const [name, rating, lat] of [
    ['Fair', 3.4, 18.52],
    ['Best', 4.8, 18.6],
    ['Good', 4.1, 18.55],
  ]) {
    const { id } = await world.addRestaurant({ cityId: pune.id, name, lat, lng: 73.85 });
    await world.db.run(
      sql`update restaurants set rating_avg = ${rating}, rating_count = 10 where id = ${id}`,
    );
  }

  const phone = await openApp({ city: null });
  await tap(phone, 'Use my location');
  await expect(shown(phone, "We couldn't get your location")).toBeVisible();
  await tap(phone, 'Pune');

  await expect(shown(phone, 'Top rated in Pune')).toBeVisible();
  await expect(phone.getByRole('link')).toHaveText([/Best.*4\.8/, /Good.*4\.1/, /Fair.*3\.4/]);

  await phone.reload();
  await expect(shown(phone, 'Top rated in Pune')).toBeVisible();
});

test('with location allowed, the nearest city is chosen and listed by distance', async ({
  world,
  openApp,
}) => {
  const pune = await world.addCity({ name: 'Pune', lat: 18.52, lng: 73.85 });
  await world.addRestaurant({ cityId: pune.id, name: 'Further', lat: 18.55, lng: 73.85 });
  await world.addRestaurant({ cityId: pune.id, name: 'Closer', lat: 18.531, lng: 73.85 });

  const phone = await openApp({
    city: null,
    permissions: ['geolocation'],
    geolocation: { latitude: 18.53, longitude: 73.85 },
  });
  await tap(phone, 'Use my location');

  await expect(phone.getByRole('link')).toHaveText([/Closer.*111 m/, /Further.*2\.2 km/]);
});

test('an empty city says so, and offers another', async ({ world, openApp }) => {
  await world.addRestaurant({ name: 'Copper Handi' });
  const phone = await openApp({ city: await world.addCity({ name: 'Indore' }) });

  await expect(shown(phone, 'No restaurants in this city yet')).toBeVisible();
  await tap(phone, 'Choose another city');
  await tap(phone, 'Mumbai');
  await expect(shown(phone, 'Copper Handi')).toBeVisible();
});
