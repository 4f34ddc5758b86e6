import { cityApi } from '@aaiye/schemas/city';

import { listCities } from '../../services/catalogue/cities';
import { type Route, route } from '../route';

export const cityRoutes: Route[] = [
  route(cityApi.list, (ctx, { query }) => listCities(ctx, query)),
];
