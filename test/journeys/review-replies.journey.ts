import { ok } from '../support/client';
import { pastDiner, writeReview } from '../support/reviews';
import { expectAccessibleSheet } from './support/access';
import { expect, test } from './support/fixtures';
import { notification, shown, tap } from './support/steps';

test('staff reply to a review, its author is told, and they edit and remove it', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant({ name: 'Copper Handi' });
  const diner = await pastDiner(world, restaurant);
  await ok(writeReview(diner, restaurant));
  const phone = await openApp({ as: diner });
  const desk = await openApp({ as: await world.staffOf(restaurant), path: '/partner' });
  const field = desk.getByRole('textbox', { name: 'Your reply' });

  await tap(desk, 'Reviews');
  await tap(desk, 'Reply to Asha Rao');
  await tap(desk, 'Post reply');
  await expect(desk.getByRole('alert')).toHaveText('Fill this in');
  await expectAccessibleSheet(desk);
  await field.fill('Thank you, Asha');
  await tap(desk, 'Close');
  await tap(desk, 'Finish reply to Asha Rao');
  await tap(desk, 'Post reply');

  await notification(phone).getByText('Copper Handi replied to your review').click();
  await expect(shown(phone, 'Reply from the restaurant')).toBeVisible();

  await tap(desk, 'Edit reply to Asha Rao');
  await expect(field).toHaveValue('Thank you, Asha');
  await field.fill('Do come again');
  await tap(desk, 'Save reply');
  await expect(field).toBeHidden();
  await expect(shown(desk, 'Do come again')).toBeVisible();
  await tap(desk, 'Remove reply to Asha Rao');
  await expectAccessibleSheet(desk);
  await tap(desk, 'Remove reply');
  await expect(shown(desk, 'Do come again')).toBeHidden();
});
