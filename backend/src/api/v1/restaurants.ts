import { restaurantApi } from '@aaiye/schemas/restaurant';
import { searchApi } from '@aaiye/schemas/search';
import { slotApi } from '@aaiye/schemas/slot';

import { getRestaurant } from '../../services/restaurants';
import { searchRestaurants } from '../../services/search';
import { listNextFreeSlots, listSlots } from '../../services/slots';
import { type Route, route } from '../route';

export const restaurantRoutes: Route[] = [
  route(searchApi.restaurants, (ctx, { query }) => searchRestaurants(ctx, query)),
  route(restaurantApi.get, (ctx, { params }) => getRestaurant(ctx, params.id)),
  route(slotApi.onDate, (ctx, { params, query }) => listSlots(ctx, params.id, query.date)),
  route(slotApi.nextFree, (ctx, { params, query }) =>
    listNextFreeSlots(ctx, params.id, query.partySize),
  ),
];
