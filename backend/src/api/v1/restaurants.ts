import { restaurantApi } from '@aaiye/schemas/restaurant';
import { slotApi } from '@aaiye/schemas/slot';

import { listNextFreeSlots, listSlots } from '../../services/bookings/slots';
import { getRestaurant } from '../../services/catalogue/restaurants';
import { type Route, route } from '../route';

export const restaurantRoutes: Route[] = [
  route(restaurantApi.get, (ctx, { params }) => getRestaurant(ctx, params.id)),
  route(slotApi.onDate, (ctx, { params, query }) => listSlots(ctx, params.id, query.date)),
  route(slotApi.nextFree, (ctx, { params, query }) =>
    listNextFreeSlots(ctx, params.id, query.partySize),
  ),
];
