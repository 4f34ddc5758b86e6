import { MINUTE_MS } from '@aaiye/rules/time';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { allItems, badFields, idsOf } from '../support/answers';
import { mark } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { pastDiner, ratingFrom, ratingOf, writeReview } from '../support/reviews';
import { useWorld } from '../support/use-world';
import { book, ist, TOMORROW } from '../support/world';

const world = await useWorld();
const { admin, guest } = world;

const listed = ({ id }, query?) => allItems(guest, `/restaurants/${id}/reviews`, query);
const standing = (diner, { id }) => ok(diner.get(`/restaurants/${id}/reviews/mine`));
const report = (person, { id }, reason = 'spam') =>
  person.post(`/reviews/${id}/reports`, { reason });
const decide = ({ id }, decision) => ok(admin.post(`/admin/reviews/${id}/decision`, { decision }));
const flagged = async ({ id }, query?) =>
  (await allItems(admin, '/admin/reviews', query)).filter((each) => each.restaurantId === id);

async function reviewed(fields?) {
  const restaurant = await world.addRestaurant();
  const author = await pastDiner(world, restaurant);
  const review = await ok(writeReview(author, restaurant, fields));
  return { restaurant, author, review, path: `/reviews/${review.id}` };
}

test("only the diner's own completed booking at that restaurant opens the gate", async () => {
  const { restaurant } = await reviewed();
  const diner = await pastDiner(world, await world.addRestaurant());
  async function expectBlocked() {
    const { status, body } = await writeReview(diner, restaurant);
    expect([status, body.error.code]).toEqual([403, 'visit_required']);
    expect(await standing(diner, restaurant)).toEqual({ review: null, barrier: body.error });
  }
  expect(await outcome(writeReview(guest, restaurant))).toBe('401 unauthorized');
  await expectBlocked();
  const booking = await ok(book(diner, restaurant));
  await expectBlocked();
  await world.setClock(ist(`${TOMORROW} 20:05`));
  await ok(mark(admin, booking, 'seated'));
  await expectBlocked();

  await world.passTime(361 * MINUTE_MS);
  expect(await standing(diner, restaurant)).toEqual({ review: null, barrier: null });
  expect(await outcome(writeReview(diner, restaurant))).toBe('201');
});

test('someone who joins the staff can delete their review, but neither edit nor write one', async () => {
  const { restaurant, author, path } = await reviewed();
  await ok(admin.put('/admin/staff', { phone: author.user.phone, restaurantIds: [restaurant.id] }));
  expect(await outcome(author.patch(path, { stars: 5 }))).toBe('403 own_restaurant');
  await ok(author.delete(path));
  expect(await outcome(writeReview(author, restaurant))).toBe('403 own_restaurant');
});

test('the rating follows a review as it is written, edited, deleted and written again', async () => {
  const { restaurant, author, review, path } = await reviewed({
    text: '  बहुत बढ़िया <b>खाना</b> 😋\n',
  });
  expect(review).toMatchObject({
    authorName: 'Asha Rao',
    text: 'बहुत बढ़िया <b>खाना</b> 😋',
    editedAt: null,
  });
  expect(await outcome(writeReview(author, restaurant, { stars: 1 }))).toBe('409 already_reviewed');
  expect(await ok(author.patch(path, { stars: 4 }))).toEqual(review);
  expect(await ratingOf(world, restaurant)).toEqual(ratingFrom([4]));

  expect(await ok(author.patch(path, { stars: 2 }))).toEqual({
    ...review,
    stars: 2,
    editedAt: expect.any(String),
  });
  expect(await ratingOf(world, restaurant)).toEqual(ratingFrom([2]));

  await ok(author.delete(path));
  expect(await ratingOf(world, restaurant)).toEqual(ratingFrom([]));
  expect(await listed(restaurant)).toEqual([]);
  expect(await outcome(author.patch(path, { stars: 5 }))).toBe('404 not_found');
  expect(await outcome(author.delete(path))).toBe('404 not_found');

  expect(await ok(writeReview(author, restaurant, { stars: 5 }))).toMatchObject({ editedAt: null });
  expect(await ratingOf(world, restaurant)).toEqual(ratingFrom([5]));
});

test('only its author can edit or delete a review', async () => {
  const { restaurant, review, path } = await reviewed();
  for (const other of [await pastDiner(world, restaurant), admin]) {
    expect(await outcome(other.patch(path, { stars: 1 }))).toBe('404 not_found');
    expect(await outcome(other.delete(path))).toBe('404 not_found');
  }
  expect(await listed(restaurant)).toEqual([review]);
});

test('a review has 1 to 5 whole stars and 10 to 1,000 characters', async () => {
  const { restaurant, author, path } = await reviewed({ text: 'x'.repeat(10) });
  await ok(author.patch(path, { text: 'x'.repeat(1000) }));
  for (const bad of [
    { stars: 0 },
    { stars: 6 },
    { stars: 3.5 },
    { text: ' 123456789 ' },
    { text: 'x'.repeat(1001) },
  ]) {
    expect(await badFields(writeReview(author, restaurant, bad))).toEqual(Object.keys(bad));
    expect(await badFields(author.patch(path, bad))).toEqual(Object.keys(bad));
  }
});

