import { reviewApi } from '@aaiye/schemas/review';

import { removeReply, replyToReview } from '../../services/reviews/replies';
import { reportReview } from '../../services/reviews/reports';
import {
  deleteReview,
  editReview,
  getStanding,
  listReviews,
  summariseReviews,
  writeReview,
} from '../../services/reviews/reviews';
import { type Route, route } from '../route';

export const reviewRoutes: Route[] = [
  route(reviewApi.list, (ctx, { params, query }) => listReviews(ctx, params.id, query)),
  route(reviewApi.summary, (ctx, { params }) => summariseReviews(ctx, params.id)),
  route(reviewApi.standing, (ctx, { caller, params }) => getStanding(ctx, caller, params.id)),
  route(reviewApi.create, (ctx, { caller, params, body }) =>
    writeReview(ctx, caller, params.id, body),
  ),
  route(reviewApi.update, (ctx, { caller, params, body }) =>
    editReview(ctx, caller, params.id, body),
  ),
  route(reviewApi.remove, (ctx, { caller, params }) => deleteReview(ctx, caller, params.id)),
  route(reviewApi.reply, (ctx, { caller, params, body }) =>
    replyToReview(ctx, caller, params.id, body.text),
  ),
  route(reviewApi.removeReply, (ctx, { caller, params }) => removeReply(ctx, caller, params.id)),
  route(reviewApi.report, (ctx, { caller, params, body }) =>
    reportReview(ctx, caller, params.id, body.reason),
  ),
];
