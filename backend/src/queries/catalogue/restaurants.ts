import { type Closure } from '@aaiye/rules/slots';
import {
  type AdminRestaurant,
  adminRestaurant,
  type NewRestaurant,
} from '@aaiye/schemas/admin/restaurant';
import { type PartnerRestaurant, partnerRestaurant } from '@aaiye/schemas/partner';
import { type Restaurant, restaurant } from '@aaiye/schemas/restaurant';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { closuresColumn } from '../desk/closures';
import { insertFields, selectFields, setFields } from '../fields';

const dinerColumns = selectFields('r', restaurant.keyof().options);
const partnerColumns = selectFields('r', partnerRestaurant.keyof().options);
const adminColumns = selectFields('r', adminRestaurant.keyof().options);

// The driver would send a list as an SQL array, and this column is JSON.
const withJsonHours = (fields: Partial<NewRestaurant>): object => ({
  ...fields,
  hours: JSON.stringify(fields.hours),
});

export function findListedRestaurant(
  db: Db,
  id: string,
): Promise<(Restaurant & { closures: Closure[] }) | undefined> {
  return db.maybe(sql`
    select ${dinerColumns}, ${closuresColumn} from restaurants r where id = ${id} and listed`);
}

export function findAdminRestaurant(db: Db, id: string): Promise<AdminRestaurant | undefined> {
  return db.maybe(sql`select ${adminColumns} from restaurants r where id = ${id}`);
}

export function listPartnerRestaurants(db: Db, ids: string[]): Promise<PartnerRestaurant[]> {
  return db.rows(sql`
    select ${partnerColumns} from restaurants r where id = any(${ids}) order by name, id`);
}

export function insertRestaurant(db: Db, fields: NewRestaurant): Promise<AdminRestaurant> {
  return db.one(sql`
    insert into restaurants as r ${insertFields(withJsonHours(fields))} returning ${adminColumns}`);
}

export function updateRestaurant(
  db: Db,
  id: string,
  patch: Partial<NewRestaurant>,
): Promise<AdminRestaurant | undefined> {
  return db.maybe(sql`
    update restaurants r set ${setFields(withJsonHours(patch))}
    where id = ${id} returning ${adminColumns}`);
}