test('reviews are paged newest first, and the summary holds the latest three', async () => {
  const restaurant = await world.addRestaurant();
  const reviews = [];
  for (const stars of [5, 3, 4, 5, 1]) {
    await world.passTime(MINUTE_MS);
    reviews.unshift(
      await ok(writeReview(await pastDiner(world, restaurant), restaurant, { stars })),
    );
  }
  const path = `/restaurants/${restaurant.id}/reviews`;
  expect(await listed(restaurant, { limit: 2 })).toEqual(reviews);
  expect(await badFields(guest.get(path, { cursor: 'x' }))).toEqual(['cursor']);
  expect(await ok(guest.get(`${path}/summary`))).toEqual({
    ratingAvg: 3.6,
    ratingCount: 5,
    spread: [1, 0, 1, 1, 2],
    latest: reviews.slice(0, 3),
  });
});

test('an author is never shown by number, and is a former user once they ask to be deleted', async () => {
  const { restaurant, author } = await reviewed();
  await ok(author.patch('/me', { name: '+91 98765 43210' }));
  expect(await listed(restaurant)).toMatchObject([{ authorName: 'A diner' }]);
  await world.db.run(
    sql`update users set deletion_requested_at = now() where id = ${author.user.id}`,
  );
  expect(await listed(restaurant)).toMatchObject([{ authorName: 'Former user' }]);
  expect(await ratingOf(world, restaurant)).toEqual(ratingFrom([4]));
});

test("an archived restaurant's reviews are gone for all but their authors", async () => {
  const { restaurant, author, review } = await reviewed();
  const other = await pastDiner(world, restaurant);
  await ok(admin.patch(`/admin/restaurants/${restaurant.id}`, { archived: true }));
  expect(await outcome(guest.get(`/restaurants/${restaurant.id}/reviews`))).toBe('404 not_found');
  expect(await outcome(writeReview(other, restaurant))).toBe('404 not_found');
  expect(await standing(author, restaurant)).toMatchObject({ review });
});

test('anyone else signed in reports a review once, and an admin can dismiss the reports', async () => {
  const { restaurant, author, review } = await reviewed();
  const reader = await world.signIn();
  expect(await outcome(report(guest, review))).toBe('401 unauthorized');
  expect(await outcome(report(author, review))).toBe('403 forbidden');
  expect(await badFields(report(reader, review, 'boring'))).toEqual(['reason']);
  expect(await flagged(restaurant)).toEqual([]);

  await ok(report(reader, review));
  await ok(report(admin, review));
  await ok(report(await world.staffOf(restaurant), review, 'fake'));
  expect(await outcome(reader.get('/admin/reviews'))).toBe('403 forbidden');
  expect(await flagged(restaurant)).toEqual([
    {
      ...review,
      restaurantName: restaurant.name,
      reports: [
        { reason: 'spam', count: 2 },
        { reason: 'fake', count: 1 },
      ],
    },
  ]);

  await decide(review, 'dismiss');
  expect(await outcome(report(reader, review, 'fake'))).toBe('409 already_reported');
  expect(await flagged(restaurant)).toEqual([]);
  expect(await listed(restaurant)).toEqual([review]);
});

test('a hidden review leaves the list and the rating until it is unhidden, whatever its author does', async () => {
  const { restaurant, author, review, path } = await reviewed();
  async function expectHidden() {
    expect(await listed(restaurant)).toEqual([]);
    expect(await ratingOf(world, restaurant)).toEqual(ratingFrom([]));
    expect(await standing(author, restaurant)).toMatchObject({ review: { hidden: true } });
    expect(await flagged(restaurant, { status: 'hidden' })).toHaveLength(1);
  }
  await decide(review, 'hide');
  await decide(review, 'hide');
  await expectHidden();
  expect(await outcome(report(admin, review))).toBe('404 not_found');
  await ok(author.patch(path, { stars: 2 }));
  await expectHidden();
  await ok(author.delete(path));
  const rewritten = await ok(writeReview(author, restaurant, { stars: 1 }));
  await expectHidden();

  await decide(rewritten, 'unhide');
  expect(idsOf(await listed(restaurant))).toEqual([rewritten.id]);
  expect(await ratingOf(world, restaurant)).toEqual(ratingFrom([1]));
});

test('deleting and rewriting a review does not shed its reports', async () => {
  const { restaurant, author, review, path } = await reviewed();
  await ok(report(admin, review));
  await ok(author.delete(path));
  expect(await flagged(restaurant)).toEqual([]);
  await ok(writeReview(author, restaurant));
  expect(await flagged(restaurant)).toMatchObject([{ reports: [{ count: 1 }] }]);
});
