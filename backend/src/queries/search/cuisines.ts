import { type Cuisine } from '@aaiye/schemas/search';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { unseen } from './planning';

/** Spellings that differ only in case are one cuisine, named by the commonest. */
export function cuisinesOf(cityId: string): Sql {
  return sql`
    select (array_agg(value order by uses desc, value))[1] as name,
      sum(uses) as restaurants, sum(trending_score) as trending_score
    from city_tallies where city_id = ${unseen(cityId, 'uuid')} and kind = 'cuisine'
    group by lower(value) having sum(uses) > 0`;
}

export function listCityCuisines(db: Db, cityId: string): Promise<Cuisine[]> {
  return db.rows(sql`
    select name, restaurants from (${cuisinesOf(cityId)}) as cuisines
    order by restaurants desc, name`);
}
