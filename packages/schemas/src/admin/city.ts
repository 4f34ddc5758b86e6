import { type z } from 'zod';

import { city, cityFields } from '../city';
import { endpoint } from '../endpoint';
import { byId, latitude, longitude } from '../fields';

export const adminCity = city
  .extend({
    lat: latitude.nullable().describe('An imported city with no centre is hidden from diners'),
    lng: longitude.nullable(),
  })
  .meta({ id: 'AdminCity' });
export type AdminCity = z.infer<typeof adminCity>;

export const newCity = cityFields.partial({ active: true });
export type NewCity = z.infer<typeof newCity>;

export const adminCityApi = {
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
    body: newCity.partial(),
    response: adminCity,
    conflicts: ['name_taken'],
  }),
};
