import sql from 'sql-template-tag';

import { ok } from './client';
import { book } from './world';

/** Completes a booking without moving the clock that other tests share. */
export const complete = (world, { id }) =>
  world.db.run(sql`update bookings set status = 'completed' where id = ${id}`);

/** A new diner with a completed visit to the restaurant. */
export async function pastDiner(world, restaurant, name?) {
  const diner = await world.signIn(undefined, name);
  const booking = await ok(book(diner, restaurant));
  await complete(world, booking);
  return { ...diner, booking };
}

export const writeReview = (diner, { id }, fields = {}) =>
  diner.post(`/restaurants/${id}/reviews`, {
    stars: 4,
    text: 'The dal was worth the trip.',
    ...fields,
  });

export const reply = (staff, { id }, text = 'Thank you. Do come again.') =>
  staff.put(`/partner/reviews/${id}/reply`, { text });

export async function ratingOf(world, { id }) {
  const { ratingAvg, ratingCount } = await ok(world.guest.get(`/restaurants/${id}`));
  const { spread } = await ok(world.guest.get(`/restaurants/${id}/reviews/summary`));
  return { ratingAvg, ratingCount, spread };
}

/** The rating that these stars should give. */
export const ratingFrom = (stars) => ({
  ratingAvg: stars.length && stars.reduce((sum, each) => sum + each) / stars.length,
  ratingCount: stars.length,
  spread: [1, 2, 3, 4, 5].map((star) => stars.filter((each) => each === star).length),
});
