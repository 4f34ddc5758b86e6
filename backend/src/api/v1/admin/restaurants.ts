import { adminRestaurantApi } from '@aaiye/schemas/admin/restaurant';

import { addRestaurant, changeRestaurant } from '../../../services/restaurants';
import { type Route, route } from '../../route';

export const adminRestaurantRoutes: Route[] = [
  route(adminRestaurantApi.create, (ctx, { body }) => addRestaurant(ctx, body)),
  route(adminRestaurantApi.update, (ctx, { params, body }) =>
    changeRestaurant(ctx, params.id, body),
  ),
];
