import { randomUUID } from 'node:crypto';

import { reviewApi } from '@aaiye/schemas/review';

import { page, server } from '../support/server';
import { kokum } from './restaurants';

export const aReview = (fields?) => ({
  id: randomUUID(),
  userId: randomUUID(),
  restaurantId: kokum.id,
  authorName: 'Rohan Das',
  stars: 5,
  text: 'The prawn curry is worth the trip.',
  hidden: false,
  createdAt: '2027-02-20T19:00:00.000Z',
  editedAt: null,
  reply: null,
  ...fields,
});

/** Only Kokum House has reviews. */
export function serveReviews({ reviews = [aReview()], own = null, barrier = null } = {}) {
  const rated = { ratingAvg: 4.6, ratingCount: 31, spread: [0, 1, 2, 5, 23], latest: reviews };
  const unrated = { ratingAvg: 0, ratingCount: 0, spread: [0, 0, 0, 0, 0], latest: [] };
  server.on(reviewApi.summary, ({ params }) => (params.id === kokum.id ? rated : unrated));
  server.on(reviewApi.list, ({ params }) => page(params.id === kokum.id ? reviews : []));
  server.on(reviewApi.standing, { review: own, barrier });
}
