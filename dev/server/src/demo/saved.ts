import { type Context } from '@aaiye/backend/core/context';
import { saveRestaurant } from '@aaiye/backend/services/catalogue/saved-restaurants';

import { FLAGSHIP_NAME } from './flagship';
import { type People } from './people';
import { type DemoRestaurant, restaurantNamed } from './restaurants';

export async function addSavedRestaurants(
  ctx: Context,
  restaurants: DemoRestaurant[],
  { diner, member }: People,
): Promise<void> {
  const flagship = restaurantNamed(restaurants, FLAGSHIP_NAME);
  const local = restaurants.filter(({ cityId }) => cityId === flagship.cityId);
  const partners = local.filter(({ memberPartner }) => memberPartner);
  for (const { id } of local.slice(1, 6)) await saveRestaurant(ctx, diner.id, id);
  for (const { id } of partners.slice(0, 4)) await saveRestaurant(ctx, member.id, id);
}
