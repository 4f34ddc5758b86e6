import { ok } from '../support/client';
import { addFestival, addOffer, FREE_DISH } from '../support/offers';
import { expect, test } from './support/fixtures';
import { shown, tap } from './support/steps';

test('the offer chosen while booking reaches the booking and the staff', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant();
  const drinks = await addOffer(world, restaurant, { type: 'percentDrinks' });
  await addOffer(world, restaurant, FREE_DISH);
  const phone = await openApp({
    as: await world.signIn(),
    path: `/restaurant/${restaurant.id}/book?slot=20:00`,
  });

  await tap(phone, /20% off drinks/, 'checkbox');
  await ok(world.admin.patch(`/admin/offers/${drinks.id}`, { archived: true }));
  await tap(phone, 'Book table');
  await expect(phone.getByRole('alert')).toContainText("That offer doesn't run here on that date");
  await expect(phone.getByRole('checkbox')).toHaveCount(1);

  await tap(phone, /Free dish/, 'checkbox');
  await tap(phone, 'Book table');
  await expect(shown(phone, 'Show this at the table')).toBeVisible();

  const desk = await openApp({ as: await world.staffOf(restaurant), path: '/partner' });
  await expect(desk.getByRole('group', { name: 'Asha Rao' })).toContainText(FREE_DISH.description);
});

test("a coming festival's deal is booked for the first day on which it runs", async ({
  world,
  openApp,
}) => {
  const festival = await addFestival(world, { startDate: '2027-03-15' });
  const restaurant = await world.addRestaurant({ name: 'Copper Handi' });
  await addOffer(world, restaurant, { percent: 50, festivalId: festival.id, days: [3] });
  const phone = await openApp({ as: await world.signIn(), path: `/festival/${festival.id}` });

  await expect(shown(phone, 'The deals begin on Mon, 15 Mar')).toBeVisible();
  await tap(phone, 'Book Copper Handi with 50% off the bill');
  await tap(phone, '8:00 pm', 'radio');
  await tap(phone, 'Book table');

  await expect(shown(phone, 'Wed, 17 Mar, 8:00 pm')).toBeVisible();
  await expect(shown(phone, '50% off the bill')).toBeVisible();
});
