import { DAY_MS } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { allItems, badFields } from '../support/answers';
import { ok, outcome } from '../support/client';
import { pastDiner, reply, writeReview } from '../support/reviews';
import { useWorld } from '../support/use-world';

const world = await useWorld();

async function reviewed(name?) {
  const restaurant = await world.addRestaurant();
  const author = await pastDiner(world, restaurant, name);
  const review = await ok(writeReview(author, restaurant));
  return { restaurant, author, review, staff: await world.staffOf(restaurant) };
}

const replies = async ({ id }) =>
  (await allItems(world.guest, `/restaurants/${id}/reviews`)).map((review) => review.reply);

test('a reply shows under its review, can be edited and removed, and is told once', async () => {
  const { restaurant, author, review, staff } = await reviewed();
  const today = expect.stringMatching(/^2027-03-10T[\d:.]{12}Z$/);
  expect(await badFields(reply(staff, review, ' '))).toEqual(['text']);
  await Promise.all([1, 2, 3].map(() => ok(reply(staff, review, ' Thank you '))));
  expect(await replies(restaurant)).toEqual([
    { text: 'Thank you', createdAt: today, editedAt: null },
  ]);

  await ok(reply(await world.staffOf(restaurant), review, 'Many thanks'));
  expect(await replies(restaurant)).toEqual([
    { text: 'Many thanks', createdAt: today, editedAt: today },
  ]);
  expect(await author.pushes()).toEqual([
    {
      title: `${restaurant.name} replied to your review`,
      body: 'Thank you',
      path: `/restaurant/${restaurant.id}/reviews`,
    },
  ]);

  await ok(staff.delete(`/partner/reviews/${review.id}/reply`));
  expect(await replies(restaurant)).toEqual([null]);
});

test('hiding a review hides its reply, even from its author, until it is unhidden', async () => {
  const { restaurant, author, review, staff } = await reviewed();
  const decide = (decision) =>
    ok(world.admin.post(`/admin/reviews/${review.id}/decision`, { decision }));
  const answered = await ok(reply(staff, review));
  await decide('hide');
  expect(
    (await ok(author.get(`/restaurants/${restaurant.id}/reviews/mine`))).review.reply,
  ).toBeNull();
  expect(await outcome(reply(staff, review, 'And another thing'))).toBe('404 not_found');
  await decide('unhide');
  expect(await replies(restaurant)).toEqual([answered.reply]);
});

test("a deleted review's reply never comes back under the next, even if they crossed", async () => {
  const { restaurant, author, review, staff } = await reviewed();
  await ok(reply(staff, review));
  for (let round = 0; round < 5; round++) {
    await Promise.all([ok(author.delete(`/reviews/${review.id}`)), reply(staff, review)]);
    expect((await ok(writeReview(author, restaurant))).reply).toBeNull();
  }
});

test("a deleted diner's and a deleted host's names leave their replies, and no one else's", async () => {
  const hers = await reviewed('Zarina Quettawala');
  const elsewhere = await reviewed();
  const text = 'Thanks, zarina! From Vikram Shetty';
  for (const { staff, review } of [hers, elsewhere]) await ok(reply(staff, review, text));
  for (const person of [hers.author, hers.staff]) {
    expect(JSON.stringify(await ok(person.get('/me/export')))).toContain(text);
    await ok(person.post('/me/deletion'));
  }
  await world.passTime(8 * DAY_MS);
  expect(await replies(hers.restaurant)).toMatchObject([
    { text: 'Thanks, [removed]! From [removed]' },
  ]);
  expect(await replies(elsewhere.restaurant)).toMatchObject([{ text }]);
});
