import { addDays, dayOf } from '@aaiye/rules/time';
import sql from 'sql-template-tag';

import { type Db } from '../core/database';

/** Sets up to `limit` scores that differ from the number of visits since then. */
export function updateTrendingScores(
  db: Db,
  { since, until }: { since: Date; until: Date },
  limit: number,
): Promise<number> {
  return db.run(sql`
    with visits as (
      select restaurant_id from bookings
      where created_at between ${since} and ${until} and source = 'app'
        -- For the index: no table is booked for a date before last night's.
        and date >= ${addDays(dayOf(since), -1)}
        and status not in ('cancelled', 'rejected', 'noShow')
      union all
      select restaurant_id from payments
      where paid_at between ${since} and ${until} and status = 'paid'
        and restaurant_id is not null
    ), outdated as (
      select id, coalesce(score, 0) as score
      from (select restaurant_id as id, count(*) as score from visits group by 1) as fresh
        full join (select id, trending_score from restaurants where trending_score <> 0) as kept
          using (id)
      where score is distinct from trending_score
      limit ${limit}
    ), free as (
      select outdated.* from outdated join restaurants r using (id)
      for no key update of r skip locked
    )
    update restaurants r set trending_score = free.score from free where r.id = free.id`);
}
