import { type AdminCity, type NewCity } from '@aaiye/schemas/admin/city';
import { type City, city } from '@aaiye/schemas/city';
import sql from 'sql-template-tag';

import { type Db } from '../core/database';
import { type Window } from '../core/paging';
import { insertFields, selectFields, setFields } from './fields';

const cityColumns = selectFields('c', city.keyof().options);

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
  return db.rows(sql`select ${cityColumns} from cities c`);
}

/** A city with no centre yet isn't found. */
export function findCity(db: Db, id: string): Promise<City | undefined> {
  return db.maybe(sql`select ${cityColumns} from cities c where id = ${id} and lat is not null`);
}

export function insertCity(db: Db, fields: NewCity): Promise<AdminCity> {
  return db.one(sql`insert into cities as c ${insertFields(fields)} returning ${cityColumns}`);
}

export function updateCity(
  db: Db,
  id: string,
  patch: Partial<NewCity>,
): Promise<AdminCity | undefined> {
  return db.maybe(sql`
    update cities c set ${setFields(patch)} where id = ${id} returning ${cityColumns}`);
}
