import { type Day } from '@aaiye/rules/time';
import { type SavedClosure } from '@aaiye/schemas/closure';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { insertFields } from '../fields';

/** The `closures` of the restaurant `r`, as a Timetable holds them. */
export const closuresColumn = sql`(
  select coalesce(json_agg(json_build_object('date', c.date, 'slot', c.slot)), '[]')
  from closures c where c.restaurant_id = r.id
) as closures`;

const columns = sql`id, date, slot, reason`;

export function listClosuresOn(db: Db, restaurantId: string, date: Day): Promise<SavedClosure[]> {
  return db.rows(sql`
    select ${columns} from closures where restaurant_id = ${restaurantId} and date = ${date}`);
}

export function insertClosure(
  db: Db,
  fields: Omit<SavedClosure, 'id'> & { restaurantId: string },
): Promise<SavedClosure> {
  return db.one(sql`insert into closures ${insertFields(fields)} returning ${columns}`);
}

export function findClosure(db: Db, id: string): Promise<{ restaurantId: string } | undefined> {
  return db.maybe(sql`select restaurant_id as "restaurantId" from closures where id = ${id}`);
}

export async function deleteClosure(db: Db, id: string): Promise<void> {
  await db.run(sql`delete from closures where id = ${id}`);
}

export function deleteClosuresBefore(db: Db, date: Day): Promise<number> {
  return db.run(sql`delete from closures where date < ${date}`);
}
