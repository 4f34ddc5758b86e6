import { menuApi } from '@aaiye/schemas/menu';

import { getMenu } from '../../services/catalogue/menus';
import { type Route, route } from '../route';

export const menuRoutes: Route[] = [
  route(menuApi.get, (ctx, { params }) => getMenu(ctx, params.id)),
];
