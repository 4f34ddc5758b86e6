import { FORMER_USER } from '@aaiye/rules/privacy';
import { type Rating, type Review, review, type ReviewFields } from '@aaiye/schemas/review';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { insertFields, selectFields, setFields } from '../fields';
import { pageBy } from '../keyset';
import { shownReply } from './replies';

export type ReviewWindow = Window<[createdAt: string, id: string]>;

// Someone who typed their number where the name was asked for must not have it published.
export const reviewColumns = sql`
  ${selectFields('v', review.keyof().exclude(['authorName', 'reply']).options)}, (
    select case
      when u.deletion_requested_at is not null then ${FORMER_USER}
      when u.name = '' or u.name ~ '([0-9][^0-9]*){10}' then 'A diner'
      else u.name
    end from users u where u.id = v.user_id
  ) as "authorName", ${shownReply} as reply`;

/** Ends a `where` over reviews `v` with one page of them. */
export function newestFirst(window: ReviewWindow): Sql {
  return pageBy([sql`v.created_at`, sql`v.id`], 'desc', window);
}

/** What opens the review gate. */
export async function hasVisited(db: Db, userId: string, restaurantId: string): Promise<boolean> {
  const visit = await db.maybe(sql`
    select from bookings
    where user_id = ${userId} and restaurant_id = ${restaurantId} and status = 'completed'
    union all
    select from payments
    where user_id = ${userId} and restaurant_id = ${restaurantId} and status = 'paid'
    limit 1`);
  return visit !== undefined;
}

export function findRating(db: Db, restaurantId: string): Promise<Rating | undefined> {
  return db.maybe(sql`
    select rating_avg as "ratingAvg", rating_count as "ratingCount", rating_spread as spread
    from restaurants where id = ${restaurantId} and listed`);
}

export function listShownReviews(
  db: Db,
  restaurantId: string,
  window: ReviewWindow,
): Promise<Review[]> {
  return db.rows(sql`
    select ${reviewColumns} from reviews v
    where restaurant_id = ${restaurantId} and shown ${newestFirst(window)}`);
}

export function findReview(db: Db, id: string): Promise<Review | undefined> {
  return db.maybe(sql`select ${reviewColumns} from reviews v where id = ${id} and not deleted`);
}

export function findReviewBy(
  db: Db,
  userId: string,
  restaurantId: string,
): Promise<Review | undefined> {
  return db.maybe(sql`
    select ${reviewColumns} from reviews v
    where user_id = ${userId} and restaurant_id = ${restaurantId} and not deleted`);
}

/** Gives nothing if the author has a review there already. */
export function insertReview(
  db: Db,
  fields: ReviewFields & Pick<Review, 'userId' | 'restaurantId'>,
  now: Date,
): Promise<Review | undefined> {
  return db.maybe(sql`
    insert into reviews as v ${insertFields({ ...fields, createdAt: now })}
    on conflict on constraint one_review_each do update
      set stars = excluded.stars, text = excluded.text, created_at = excluded.created_at
      where v.deleted
    returning ${reviewColumns}`);
}

export function updateReview(
  db: Db,
  id: string,
  patch: Partial<ReviewFields>,
  now: Date,
): Promise<Review | undefined> {
  return db.maybe(sql`
    update reviews v set ${setFields({ ...patch, editedAt: now })}
    where id = ${id} and not deleted returning ${reviewColumns}`);
}

export async function eraseReview(db: Db, id: string): Promise<void> {
  await db.run(
    sql`update reviews set stars = null, text = null, edited_at = null where id = ${id}`,
  );
}
