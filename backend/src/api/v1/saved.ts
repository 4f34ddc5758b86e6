import { savedApi } from '@aaiye/schemas/saved';

import {
  getSavedIds,
  listSavedRestaurants,
  removeSavedRestaurant,
  saveRestaurant,
} from '../../services/catalogue/saved-restaurants';
import { type Route, route } from '../route';

export const savedRoutes: Route[] = [
  route(savedApi.list, (ctx, { caller, query }) => listSavedRestaurants(ctx, caller.id, query)),
  route(savedApi.ids, (ctx, { caller }) => getSavedIds(ctx, caller.id)),
  route(savedApi.save, (ctx, { caller, params }) => saveRestaurant(ctx, caller.id, params.id)),
  route(savedApi.remove, (ctx, { caller, params }) =>
    removeSavedRestaurant(ctx, caller.id, params.id),
  ),
];
