import { type ReminderWindow } from '@aaiye/rules/reminder';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';

export interface Reminder {
  bookingId: string;
  userId: string;
  restaurantName: string;
  startsAt: string;
  partySize: number;
}

/** Marks a batch as reminded, and gives it. Another server passes over the same rows. */
export function claimReminders(tx: Db, due: ReminderWindow): Promise<Reminder[]> {
  return tx.rows(sql`
    update bookings b set reminded_of = starts_at
    where id = any(array(
      select id from bookings
      where status = 'confirmed' and reminded_of is distinct from starts_at
        and starts_at > ${due.startsAfter} and starts_at <= ${due.startsBy}
        and updated_at <= ${due.unchangedSince} and user_id is not null
      limit 500 for no key update skip locked
    ))
    returning id as "bookingId", user_id as "userId", starts_at as "startsAt",
      party_size as "partySize",
      (select name from restaurants where id = b.restaurant_id) as "restaurantName"`);
}
