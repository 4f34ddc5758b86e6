import { type ReportReason } from '@aaiye/rules/review';
import {
  type AdminReview,
  type AdminReviewsQuery,
  type ReviewDecision,
} from '@aaiye/schemas/admin/review';
import { type Page } from '@aaiye/schemas/page';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { conflict, forbidden, found, notFound, onBreach } from '../../core/errors';
import {
  closeReports,
  insertReport,
  listFlaggedReviews,
  setReviewHidden,
} from '../../queries/reviews/reports';
import { findReview } from '../../queries/reviews/reviews';
import { paginateReviews } from './reviews';

const HIDDEN_AFTER = { hide: true, unhide: false, dismiss: undefined };

const explainBreach = onBreach({
  one_report_each: () => conflict('already_reported', 'You have already reported this review'),
});

export async function reportReview(
  ctx: Context,
  caller: Caller,
  reviewId: string,
  reason: ReportReason,
): Promise<void> {
  const review = await findReview(ctx.db, reviewId);
  if (!review || review.hidden) throw notFound('review');
  if (review.userId === caller.id)
    throw forbidden('This review is yours. You can edit or delete it');
  const report = { reviewId, userId: caller.id, reason, createdAt: ctx.clock.now() };
  await insertReport(ctx.db, report).catch(explainBreach);
}

export function listReviewsForAdmin(
  ctx: Context,
  query: AdminReviewsQuery,
): Promise<Page<AdminReview>> {
  return paginateReviews(query, (window) => listFlaggedReviews(ctx.db, query, window));
}

export function decideOnReview(
  ctx: Context,
  reviewId: string,
  decision: ReviewDecision,
): Promise<AdminReview> {
  return ctx.db.transaction(async (tx) => {
    await closeReports(tx, reviewId, ctx.clock.now());
    return found(await setReviewHidden(tx, reviewId, HIDDEN_AFTER[decision]), 'review');
  });
}
