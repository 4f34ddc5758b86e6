import { adminReviewApi } from '@aaiye/schemas/admin/review';

import { decideOnReview, listReviewsForAdmin } from '../../../services/reviews/reports';
import { type Route, route } from '../../route';

export const adminReviewRoutes: Route[] = [
  route(adminReviewApi.list, (ctx, { query }) => listReviewsForAdmin(ctx, query)),
  route(adminReviewApi.decide, (ctx, { params, body }) =>
    decideOnReview(ctx, params.id, body.decision),
  ),
];
