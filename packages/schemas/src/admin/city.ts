import { type z } from 'zod';

import { city, cityFields } from '../city';
import { endpoint } from '../endpoint';
import { byId } from '../fields';

export const newCity = cityFields.partial({ active: true });
export type NewCity = z.infer<typeof newCity>;

export const adminCityApi = {
  create: endpoint({
    method: 'post',
    path: '/admin/cities',
    summary: 'Add a city',
    access: 'admin',
    body: newCity,
    response: city,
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
    response: city,
    conflicts: ['name_taken'],
  }),
};
