import { id, instant } from '@aaiye/schemas/fields';
import { type Page, type PageQuery } from '@aaiye/schemas/page';
import {
  type Rating,
  type Review,
  type ReviewBarrier,
  type ReviewFields,
  type ReviewStanding,
  type ReviewSummary,
} from '@aaiye/schemas/review';
import { z } from 'zod';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { conflict, found, ownedBy, Refusal } from '../../core/errors';
import { paginate } from '../../core/paging';
import { deleteReply } from '../../queries/reviews/replies';
import {
  eraseReview,
  findRating,
  findReview,
  findReviewBy,
  hasVisited,
  insertReview,
  listShownReviews,
  type ReviewWindow,
  updateReview,
} from '../../queries/reviews/reviews';

const LATEST_COUNT = 3;

const VISIT_REQUIRED: ReviewBarrier = {
  code: 'visit_required',
  message:
    'Reviews come only from people who have eaten here. Write yours after a meal that you booked or paid for in the app.',
};
const OWN_RESTAURANT: ReviewBarrier = {
  code: 'own_restaurant',
  message: "To keep ratings fair, staff can't review their own restaurant.",
};

const refusalFor = ({ code, message }: ReviewBarrier): Refusal => new Refusal(403, code, message);

async function requireRating(ctx: Context, restaurantId: string): Promise<Rating> {
  return found(await findRating(ctx.db, restaurantId), 'restaurant');
}

export function paginateReviews<Row extends Review>(
  query: PageQuery,
  fetch: (window: ReviewWindow) => Promise<Row[]>,
): Promise<Page<Row>> {
  return paginate(query, z.tuple([instant, id]), {
    fetch,
    keyOf: (row) => [row.createdAt, row.id],
  });
}

export async function listReviews(
  ctx: Context,
  restaurantId: string,
  query: PageQuery,
): Promise<Page<Review>> {
  await requireRating(ctx, restaurantId);
  return paginateReviews(query, (window) => listShownReviews(ctx.db, restaurantId, window));
}

export async function summariseReviews(ctx: Context, restaurantId: string): Promise<ReviewSummary> {
  return {
    ...(await requireRating(ctx, restaurantId)),
    latest: await listShownReviews(ctx.db, restaurantId, { limit: LATEST_COUNT }),
  };
}

export async function getStanding(
  ctx: Context,
  caller: Caller,
  restaurantId: string,
): Promise<ReviewStanding> {
  const review = (await findReviewBy(ctx.db, caller.id, restaurantId)) ?? null;
  // An author can still reach their review of a restaurant that has been archived.
  if (!review) await requireRating(ctx, restaurantId);
  if (caller.restaurantIds.includes(restaurantId)) return { review, barrier: OWN_RESTAURANT };
  const isOpen = review !== null || (await hasVisited(ctx.db, caller.id, restaurantId));
  return { review, barrier: isOpen ? null : VISIT_REQUIRED };
}

export async function writeReview(
  ctx: Context,
  caller: Caller,
  restaurantId: string,
  fields: ReviewFields,
): Promise<Review> {
  const { barrier } = await getStanding(ctx, caller, restaurantId);
  if (barrier) throw refusalFor(barrier);
  const row = { ...fields, userId: caller.id, restaurantId };
  const review = await insertReview(ctx.db, row, ctx.clock.now());
  if (!review)
    throw conflict('already_reviewed', 'You have a review here already. You can edit it');
  return review;
}

export async function editReview(
  ctx: Context,
  caller: Caller,
  reviewId: string,
  patch: Partial<ReviewFields>,
): Promise<Review> {
  const review = ownedBy(caller, await findReview(ctx.db, reviewId), 'review');
  if (caller.restaurantIds.includes(review.restaurantId)) throw refusalFor(OWN_RESTAURANT);
  const { stars = review.stars, text = review.text } = patch;
  if (stars === review.stars && text === review.text) return review;
  return found(await updateReview(ctx.db, reviewId, patch, ctx.clock.now()), 'review');
}

export async function deleteReview(ctx: Context, caller: Caller, reviewId: string): Promise<void> {
  ownedBy(caller, await findReview(ctx.db, reviewId), 'review');
  await ctx.db.transaction(async (tx) => {
    await eraseReview(tx, reviewId);
    await deleteReply(tx, reviewId);
  });
}
