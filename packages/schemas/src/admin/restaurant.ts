import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, latitude, longitude } from '../fields';
import { restaurant, restaurantFields } from '../restaurant';

export const adminRestaurant = restaurant
  .extend({
    lat: latitude
      .nullable()
      .describe('A restaurant with no position is a draft, hidden from diners'),
    lng: longitude.nullable(),
    archived: z.boolean(),
  })
  .meta({ id: 'AdminRestaurant' });
export type AdminRestaurant = z.infer<typeof adminRestaurant>;

export const restaurantPatch = restaurantFields
  .extend(adminRestaurant.pick({ lat: true, lng: true, archived: true }).shape)
  .partial();
export type RestaurantPatch = z.infer<typeof restaurantPatch>;

export const newRestaurant = restaurantPatch.extend(
  restaurantFields.pick({ cityId: true, name: true }).shape,
);
export type NewRestaurant = z.infer<typeof newRestaurant>;

export const adminRestaurantApi = {
  create: endpoint({
    method: 'post',
    path: '/admin/restaurants',
    summary: 'Add a restaurant',
    access: 'admin',
    body: newRestaurant,
    response: adminRestaurant,
    creates: true,
  }),
  update: endpoint({
    method: 'patch',
    path: '/admin/restaurants/:id',
    summary: 'Change, archive or restore a restaurant',
    access: 'admin',
    params: byId,
    body: restaurantPatch,
    response: adminRestaurant,
  }),
};
