import { type AdminCity, type NewCity } from '@aaiye/schemas/admin/city';
import { type City, cityFields } from '@aaiye/schemas/city';
import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@aaiye/schemas/page';
import { z } from 'zod';

import { type Context } from '../core/context';
import { conflict, found, invalid, onBreach } from '../core/errors';
import { paginate } from '../core/paging';
import { insertCity, listActiveCities, updateCity } from '../queries/cities';

const explainBreach = onBreach({
  cities_name_is_unique: () => conflict('name_taken', 'There is already a city with that name'),
  city_centre_is_whole: () => invalid({ lat: 'Give lat and lng together' }),
});

export function listCities(
  ctx: Context,
  { cursor, limit = MAX_PAGE_SIZE }: PageQuery,
): Promise<Page<City>> {
  return paginate({ cursor, limit }, z.tuple([cityFields.shape.name]), {
    fetch: (window) => listActiveCities(ctx.db, window),
    keyOf: (city) => [city.name],
  });
}

export function addCity(ctx: Context, fields: NewCity): Promise<AdminCity> {
  return insertCity(ctx.db, fields).catch(explainBreach);
}

export async function changeCity(
  ctx: Context,
  id: string,
  patch: Partial<NewCity>,
): Promise<AdminCity> {
  return found(await updateCity(ctx.db, id, patch).catch(explainBreach), 'city');
}
