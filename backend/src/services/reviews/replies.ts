import { type Review } from '@aaiye/schemas/review';

import { type Caller, requireStaffOf } from '../../core/caller';
import { type Context } from '../../core/context';
import { found } from '../../core/errors';
import { queueMessages } from '../../queries/messages/queue';
import { deleteReply, lockShownReview, saveReply } from '../../queries/reviews/replies';
import { findReview } from '../../queries/reviews/reviews';

/** The review's author is told of a new reply, and not of an edit. */
export function replyToReview(
  ctx: Context,
  caller: Caller,
  reviewId: string,
  text: string,
): Promise<Review> {
  return ctx.db.transaction(async (tx) => {
    const review = found(await lockShownReview(tx, reviewId), 'review');
    requireStaffOf(caller, review.restaurantId);
    const isNew = await saveReply(tx, { reviewId, staffId: caller.id, text }, ctx.clock.now());
    if (isNew) {
      const content = {
        title: `${review.restaurantName} replied to your review`,
        body: text,
        path: `/restaurant/${review.restaurantId}/reviews`,
      };
      await queueMessages(tx, [{ userId: review.userId, topic: 'reviewReplies', content }]);
    }
    return found(await findReview(tx, reviewId), 'review');
  });
}

export async function removeReply(ctx: Context, caller: Caller, reviewId: string): Promise<void> {
  const review = found(await findReview(ctx.db, reviewId), 'review');
  requireStaffOf(caller, review.restaurantId);
  await deleteReply(ctx.db, reviewId);
}
