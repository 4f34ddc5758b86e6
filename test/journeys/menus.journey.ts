import { ok } from '../support/client';
import { dish, SECTIONS, setMenu } from '../support/menus';
import { expect, test } from './support/fixtures';
import { coldStartOffline, shown, storedOn, tap } from './support/steps';

const several = (name) => ({
  name,
  dishes: [1, 2, 3, 4, 5, 6, 7, 8].map((n) => dish(`${name} ${n}`)),
});

test('a diner finds a halal place, reads its menu, and opens it again offline', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant({ name: 'Copper Handi', halal: true });
  await world.addRestaurant({ name: 'Plum Pagoda' });
  await ok(setMenu(world, restaurant, [...SECTIONS, ...['Breads', 'Rice', 'Sweets'].map(several)]));
  const phone = await openApp({ path: '/search' });
  const chip = (name) => phone.getByRole('radio', { name });
  await expect(shown(phone, 'Plum Pagoda')).toBeVisible();
  await tap(phone, /^Filters/);
  await tap(phone, 'Halal', 'checkbox');
  await tap(phone, 'Show results');
  await expect(shown(phone, 'Plum Pagoda')).toBeHidden();
  await tap(phone, /Copper Handi/, 'link');
  await tap(phone, 'Menu 27 dishes · Halal', 'link');
  await expect(shown(phone, '₹149.50')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Contains egg' })).toBeVisible();

  await shown(phone, 'Rogan josh').hover();
  await phone.mouse.wheel(0, 9000);
  await expect(chip('Sweets')).toBeChecked();
  await expect(chip('Sweets')).toBeInViewport({ ratio: 1 });

  await tap(phone, 'Veg only', 'switch');
  await expect(chip('Starters')).toBeChecked();
  await expect(chip('Mains')).toBeHidden();
  await expect(shown(phone, 'Egg pakoda')).toBeHidden();
  await chip('Rice').click();
  await expect(chip('Rice')).toBeChecked();
  await expect(phone.getByRole('heading', { name: 'Rice' })).toBeInViewport();
  await expect(shown(phone, 'Breads 8')).not.toBeInViewport();

  await expect.poll(() => storedOn(phone)).toContain('Rogan josh');
  await coldStartOffline(phone, `/restaurant/${restaurant.id}/menu`);
  await expect(shown(phone, 'Rogan josh')).toBeVisible();
});
