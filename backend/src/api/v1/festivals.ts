import { festivalApi } from '@aaiye/schemas/festival';

import { getFestival, listDeals } from '../../services/catalogue/festivals';
import { type Route, route } from '../route';

export const festivalRoutes: Route[] = [
  route(festivalApi.get, (ctx, { params }) => getFestival(ctx, params.id)),
  route(festivalApi.deals, (ctx, { params, query }) => listDeals(ctx, params.id, query)),
];
