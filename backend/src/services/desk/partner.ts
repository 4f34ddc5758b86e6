import { VISIT_MS } from '@aaiye/rules/booking';
import { addDays, dayOf, later } from '@aaiye/rules/time';
import { id, instant } from '@aaiye/schemas/fields';
import { MAX_PAGE_SIZE, type Page } from '@aaiye/schemas/page';
import {
  type PartnerBooking,
  type PartnerDay,
  type PartnerRestaurant,
  type RestaurantDayQuery,
} from '@aaiye/schemas/partner';
import { z } from 'zod';

import { type Caller, requireStaffOf } from '../../core/caller';
import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { found } from '../../core/errors';
import { paginate, wholeList } from '../../core/paging';
import { listPartnerRestaurants } from '../../queries/catalogue/restaurants';
import { listBookingsOnDate, listDayTotals } from '../../queries/desk/partner-bookings';

export async function listWorkplaces(
  ctx: Context,
  caller: Caller,
): Promise<Page<PartnerRestaurant>> {
  return wholeList(await listPartnerRestaurants(ctx.db, caller.restaurantIds));
}

export async function getWorkplace(
  db: Db,
  caller: Caller,
  restaurantId: string,
): Promise<PartnerRestaurant> {
  requireStaffOf(caller, restaurantId);
  const [restaurant] = await listPartnerRestaurants(db, [restaurantId]);
  return found(restaurant, 'restaurant');
}

export async function listPartnerDays(
  ctx: Context,
  caller: Caller,
  restaurantId: string,
): Promise<Page<PartnerDay>> {
  requireStaffOf(caller, restaurantId);
  const now = ctx.clock.now();
  const yesterday = addDays(dayOf(now), -1);
  return wholeList(await listDayTotals(ctx.db, restaurantId, yesterday, later(now, -VISIT_MS)));
}

export function listPartnerBookings(
  ctx: Context,
  caller: Caller,
  query: RestaurantDayQuery,
): Promise<Page<PartnerBooking>> {
  const { restaurantId, date = dayOf(ctx.clock.now()), cursor, limit = MAX_PAGE_SIZE } = query;
  requireStaffOf(caller, restaurantId);
  return paginate({ cursor, limit }, z.tuple([instant, instant, id]), {
    fetch: (window) => listBookingsOnDate(ctx.db, restaurantId, date, window),
    keyOf: (booking) => [booking.startsAt, booking.createdAt, booking.id],
  });
}
