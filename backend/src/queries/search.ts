import { type Position } from '@aaiye/rules/geo';
import { type RestaurantCard, restaurantCard } from '@aaiye/schemas/restaurant';
import sql, { empty } from 'sql-template-tag';

import { type Db } from '../core/database';
import { type Window } from '../core/paging';
import { selectFields } from './fields';

const cardColumns = selectFields(
  'r',
  restaurantCard.omit({ distanceM: true, offer: true }).keyof().options,
);

export function listByRating(
  db: Db,
  cityId: string,
  { after, limit }: Window<[number, number, string]>,
): Promise<RestaurantCard[]> {
  return db.rows(sql`
    select ${cardColumns} from restaurants r
    where city_id = ${cityId} and listed
      ${after ? sql`and (rating_avg, rating_count, id) < (${after[0]}, ${after[1]}, ${after[2]})` : empty}
    order by rating_avg desc, rating_count desc, id desc
    limit ${limit}`);
}

export function listByDistance(
  db: Db,
  cityId: string,
  from: Position,
  { after, limit }: Window<[number, string]>,
): Promise<(RestaurantCard & { chord: number })[]> {
  // The index gives rows nearest first but can't break ties, as between a mall's restaurants.
  // So the inner query takes every row tied with the last, and the outer one orders them.
  return db.rows(sql`
    select * from (
      select ${cardColumns}, point <-> globe_point(${from.lat}, ${from.lng}) as chord
      from restaurants r
      where city_id = ${cityId} and listed
        ${after ? sql`and (point <-> globe_point(${from.lat}, ${from.lng}), id) > (${after[0]}, ${after[1]})` : empty}
      order by chord fetch first (${limit}::integer) rows with ties
    ) nearest
    order by chord, id limit ${limit}`);
}
