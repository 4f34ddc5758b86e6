import { type Position } from '@aaiye/rules/geo';
import { type Restaurant } from '@aaiye/schemas/restaurant';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';

type ImportedField = 'name' | 'address' | 'locality' | 'cuisines' | 'costForTwo' | 'hours';

export interface ImportedRestaurant extends Pick<Restaurant, ImportedField>, Partial<Position> {
  importKey: string;
}

/** What a mended row adds to a restaurant that was imported before. */
export type Completion = Pick<ImportedRestaurant, 'importKey' | 'hours' | 'lat' | 'lng'>;

export interface EarlierImport {
  importKey: string;
  /** The name of its city today. */
  city: string;
  isListed: boolean;
  lacksPosition: boolean;
  lacksHours: boolean;
}

const lacksPosition = sql`(r.lat is null and not r.position_imported and not r.archived)`;
const lacksHours = sql`(r.hours = '[]' and not r.hours_imported and not r.archived)`;

/** Imports take turns, each until its transaction ends. */
export async function lockImports(db: Db): Promise<void> {
  await db.run(sql`select pg_advisory_xact_lock(hashtext('import restaurants'))`);
}

/** Those of the keys that were imported before. */
export function listImported(db: Db, keys: string[]): Promise<EarlierImport[]> {
  return db.rowsUnprepared(sql`
    select r.import_key as "importKey", c.name as city, r.listed as "isListed",
      ${lacksPosition} as "lacksPosition", ${lacksHours} as "lacksHours"
    from restaurants r join cities c on c.id = r.city_id
    where r.import_key = any(${keys})`);
}

/** A city that exists keeps all that it has, and takes the centre only if it has none. */
export function upsertCity(db: Db, name: string, centre?: Position): Promise<{ id: string }> {
  return db.one(sql`
    insert into cities as c (name, lat, lng) values (${name}, ${centre?.lat}, ${centre?.lng})
    on conflict (lower(name)) do update
      set lat = coalesce(c.lat, excluded.lat), lng = coalesce(c.lng, excluded.lng),
        version = c.version + (c.lat is null and excluded.lat is not null)::integer
    returning id`);
}

/** In scrambled order: GiST splits lopsidedly on points that arrive one by one along a line. */
export function insertImported(
  db: Db,
  restaurants: (ImportedRestaurant & { cityId: string })[],
): Promise<number> {
  return db.run(sql`
    insert into restaurants
      (city_id, name, address, locality, cuisines, cost_for_two, hours, lat, lng, import_key,
        position_imported, hours_imported)
    select *, lat is not null, hours <> '[]'
    from jsonb_to_recordset(${JSON.stringify(restaurants)}) as given (
      "cityId" uuid, name text, address text, locality text, cuisines text[], "costForTwo" integer,
      hours jsonb, lat double precision, lng double precision, "importKey" text)
    order by md5("importKey")`);
}

/** What is lacking is asked again here, since an admin may have just filled it in. */
export function completeImported(db: Db, completions: Completion[]): Promise<number> {
  return db.run(sql`
    update restaurants r set
      lat = case when ${lacksPosition} then given.lat else r.lat end,
      lng = case when ${lacksPosition} then given.lng else r.lng end,
      hours = case when ${lacksHours} then given.hours else r.hours end,
      position_imported = r.position_imported or given.lat is not null,
      hours_imported = r.hours_imported or given.hours <> '[]',
      version = r.version + 1
    from jsonb_to_recordset(${JSON.stringify(completions)}) as given (
      "importKey" text, hours jsonb, lat double precision, lng double precision)
    where r.import_key = given."importKey"`);
}

/** Until this is done, PostgreSQL plans searches for the table as it was before. */
export async function refreshStatistics(db: Db): Promise<void> {
  await db.run(sql`analyze restaurants`);
}
