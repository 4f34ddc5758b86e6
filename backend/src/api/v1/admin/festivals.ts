import { adminFestivalApi } from '@aaiye/schemas/admin/festival';

import {
  addFestival,
  browseFestivals,
  changeFestival,
  getAdminFestival,
} from '../../../services/catalogue/festivals';
import { type Route, route } from '../../route';

export const adminFestivalRoutes: Route[] = [
  route(adminFestivalApi.list, (ctx, { query }) => browseFestivals(ctx, query)),
  route(adminFestivalApi.get, (ctx, { params }) => getAdminFestival(ctx, params.id)),
  route(adminFestivalApi.create, (ctx, { body }) => addFestival(ctx, body)),
  route(adminFestivalApi.update, (ctx, { params, body }) => changeFestival(ctx, params.id, body)),
];
