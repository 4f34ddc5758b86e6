import { type Day, type Time } from '@aaiye/rules/time';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';

export interface SlotTotal {
  slot: Time;
  startsAt: string;
  covers: number;
  waiting: number;
}

/** For each of a date's slots that has any guests or waiting parties. */
export function listSlotTotals(db: Db, restaurantId: string, date: Day): Promise<SlotTotal[]> {
  const onDate = sql`restaurant_id = ${restaurantId} and date = ${date}`;
  return db.rows(sql`
    select slot, starts_at as "startsAt", sum(covers) as covers, sum(waiting) as waiting
    from (
      select slot, starts_at, party_size as covers, 0 as waiting from bookings
      where ${onDate} and status not in ('cancelled', 'rejected', 'noShow')
      union all
      select slot, starts_at, 0, 1 from waitlist where ${onDate}
    ) parties
    group by slot, starts_at`);
}
