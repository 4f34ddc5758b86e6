import { dayOf } from '@aaiye/rules/time';
import { festival } from '@aaiye/schemas/festival';
import { type Home } from '@aaiye/schemas/home';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { comingEvents } from '../events/events';
import { selectFields } from '../fields';
import { cuisinesOf } from './cuisines';
import { unseen } from './planning';

const festivalColumns = selectFields('f', festival.keyof().options);

interface CityToday extends Pick<Home, 'trendingCuisines' | 'festival' | 'events'> {
  /** The least cost for two in the costliest quarter of those whose cost is known. */
  luxuryCost: number | null;
}

export const costsAtLeast = (rupees: number): Sql =>
  sql`r.cost_for_two >= ${unseen(rupees, 'integer')}`;

export function describeCity(
  db: Db,
  cityId: string,
  now: Date,
  cuisineCount: number,
): Promise<CityToday> {
  return db.one(sql`
    select
      to_json(array(
        select name from (${cuisinesOf(cityId)}) as cuisines
        order by trending_score desc, restaurants desc, name limit ${cuisineCount}
      )) as "trendingCuisines",
      (
        select max(cost) from (
          select value::integer as cost, sum(uses) over () as total,
            sum(uses) over (order by value::integer desc) as this_costly
          from city_tallies where city_id = ${unseen(cityId, 'uuid')} and kind = 'cost'
        ) as costs where this_costly * 4 >= total
      ) as "luxuryCost",
      (
        select to_json(running) from (
          select ${festivalColumns} from festivals f
          where not archived and ${dayOf(now)} between start_date and end_date
          order by start_date desc, id limit 1
        ) as running
      ) as festival,
      to_json(array(
        select coming from (${comingEvents({ now }, { cityId })} limit 6) as coming
      )) as events`);
}
