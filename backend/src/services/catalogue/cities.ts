import {
  type AdminCity,
  type CitiesQuery,
  type CityPatch,
  type CityRow,
  type NewCity,
} from '@aaiye/schemas/admin/city';
import { type City, cityFields } from '@aaiye/schemas/city';
import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@aaiye/schemas/page';
import { z } from 'zod';

import { type Context } from '../../core/context';
import { conflict, found, invalid, onBreach } from '../../core/errors';
import { paginate } from '../../core/paging';
import {
  findAdminCity,
  insertCity,
  listActiveCities,
  listCityTable,
  updateCity,
} from '../../queries/catalogue/cities';
import { editRecord } from '../edits';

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

export function browseCities(ctx: Context, query: CitiesQuery): Promise<Page<CityRow>> {
  return listCityTable(ctx.db, query);
}

export async function getAdminCity(ctx: Context, id: string): Promise<AdminCity> {
  return found(await findAdminCity(ctx.db, id), 'city');
}

export function addCity(ctx: Context, fields: NewCity): Promise<AdminCity> {
  return insertCity(ctx.db, fields).catch(explainBreach);
}

export function changeCity(
  ctx: Context,
  id: string,
  { version, ...patch }: CityPatch,
): Promise<AdminCity> {
  return editRecord(ctx.db, { table: 'cities', id, version }, async (tx) =>
    found(await updateCity(tx, id, patch), 'city'),
  ).catch(explainBreach);
}
