import { type Day, dayOf } from '@aaiye/rules/time';
import {
  type AdminRestaurant,
  type NewRestaurant,
  type RestaurantPatch,
  type RestaurantRow,
  type RestaurantsQuery,
} from '@aaiye/schemas/admin/restaurant';
import { type Page } from '@aaiye/schemas/page';
import { type RestaurantDetail } from '@aaiye/schemas/restaurant';

import { type Context } from '../../core/context';
import { found, invalid, onBreach } from '../../core/errors';
import { listOffersOn } from '../../queries/catalogue/offers';
import { listRestaurantTable } from '../../queries/catalogue/restaurant-table';
import {
  findAdminRestaurant,
  findListedRestaurant,
  insertRestaurant,
  updateRestaurant,
} from '../../queries/catalogue/restaurants';
import { fillEditedRestaurants } from '../bookings/waitlist';
import { editRecord } from '../edits';

const explainBreach = onBreach({
  restaurant_city_exists: () => invalid({ cityId: 'There is no such city' }),
  restaurant_position_is_whole: () => invalid({ lat: 'Give lat and lng together' }),
  pure_veg_menu_is_veg: () =>
    invalid({ pureVeg: 'Take the egg and non-veg dishes off its menu first' }),
});

export async function getRestaurant(
  ctx: Context,
  id: string,
  offersDate: Day = dayOf(ctx.clock.now()),
): Promise<RestaurantDetail> {
  const restaurant = found(await findListedRestaurant(ctx.db, id), 'restaurant');
  return { ...restaurant, offers: await listOffersOn(ctx.db, id, offersDate) };
}

export function browseRestaurants(
  ctx: Context,
  query: RestaurantsQuery,
): Promise<Page<RestaurantRow>> {
  return listRestaurantTable(ctx.db, query);
}

export async function getAdminRestaurant(ctx: Context, id: string): Promise<AdminRestaurant> {
  return found(await findAdminRestaurant(ctx.db, id), 'restaurant');
}

export function addRestaurant(ctx: Context, fields: NewRestaurant): Promise<AdminRestaurant> {
  return insertRestaurant(ctx.db, fields).catch(explainBreach);
}

export function changeRestaurant(
  ctx: Context,
  id: string,
  { version, ...patch }: RestaurantPatch,
): Promise<AdminRestaurant> {
  return editRecord(ctx.db, { table: 'restaurants', id, version }, async (tx) => {
    const restaurant = found(await updateRestaurant(tx, id, patch), 'restaurant');
    await fillEditedRestaurants(tx, [id], ctx.clock.now());
    return restaurant;
  }).catch(explainBreach);
}
