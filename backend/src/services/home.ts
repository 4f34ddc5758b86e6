import { dayOf } from '@aaiye/rules/time';
import { type Home } from '@aaiye/schemas/home';
import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import { type Whereabouts } from '@aaiye/schemas/search';

import { type Context } from '../core/context';
import { describeCity } from '../queries/home';
import { listDiscounted } from '../queries/search';
import { cardsOf, searchOf, searchRestaurants } from './search';

const CUISINE_CHIPS = 10;
const SHELF_SIZE = 10;

export async function getHome(ctx: Context, whereabouts: Whereabouts): Promise<Home> {
  const now = ctx.clock.now();
  async function largestDiscounts(minCost?: number): Promise<RestaurantCard[]> {
    const search = searchOf({ ...whereabouts, minCost }, now);
    return cardsOf(await listDiscounted(ctx.db, search, { limit: SHELF_SIZE }), whereabouts);
  }

  const [{ luxuryCost, ...city }, nearYou, offers] = await Promise.all([
    describeCity(ctx.db, whereabouts.cityId, dayOf(now), CUISINE_CHIPS),
    searchRestaurants(ctx, whereabouts),
    largestDiscounts(),
  ]);
  return { ...city, nearYou, offers, luxury: luxuryCost ? await largestDiscounts(luxuryCost) : [] };
}
