import {
  type AdminCity,
  type CitiesQuery,
  type CityRow,
  type NewCity,
} from '@aaiye/schemas/admin/city';
import { type City, city } from '@aaiye/schemas/city';
import { type Page } from '@aaiye/schemas/page';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { insertFields, selectFields, setFields } from '../fields';
import { listTable } from '../tables';
import { totalOf } from '../totals';

const cityColumns = selectFields('c', city.keyof().options);

const adminColumns = sql`${cityColumns}, c.version`;

export function listActiveCities(
  db: Db,
  { after = [''], limit }: Window<[string]>,
): Promise<City[]> {
  return db.rows(sql`
    select ${cityColumns} from cities c
    where active and lat is not null and lower(name) > lower(${after[0]})
    order by lower(name) limit ${limit}`);
}

export function listAllCities(db: Db): Promise<AdminCity[]> {
  return db.rows(sql`select ${adminColumns} from cities c`);
}

export function listCityTable(db: Db, query: CitiesQuery): Promise<Page<CityRow>> {
  const restaurants = totalOf('restaurants', sql`c.id`);
  return listTable(
    db,
    {
      select: sql`select ${adminColumns}, ${restaurants} as restaurants from cities c`,
      id: sql`c.id`,
      searchIn: sql`c.name`,
      sorts: { name: [sql`c.name`, city.shape.name], restaurants: [restaurants, z.int()] },
    },
    query,
  );
}

export function findAdminCity(db: Db, id: string): Promise<AdminCity | undefined> {
  return db.maybe(sql`select ${adminColumns} from cities c where id = ${id}`);
}

/** A city with no centre yet isn't found. */
export function findCity(db: Db, id: string): Promise<City | undefined> {
  return db.maybe(sql`select ${cityColumns} from cities c where id = ${id} and lat is not null`);
}

export function insertCity(db: Db, fields: NewCity): Promise<AdminCity> {
  return db.one(sql`insert into cities as c ${insertFields(fields)} returning ${adminColumns}`);
}

export function updateCity(
  db: Db,
  id: string,
  patch: Partial<NewCity>,
): Promise<AdminCity | undefined> {
  return db.maybe(sql`
    update cities c set ${setFields(patch)} where id = ${id} returning ${adminColumns}`);
}
