import {
  MAX_REPLY_LENGTH,
  MAX_REVIEW_LENGTH,
  MAX_STARS,
  MIN_REVIEW_LENGTH,
  REPORT_REASONS,
} from '@aaiye/rules/review';
import { z } from 'zod';

import { endpoint } from './endpoint';
import { byId, id, instant, nothing, text } from './fields';
import { pageOf, pageQuery } from './page';
import { restaurant } from './restaurant';

export const reviewFields = z.object({
  stars: z.int(`Choose from 1 to ${MAX_STARS} stars`).min(1).max(MAX_STARS),
  text: text(MIN_REVIEW_LENGTH, MAX_REVIEW_LENGTH),
});
export type ReviewFields = z.infer<typeof reviewFields>;

export const replyFields = z.object({ text: text(1, MAX_REPLY_LENGTH) });
export type ReplyFields = z.infer<typeof replyFields>;

const reply = z.object({ text: z.string(), createdAt: instant, editedAt: instant.nullable() });
export type Reply = z.infer<typeof reply>;

export const review = z
  .object({
    id,
    userId: id,
    restaurantId: id,
    authorName: z.string().describe('"Former user" once the author has asked to be deleted'),
    ...reviewFields.shape,
    hidden: z.boolean().describe('Only its author and admins are given a hidden review'),
    createdAt: instant,
    editedAt: instant.nullable(),
    reply: reply.nullable().describe("The restaurant's answer. A hidden review shows none"),
  })
  .meta({ id: 'Review' });
export type Review = z.infer<typeof review>;

const rating = restaurant.pick({ ratingAvg: true, ratingCount: true }).extend({
  spread: z.array(z.int()).length(MAX_STARS).describe('How many gave 1 star, 2 stars, and so on'),
});
export type Rating = z.infer<typeof rating>;

const reviewSummary = rating.extend({ latest: z.array(review) });
export type ReviewSummary = z.infer<typeof reviewSummary>;

const reviewBarrier = z.object({
  code: z.enum(['visit_required', 'own_restaurant']),
  message: z.string(),
});
export type ReviewBarrier = z.infer<typeof reviewBarrier>;

const reviewStanding = z.object({
  review: review.nullable(),
  barrier: reviewBarrier.nullable().describe('The 403 that writing or editing would get'),
});
export type ReviewStanding = z.infer<typeof reviewStanding>;

export const reportReason = z.enum(REPORT_REASONS);

export const reviewApi = {
  list: endpoint({
    method: 'get',
    path: '/restaurants/:id/reviews',
    summary: "A restaurant's reviews, newest first",
    access: 'public',
    params: byId,
    query: pageQuery,
    response: pageOf(review),
  }),
  summary: endpoint({
    method: 'get',
    path: '/restaurants/:id/reviews/summary',
    summary: "A restaurant's rating, its spread of stars and its latest few reviews",
    access: 'public',
    params: byId,
    response: reviewSummary,
  }),
  standing: endpoint({
    method: 'get',
    path: '/restaurants/:id/reviews/mine',
    summary: "The caller's review of a restaurant, or why they can't write one",
    access: 'user',
    params: byId,
    response: reviewStanding,
  }),
  create: endpoint({
    method: 'post',
    path: '/restaurants/:id/reviews',
    summary: 'Review a restaurant. Its staff, and anyone with no completed visit, get 403',
    access: 'user',
    params: byId,
    body: reviewFields,
    response: review,
    creates: true,
    conflicts: ['already_reviewed'],
  }),
  update: endpoint({
    method: 'patch',
    path: '/reviews/:id',
    summary: "Edit one of the caller's reviews",
    access: 'user',
    params: byId,
    body: reviewFields.partial(),
    response: review,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/reviews/:id',
    summary: "Delete one of the caller's reviews",
    access: 'user',
    params: byId,
    response: nothing,
  }),
  reply: endpoint({
    method: 'put',
    path: '/partner/reviews/:id/reply',
    summary: "Write or edit the restaurant's public reply to a review",
    deed: 'Replied to a review',
    access: 'staff',
    params: byId,
    body: replyFields,
    response: review,
  }),
  removeReply: endpoint({
    method: 'delete',
    path: '/partner/reviews/:id/reply',
    summary: "Remove the restaurant's reply to a review",
    deed: "Removed a restaurant's reply",
    access: 'staff',
    params: byId,
    response: nothing,
  }),
  report: endpoint({
    method: 'post',
    path: '/reviews/:id/reports',
    summary: "Report someone else's review to the admins",
    access: 'user',
    params: byId,
    body: z.object({ reason: reportReason }),
    response: nothing,
    creates: true,
    conflicts: ['already_reported'],
  }),
};
