import { z } from 'zod';

import { endpoint } from './endpoint';
import { event } from './event';
import { festival } from './festival';
import { pageOf } from './page';
import { restaurantCard } from './restaurant';
import { whereabouts } from './search';

const home = z
  .object({
    trendingCuisines: z.array(z.string()),
    nearYou: pageOf(restaurantCard).describe('GET /restaurants continues it, given the same query'),
    offers: z.array(restaurantCard).describe("Today's largest discounts"),
    luxury: z
      .array(restaurantCard)
      .describe("Those of the city's costliest quarter with a discount today"),
    festival: festival.nullable().describe('The festival running today'),
    events: z.array(event).describe('The soonest few that are open to everyone'),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof home>;

export const homeApi = {
  get: endpoint({
    method: 'get',
    path: '/home',
    summary: 'All of the Home screen',
    access: 'public',
    query: whereabouts,
    response: home,
  }),
};
