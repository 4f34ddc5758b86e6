import { dayOf } from '@aaiye/rules/time';
import { type Home } from '@aaiye/schemas/home';
import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import { type Whereabouts } from '@aaiye/schemas/search';

import { type Context } from '../../core/context';
import { costsAtLeast, describeCity } from '../../queries/search/home';
import { listDiscounted, type Search } from '../../queries/search/restaurants';
import { cardsOf, searchRestaurants } from './restaurants';

const CUISINE_CHIPS = 10;
const SHELF_SIZE = 10;

export async function getHome(ctx: Context, whereabouts: Whereabouts): Promise<Home> {
  const { cityId } = whereabouts;
  const now = ctx.clock.now();
  const today = dayOf(now);
  async function largestDiscounts(...conditions: Search['conditions']): Promise<RestaurantCard[]> {
    const search = { cityId, day: today, conditions, reusesPlan: true };
    return cardsOf(await listDiscounted(ctx.db, search, { limit: SHELF_SIZE }), whereabouts);
  }

  const [{ luxuryCost, ...city }, nearYou, offers] = await Promise.all([
    describeCity(ctx.db, cityId, now, CUISINE_CHIPS),
    searchRestaurants(ctx, whereabouts),
    largestDiscounts(),
  ]);
  const luxury = luxuryCost ? await largestDiscounts(costsAtLeast(luxuryCost)) : [];
  return { ...city, nearYou, offers, luxury };
}
