import { adminRestaurantApi } from '@aaiye/schemas/admin/restaurant';

import {
  addRestaurant,
  browseRestaurants,
  changeRestaurant,
  getAdminRestaurant,
} from '../../../services/catalogue/restaurants';
import { type Route, route } from '../../route';

export const adminRestaurantRoutes: Route[] = [
  route(adminRestaurantApi.list, (ctx, { query }) => browseRestaurants(ctx, query)),
  route(adminRestaurantApi.get, (ctx, { params }) => getAdminRestaurant(ctx, params.id)),
  route(adminRestaurantApi.create, (ctx, { body }) => addRestaurant(ctx, body)),
  route(adminRestaurantApi.update, (ctx, { params, body }) =>
    changeRestaurant(ctx, params.id, body),
  ),
];
