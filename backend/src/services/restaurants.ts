import { type Day, dayOf } from '@aaiye/rules/time';
import {
  type AdminRestaurant,
  type NewRestaurant,
  type RestaurantPatch,
} from '@aaiye/schemas/admin/restaurant';
import { type RestaurantDetail } from '@aaiye/schemas/restaurant';

import { type Context } from '../core/context';
import { found, invalid, onBreach } from '../core/errors';
import { listOffersOn } from '../queries/offers';
import { findListedRestaurant, insertRestaurant, updateRestaurant } from '../queries/restaurants';

const explainBreach = onBreach({
  restaurant_city_exists: () => invalid({ cityId: 'There is no such city' }),
  restaurant_position_is_whole: () => invalid({ lat: 'Give lat and lng together' }),
});

export async function getRestaurant(
  ctx: Context,
  id: string,
  offersDate: Day = dayOf(ctx.clock.now()),
): Promise<RestaurantDetail> {
  const restaurant = found(await findListedRestaurant(ctx.db, id), 'restaurant');
  return { ...restaurant, offers: await listOffersOn(ctx.db, id, offersDate) };
}

export function addRestaurant(ctx: Context, fields: NewRestaurant): Promise<AdminRestaurant> {
  return insertRestaurant(ctx.db, fields).catch(explainBreach);
}

export async function changeRestaurant(
  ctx: Context,
  id: string,
  patch: RestaurantPatch,
): Promise<AdminRestaurant> {
  return found(await updateRestaurant(ctx.db, id, patch).catch(explainBreach), 'restaurant');
}
