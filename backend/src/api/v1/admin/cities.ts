import { adminCityApi } from '@aaiye/schemas/admin/city';

import {
  addCity,
  browseCities,
  changeCity,
  getAdminCity,
} from '../../../services/catalogue/cities';
import { type Route, route } from '../../route';

export const adminCityRoutes: Route[] = [
  route(adminCityApi.list, (ctx, { query }) => browseCities(ctx, query)),
  route(adminCityApi.get, (ctx, { params }) => getAdminCity(ctx, params.id)),
  route(adminCityApi.create, (ctx, { body }) => addCity(ctx, body)),
  route(adminCityApi.update, (ctx, { params, body }) => changeCity(ctx, params.id, body)),
];
