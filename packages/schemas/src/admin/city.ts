import { z } from 'zod';

import { city, cityFields } from '../city';
import { endpoint } from '../endpoint';
import { byId, latitude, longitude } from '../fields';
import { pageOf } from '../page';
import { editedFrom, tableQuery, version } from './record';

const adminCity = city
  .extend({
    lat: latitude.nullable().describe('An imported city with no centre is hidden from diners'),
    lng: longitude.nullable(),
    version,
  })
  .meta({ id: 'AdminCity' });
export type AdminCity = z.infer<typeof adminCity>;

export const newCity = cityFields.partial({ active: true });
export type NewCity = z.infer<typeof newCity>;

const cityPatch = newCity.partial().extend(editedFrom);
export type CityPatch = z.infer<typeof cityPatch>;

const cityRow = adminCity.extend({ restaurants: z.int() });
export type CityRow = z.infer<typeof cityRow>;

const citiesQuery = tableQuery.extend({ sort: z.enum(['name', 'restaurants']).default('name') });
export type CitiesQuery = z.infer<typeof citiesQuery>;

export const adminCityApi = {
  list: endpoint({
    method: 'get',
    path: '/admin/cities',
    summary: 'Every city',
    access: 'admin',
    query: citiesQuery,
    response: pageOf(cityRow),
  }),
  get: endpoint({
    method: 'get',
    path: '/admin/cities/:id',
    summary: 'One city',
    access: 'admin',
    params: byId,
    response: adminCity,
  }),
  create: endpoint({
    method: 'post',
    path: '/admin/cities',
    summary: 'Add a city',
    access: 'admin',
    body: newCity,
    response: adminCity,
    creates: true,
    conflicts: ['name_taken'],
  }),
  update: endpoint({
    method: 'patch',
    path: '/admin/cities/:id',
    summary: 'Change a city',
    access: 'admin',
    params: byId,
    body: cityPatch,
    response: adminCity,
    conflicts: ['name_taken', 'edit_conflict'],
  }),
};
