import { z } from 'zod';

import { endpoint } from './endpoint';
import { byId, id, instant, nothing } from './fields';
import { pageOf, pageQuery } from './page';
import { restaurantCard } from './restaurant';

const savedRestaurant = restaurantCard.extend({ savedAt: instant }).meta({ id: 'SavedRestaurant' });
export type SavedRestaurant = z.infer<typeof savedRestaurant>;

const savedIds = z.object({ restaurantIds: z.array(id) });
export type SavedIds = z.infer<typeof savedIds>;

export const savedApi = {
  list: endpoint({
    method: 'get',
    path: '/me/saved-restaurants',
    summary: "The caller's saved restaurants that are still listed, latest first",
    access: 'user',
    query: pageQuery,
    response: pageOf(savedRestaurant),
  }),
  ids: endpoint({
    method: 'get',
    path: '/me/saved-restaurant-ids',
    summary: "The ids of all the caller's saved restaurants that are still listed",
    access: 'user',
    response: savedIds,
  }),
  save: endpoint({
    method: 'put',
    path: '/me/saved-restaurants/:id',
    summary: 'Save a restaurant. Saving it again changes nothing',
    access: 'user',
    params: byId,
    response: nothing,
    conflicts: ['too_many_saved'],
  }),
  remove: endpoint({
    method: 'delete',
    path: '/me/saved-restaurants/:id',
    summary: 'Take a restaurant off the saved list, if it is on it',
    access: 'user',
    params: byId,
    response: nothing,
  }),
};
