import { type Position } from '@aaiye/rules/geo';
import { type Restaurant } from '@aaiye/schemas/restaurant';
import sql from 'sql-template-tag';

import { type Db } from '../core/database';

type ImportedField = 'name' | 'address' | 'locality' | 'cuisines' | 'costForTwo' | 'hours';

export interface ImportedRestaurant extends Pick<Restaurant, ImportedField>, Partial<Position> {
  importKey: string;
}

/** Imports take turns, each until its transaction ends. */
export async function lockImports(db: Db): Promise<void> {
  await db.run(sql`select pg_advisory_xact_lock(hashtext('import restaurants'))`);
}

/** Those of the keys that were imported before, each with the name of its city today. */
export function listImported(
  db: Db,
  keys: string[],
): Promise<{ importKey: string; city: string }[]> {
  return db.rows(sql`
    select r.import_key as "importKey", c.name as city
    from restaurants r join cities c on c.id = r.city_id
    where r.import_key = any(${keys})`);
}

/** A city that exists keeps all that it has, and takes the centre only if it has none. */
export function upsertCity(db: Db, name: string, centre?: Position): Promise<{ id: string }> {
  return db.one(sql`
    insert into cities as c (name, lat, lng) values (${name}, ${centre?.lat}, ${centre?.lng})
    on conflict (lower(name)) do update
      set lat = coalesce(c.lat, excluded.lat), lng = coalesce(c.lng, excluded.lng)
    returning id`);
}

export function insertImported(
  db: Db,
  restaurants: (ImportedRestaurant & { cityId: string })[],
): Promise<number> {
  return db.run(sql`
    insert into restaurants
      (city_id, name, address, locality, cuisines, cost_for_two, hours, lat, lng, import_key)
    select * from jsonb_to_recordset(${JSON.stringify(restaurants)}) as given (
      "cityId" uuid, name text, address text, locality text, cuisines text[], "costForTwo" integer,
      hours jsonb, lat double precision, lng double precision, "importKey" text)`);
}

/** Until this is done, PostgreSQL plans searches for the table as it was before. */
export async function refreshStatistics(db: Db): Promise<void> {
  await db.run(sql`analyze restaurants`);
}
