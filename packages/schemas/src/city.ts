import { z } from 'zod';

import { endpoint } from './endpoint';
import { id, latitude, longitude, text } from './fields';
import { pageOf, pageQuery } from './page';

export const cityFields = z.object({
  name: text(1, 80),
  lat: latitude,
  lng: longitude,
  active: z.boolean(),
});

export const city = cityFields.extend({ id }).meta({ id: 'City' });
export type City = z.infer<typeof city>;

export const cityApi = {
  list: endpoint({
    method: 'get',
    path: '/cities',
    summary: 'Active cities, by name, 100 to a page',
    access: 'public',
    query: pageQuery,
    response: pageOf(city),
  }),
};
