import { type ReportReason } from '@aaiye/rules/review';
import { type AdminReview, type AdminReviewsQuery } from '@aaiye/schemas/admin/review';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { restaurantsNamed } from '../catalogue/restaurant-table';
import { insertFields, setFields } from '../fields';
import { findMatching } from '../tables';
import { newestFirst, reviewColumns, type ReviewWindow } from './reviews';

const restaurantName = sql`(select name from restaurants where id = v.restaurant_id)`;

const adminColumns = sql`${reviewColumns},
  ${restaurantName} as "restaurantName",
  (
    select coalesce(json_agg(tally order by count desc, reason), '[]') from (
      select reason, count(*) from review_reports
      where review_id = v.id and decided_at is null group by reason
    ) tally
  ) as reports`;

const HAS_STATUS = {
  reported: sql`id in (select review_id from review_reports where decided_at is null)`,
  hidden: sql`hidden`,
  answered: sql`shown and id in (select review_id from review_replies)`,
};

export async function insertReport(
  db: Db,
  fields: { reviewId: string; userId: string; reason: ReportReason; createdAt: Date },
): Promise<void> {
  await db.run(sql`insert into review_reports ${insertFields(fields)}`);
}

export async function closeReports(db: Db, reviewId: string, now: Date): Promise<void> {
  await db.run(sql`
    update review_reports set decided_at = ${now}
    where review_id = ${reviewId} and decided_at is null`);
}

export async function listFlaggedReviews(
  db: Db,
  { status = 'reported', q }: AdminReviewsQuery,
  window: ReviewWindow,
): Promise<AdminReview[]> {
  const lookUp = (pattern: string): Sql =>
    sql`select id from reviews where restaurant_id in ${restaurantsNamed(pattern)}`;
  const isSought = await findMatching(db, { id: sql`v.id`, searchIn: restaurantName, lookUp }, q);
  return db.rowsUnprepared(sql`
    select ${adminColumns} from reviews v
    where not deleted and ${HAS_STATUS[status]} and ${isSought}
    ${newestFirst(window)}`);
}

/** With `hidden` left out, the review stays as it is. */
export function setReviewHidden(
  db: Db,
  id: string,
  hidden?: boolean,
): Promise<AdminReview | undefined> {
  return db.maybe(sql`
    update reviews v set ${setFields({ hidden })}
    where id = ${id} and not deleted returning ${adminColumns}`);
}
