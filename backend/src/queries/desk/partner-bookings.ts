import { type Day } from '@aaiye/rules/time';
import { type ClosureTarget } from '@aaiye/schemas/closure';
import { type PartnerBooking, type PartnerDay } from '@aaiye/schemas/partner';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { bookingColumns, isUpcoming } from '../bookings/bookings';
import { pageBy } from '../keyset';

// A phone guest's past is that of their number's phone bookings, and never of an account.
const partnerBookings = sql`
  select ${bookingColumns}, b.source, (
    select json_build_object(
      'name', coalesce((select name from users where id = b.user_id), b.guest_name, ''),
      'phone', coalesce((select phone from users where id = b.user_id), b.guest_phone, ''),
      'visits', count(*) filter (where past.status in ('seated', 'completed')),
      'noShows', count(*) filter (where past.status = 'noShow')
    )
    from (
      select status from bookings
      where user_id = b.user_id and restaurant_id = b.restaurant_id and starts_at < b.starts_at
        and status not in ('cancelled', 'rejected')
      union all
      select status from bookings
      where guest_phone = b.guest_phone and restaurant_id = b.restaurant_id
        and starts_at < b.starts_at
    ) past
  ) as guest
  from bookings b`;

export function getPartnerBooking(db: Db, id: string): Promise<PartnerBooking> {
  return db.one(sql`${partnerBookings} where id = ${id}`);
}

export function listBookingsOnDate(
  db: Db,
  restaurantId: string,
  date: Day,
  window: Window<[string, string, string]>,
): Promise<PartnerBooking[]> {
  return db.rows(sql`
    ${partnerBookings}
    where restaurant_id = ${restaurantId} and date = ${date}
    ${pageBy([sql`starts_at`, sql`created_at`, sql`id`], 'asc', window)}`);
}

export function listBookingsHoldingSeats(
  db: Db,
  restaurantIds: string[],
  fromDate: Day,
  startingAfter: Date,
): Promise<PartnerBooking[]> {
  return db.rows(sql`
    ${partnerBookings}
    where restaurant_id = any(${restaurantIds}) and date >= ${fromDate}
      and starts_at > ${startingAfter} and seats_held > 0
    order by starts_at, created_at, id`);
}

export function listBookingsToClose(
  db: Db,
  restaurantId: string,
  { date, slot }: ClosureTarget,
  now: Date,
): Promise<PartnerBooking[]> {
  return db.rows(sql`
    ${partnerBookings}
    where restaurant_id = ${restaurantId} and date = ${date} and slot = coalesce(${slot}, slot)
      and starts_at > ${now} and seats_held > 0
    order by starts_at, created_at, id`);
}

/** Erases what staff typed about a guest. The booking stays in the day's count. */
export function forgetGuests(which: Sql): Sql {
  return sql`
    update bookings set guest_name = null, guest_phone = null, note = null
    where guest_name is not null and ${which}`;
}

export function forgetGuestsBefore(db: Db, moment: Date): Promise<number> {
  return db.run(forgetGuests(sql`starts_at <= ${moment}`));
}

export function listDayTotals(
  db: Db,
  restaurantId: string,
  fromDate: Day,
  overBy: Date,
): Promise<PartnerDay[]> {
  return db.rows(sql`
    select date, count(b.id) as bookings, coalesce(sum(party_size), 0) as covers,
      count(*) filter (where status = 'pending') as pending,
      count(*) filter (where ${isUpcoming(overBy)}) as active, count(c.date) > 0 as closed
    from (
      select * from bookings
      where restaurant_id = ${restaurantId} and date >= ${fromDate}
        and status not in ('cancelled', 'rejected', 'noShow')
    ) b
    full join (
      select date from closures
      where restaurant_id = ${restaurantId} and date >= ${fromDate} and slot is null
    ) c using (date)
    group by date order by date`);
}
