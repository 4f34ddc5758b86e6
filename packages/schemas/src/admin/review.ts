import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId } from '../fields';
import { pageOf } from '../page';
import { reportReason, review } from '../review';
import { tableQuery } from './record';

const adminReview = review
  .extend({
    restaurantName: z.string(),
    reports: z
      .array(z.object({ reason: reportReason, count: z.int() }))
      .describe('Those still to be decided, commonest first'),
  })
  .meta({ id: 'AdminReview' });
export type AdminReview = z.infer<typeof adminReview>;

const adminReviewsQuery = tableQuery.omit({ descending: true }).extend({
  status: z
    .enum(['reported', 'hidden', 'answered'])
    .optional()
    .describe('`reported` when left out'),
});
export type AdminReviewsQuery = z.infer<typeof adminReviewsQuery>;

const decision = z.enum(['hide', 'unhide', 'dismiss']);
export type ReviewDecision = z.infer<typeof decision>;

export const adminReviewApi = {
  list: endpoint({
    method: 'get',
    path: '/admin/reviews',
    summary: 'Reported, hidden or answered reviews, newest first',
    access: 'admin',
    query: adminReviewsQuery,
    response: pageOf(adminReview),
  }),
  decide: endpoint({
    method: 'post',
    path: '/admin/reviews/:id/decision',
    summary: 'Hide or unhide a review, or leave it as it is. Each closes its reports',
    access: 'admin',
    params: byId,
    body: z.object({ decision }),
    response: adminReview,
  }),
};
