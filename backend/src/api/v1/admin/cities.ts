import { adminCityApi } from '@aaiye/schemas/admin/city';

import { addCity, changeCity } from '../../../services/cities';
import { type Route, route } from '../../route';

export const adminCityRoutes: Route[] = [
  route(adminCityApi.create, (ctx, { body }) => addCity(ctx, body)),
  route(adminCityApi.update, (ctx, { params, body }) => changeCity(ctx, params.id, body)),
];
