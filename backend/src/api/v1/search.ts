import { homeApi } from '@aaiye/schemas/home';
import { searchApi } from '@aaiye/schemas/search';

import { getHome } from '../../services/search/home';
import { listCuisines, searchRestaurants } from '../../services/search/restaurants';
import { type Route, route } from '../route';

export const searchRoutes: Route[] = [
  route(searchApi.restaurants, (ctx, { query }) => searchRestaurants(ctx, query)),
  route(searchApi.cuisines, (ctx, { query }) => listCuisines(ctx, query.cityId)),
  route(homeApi.get, (ctx, { query }) => getHome(ctx, query)),
];
