import { type Day } from '@aaiye/rules/time';
import { type SavedIds, type SavedRestaurant } from '@aaiye/schemas/saved';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { pageBy } from '../keyset';
import { cardColumns, offerColumn } from '../search/restaurants';

const savedBy = (userId: string): Sql => sql`
  saved_restaurants s join restaurants r on r.id = s.restaurant_id
  where s.user_id = ${userId} and r.listed`;

export function listSavedCards(
  db: Db,
  userId: string,
  today: Day,
  window: Window<[string, string]>,
): Promise<SavedRestaurant[]> {
  return db.rows(sql`
    select ${cardColumns}, ${offerColumn(today)}, s.saved_at as "savedAt" from ${savedBy(userId)}
    ${pageBy([sql`s.saved_at`, sql`r.id`], 'desc', window)}`);
}

export function selectSavedIds(db: Db, userId: string): Promise<SavedIds> {
  return db.one(sql`select array(select r.id from ${savedBy(userId)}) as "restaurantIds"`);
}

export async function insertSaved(
  db: Db,
  userId: string,
  restaurantId: string,
  now: Date,
): Promise<void> {
  await db.run(sql`
    insert into saved_restaurants (user_id, restaurant_id, saved_at)
    values (${userId}, ${restaurantId}, ${now})`);
}

export async function deleteSaved(db: Db, userId: string, restaurantId: string): Promise<void> {
  await db.run(sql`
    delete from saved_restaurants where user_id = ${userId} and restaurant_id = ${restaurantId}`);
}
