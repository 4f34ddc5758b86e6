import { type Day } from '@aaiye/rules/time';
import { type PartnerBooking, type PartnerDay } from '@aaiye/schemas/partner';
import sql, { empty } from 'sql-template-tag';

import { type Db } from '../core/database';
import { type Window } from '../core/paging';
import { bookingColumns, isUpcoming } from './bookings';

const partnerBookings = sql`
  select ${bookingColumns}, (
    select json_build_object('name', name, 'phone', coalesce(phone, ''))
    from users where id = b.user_id
  ) as guest
  from bookings b`;

export function getPartnerBooking(db: Db, id: string): Promise<PartnerBooking> {
  return db.one(sql`${partnerBookings} where id = ${id}`);
}

export function listBookingsOnDate(
  db: Db,
  restaurantId: string,
  date: Day,
  { after, limit }: Window<[string, string, string]>,
): Promise<PartnerBooking[]> {
  return db.rows(sql`
    ${partnerBookings}
    where restaurant_id = ${restaurantId} and date = ${date}
      ${after ? sql`and (starts_at, created_at, id) > (${after[0]}, ${after[1]}, ${after[2]})` : empty}
    order by starts_at, created_at, id limit ${limit}`);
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

export function listDayTotals(
  db: Db,
  restaurantId: string,
  fromDate: Day,
  overBy: Date,
): Promise<PartnerDay[]> {
  return db.rows(sql`
    select date, count(*) as bookings, sum(party_size) as covers,
      count(*) filter (where status = 'pending') as pending,
      count(*) filter (where ${isUpcoming(overBy)}) as active
    from bookings b
    where restaurant_id = ${restaurantId} and date >= ${fromDate}
      and status not in ('cancelled', 'rejected', 'noShow')
    group by date order by date`);
}
