import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { spelt } from '../fields';

/** The reply to the review `v`. */
export const shownReply = sql`(
  select json_build_object(
    'text', a.text, 'createdAt', ${spelt(sql`a.created_at`)},
    'editedAt', ${spelt(sql`a.edited_at`)}
  ) from review_replies a where a.review_id = v.id and v.shown
)`;

interface RepliedTo {
  userId: string;
  restaurantId: string;
  restaurantName: string;
}

/** Holds off the review's deletion, and a colleague's reply, until the transaction ends. */
export function lockShownReview(tx: Db, reviewId: string): Promise<RepliedTo | undefined> {
  return tx.maybe(sql`
    select v.user_id as "userId", r.id as "restaurantId", r.name as "restaurantName"
    from reviews v join restaurants r on r.id = v.restaurant_id
    where v.id = ${reviewId} and v.shown for no key update of v`);
}

/** Says whether the review had no reply before. The same words again are not an edit. */
export async function saveReply(
  db: Db,
  { reviewId, staffId, text }: { reviewId: string; staffId: string; text: string },
  now: Date,
): Promise<boolean> {
  const saved = await db.maybe<{ isNew: boolean }>(sql`
    insert into review_replies as a (review_id, text, written_by, created_at)
    values (${reviewId}, ${text}, ${staffId}, ${now})
    on conflict (review_id) do update
      set text = excluded.text, edited_by = excluded.written_by, edited_at = excluded.created_at
      where a.text <> excluded.text
    returning edited_at is null as "isNew"`);
  return saved?.isNew ?? false;
}

export async function deleteReply(db: Db, reviewId: string): Promise<void> {
  await db.run(sql`delete from review_replies where review_id = ${reviewId}`);
}
