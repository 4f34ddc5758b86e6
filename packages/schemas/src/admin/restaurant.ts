import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, id, latitude, longitude } from '../fields';
import { pageOf } from '../page';
import { restaurant, restaurantFields } from '../restaurant';
import { editedFrom, tableQuery, version } from './record';

export const adminRestaurant = restaurant
  .extend({
    lat: latitude
      .nullable()
      .describe('A restaurant with no position is a draft, hidden from diners'),
    lng: longitude.nullable(),
    archived: z.boolean(),
    version,
  })
  .meta({ id: 'AdminRestaurant' });
export type AdminRestaurant = z.infer<typeof adminRestaurant>;

const editable = restaurantFields
  .extend(adminRestaurant.pick({ lat: true, lng: true, archived: true }).shape)
  .partial();

const restaurantPatch = editable.extend(editedFrom);
export type RestaurantPatch = z.infer<typeof restaurantPatch>;

export const newRestaurant = editable.extend(
  restaurantFields.pick({ cityId: true, name: true }).shape,
);
export type NewRestaurant = z.infer<typeof newRestaurant>;

export const restaurantRow = adminRestaurant
  .pick({
    id: true,
    cityId: true,
    name: true,
    locality: true,
    cuisines: true,
    costForTwo: true,
    lat: true,
    takesBookings: true,
    archived: true,
  })
  .extend({ cityName: z.string() });
export type RestaurantRow = z.infer<typeof restaurantRow>;

const restaurantStatus = z
  .enum(['listed', 'unbookable', 'draft', 'archived'])
  .describe('`unbookable` is listed but takes no bookings yet. Left out: all but the archived');
export type RestaurantStatus = z.infer<typeof restaurantStatus>;

export const restaurantFilter = tableQuery
  .pick({ q: true })
  .extend({ cityId: id.optional(), status: restaurantStatus.optional() });
export type RestaurantFilter = z.infer<typeof restaurantFilter>;

const restaurantsQuery = tableQuery.extend({
  ...restaurantFilter.shape,
  sort: z.enum(['name', 'costForTwo']).default('name'),
});
export type RestaurantsQuery = z.infer<typeof restaurantsQuery>;

export const adminRestaurantApi = {
  list: endpoint({
    method: 'get',
    path: '/admin/restaurants',
    summary: 'Restaurants, drafts included',
    access: 'admin',
    query: restaurantsQuery,
    response: pageOf(restaurantRow),
  }),
  get: endpoint({
    method: 'get',
    path: '/admin/restaurants/:id',
    summary: 'One restaurant, listed or not',
    access: 'admin',
    params: byId,
    response: adminRestaurant,
  }),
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
    conflicts: ['edit_conflict'],
  }),
};
