import { adminMenuApi } from '@aaiye/schemas/admin/menu';

import { changeMenu, getAdminMenu } from '../../../services/catalogue/menus';
import { type Route, route } from '../../route';

export const adminMenuRoutes: Route[] = [
  route(adminMenuApi.get, (ctx, { params }) => getAdminMenu(ctx, params.id)),
  route(adminMenuApi.update, (ctx, { params, body }) => changeMenu(ctx, params.id, body)),
];
