import { allItems } from '../support/answers';
import { ok } from '../support/client';
import { pastDiner, writeReview } from '../support/reviews';
import { expectAccessibleSheet } from './support/access';
import { expect, test } from './support/fixtures';
import { shown, signInAs, tap } from './support/steps';

test('a guest signs in to review, and with no visit is told why not and offered a table', async ({
  world,
  openApp,
}) => {
  const { id } = await world.addRestaurant();
  const phone = await openApp({ path: `/restaurant/${id}/reviews` });
  await expect(shown(phone, 'No reviews yet')).toBeVisible();
  await tap(phone, 'Write review');
  await tap(phone, 'Sign in');
  await signInAs(phone, '9876543210', 'Nisha Menon');

  await expect(shown(phone, /Reviews come only from people who have eaten here/)).toBeVisible();
  await expect(phone.getByRole('textbox')).toBeHidden();
  await tap(phone, 'Book a table');
  await expect(phone).toHaveURL(`/restaurant/${id}/book`);
});

test('a diner reviews a completed visit, edits and deletes it, and the rating follows', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant({ name: 'Copper Handi' });
  await ok(writeReview(await pastDiner(world, restaurant), restaurant, { stars: 4 }));
  const diner = await pastDiner(world, restaurant);
  const phone = await openApp({ as: diner, path: `/booking/${diner.booking.id}` });
  const field = phone.getByRole('textbox', { name: 'Your review' });
  async function expectRating(rating) {
    await tap(phone, /Copper Handi/, 'link');
    await expect(shown(phone, rating).first()).toBeVisible();
    await tap(phone, 'Back');
  }
  await expectRating('4.0');

  await tap(phone, 'Write review');
  await field.fill('Superb');
  await tap(phone, 'Post review');
  await expect(phone.getByRole('alert')).toHaveText([
    'Choose from 1 to 5 stars',
    'Use at least 10 characters',
  ]);
  await tap(phone, '5 stars', 'radio');
  await field.fill('Superb dal, and kind staff.');
  await tap(phone, 'Back');
  await expectAccessibleSheet(phone);
  await tap(phone, 'Keep editing');
  await tap(phone, 'Post review');
  await expectRating('4.5');

  await tap(phone, 'Edit review');
  await expect(field).toHaveValue('Superb dal, and kind staff.');
  await tap(phone, '3 stars', 'radio');
  await field.fill('Less good the second time.');
  await tap(phone, 'Save changes');
  await expect(shown(phone, 'Today · Edited')).toBeVisible();
  await expect(shown(phone, 'Less good the second time.')).toBeVisible();
  await expectRating('3.5');

  await tap(phone, 'Delete review');
  await tap(phone, 'Yes, delete it');
  await expect(shown(phone, 'Write review')).toBeVisible();
  await expectRating('4.0');
});

test('a guest who flags a review signs in, and comes back to give a reason', async ({
  world,
  openApp,
}) => {
  const restaurant = await world.addRestaurant();
  const { id } = await ok(writeReview(await pastDiner(world, restaurant, 'Rohan Das'), restaurant));
  const phone = await openApp({ path: `/restaurant/${restaurant.id}/reviews` });

  await tap(phone, 'Report the review by Rohan Das');
  await signInAs(phone, '9876543210', 'Nisha Menon');
  await expectAccessibleSheet(phone);
  await tap(phone, 'Spam or advertising', 'radio');
  await tap(phone, 'Send report');
  await expect(shown(phone, 'Thank you for telling us')).toBeVisible();
  expect(await allItems(world.admin, '/admin/reviews')).toMatchObject([
    { id, reports: [{ reason: 'spam', count: 1 }] },
  ]);
});
