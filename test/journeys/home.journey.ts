import { ok } from '../support/client';
import { TODAY } from '../support/world';
import { expect, test } from './support/fixtures';
import { shown, tap } from './support/steps';

test('Home comes from one request, and each part leads on', async ({ world, openApp }) => {
  for (const costForTwo of [400, 600, 900]) await world.addRestaurant({ costForTwo });
  const { id } = await world.addRestaurant({
    name: 'Silver Leaf',
    costForTwo: 5000,
    cuisines: ['Awadhi'],
  });
  const dates = { startDate: TODAY, endDate: TODAY, validFrom: TODAY, validTo: TODAY };
  const festival = await ok(
    world.admin.post('/admin/festivals', { name: 'Winter Feast', ...dates }),
  );
  const offer = {
    type: 'percentBill',
    percent: 40,
    description: 'All day',
    festivalId: festival.id,
  };
  await ok(world.admin.post('/admin/offers', { restaurantId: id, ...offer, ...dates }));

  const phone = await openApp({ city: null });
  await expect(shown(phone, 'Mumbai')).toBeVisible();
  const calls = [];
  phone.on('request', (request) => calls.push(...(request.url().match(/\/api\/v1\/\w+/) ?? [])));
  await tap(phone, 'Mumbai');
  for (const name of ["Today's best offers", 'Luxury on a budget']) {
    await expect(phone.getByRole('group', { name }).getByRole('link')).toHaveText([
      /40% off the bill.*Silver Leaf/,
    ]);
  }
  // The header asks whether to offer Pay bill, which is none of Home's content.
  expect(calls.filter((path) => path !== '/api/v1/features')).toEqual(['/api/v1/home']);

  await tap(phone, /Winter Feast/, 'link');
  await tap(phone, /Silver Leaf/, 'link');
  await expect(shown(phone, 'Open until 11 pm')).toBeVisible();

  await phone.goto('/');
  await tap(phone, 'Awadhi');
  await expect(phone.getByRole('link')).toHaveText([/Silver Leaf/]);
});
