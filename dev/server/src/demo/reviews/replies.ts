import { type Context } from '@aaiye/backend/core/context';
import { replyToReview } from '@aaiye/backend/services/reviews/replies';
import { listReviews } from '@aaiye/backend/services/reviews/reviews';
import { DAY_MS, later } from '@aaiye/rules/time';
import { type Review } from '@aaiye/schemas/review';

import { inTurn } from '../dice';
import { type People } from '../people';
import { backAt } from '../visit';

function answerTo({ authorName, stars }: Review, turn: number): string {
  const [name] = authorName.split(' ');
  if (stars <= 3)
    return `We're sorry, ${name}. We have gone over this with the team. Ask for Vikram next time, and let us make it up to you.`;
  const thanks = [
    `Thank you, ${name}. We read this out in the kitchen before service. Do come again.`,
    `So glad you came, ${name}. Next time, ask what the chef is cooking off the menu.`,
    `That made our day, ${name}. Your table will be waiting.`,
  ];
  return inTurn(thanks, turn);
}

/** The test staff have answered every other recent review, which leaves them the newest. */
export async function addReplies(ctx: Context, { staff }: People): Promise<void> {
  for (const restaurantId of staff.restaurantIds) {
    const { items } = await listReviews(ctx, restaurantId, { limit: 6 });
    for (const [turn, review] of items.filter((_, at) => at % 2).entries()) {
      const repliedAt = later(new Date(review.createdAt), DAY_MS / 2);
      await replyToReview(backAt(ctx, repliedAt), staff, review.id, answerTo(review, turn));
    }
  }
}
