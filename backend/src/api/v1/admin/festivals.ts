import { adminFestivalApi } from '@aaiye/schemas/admin/festival';

import { addFestival, changeFestival } from '../../../services/festivals';
import { type Route, route } from '../../route';

export const adminFestivalRoutes: Route[] = [
  route(adminFestivalApi.create, (ctx, { body }) => addFestival(ctx, body)),
  route(adminFestivalApi.update, (ctx, { params, body }) => changeFestival(ctx, params.id, body)),
];
