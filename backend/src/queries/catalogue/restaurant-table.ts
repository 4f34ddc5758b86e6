import {
  type RestaurantFilter,
  type RestaurantRow,
  restaurantRow,
  type RestaurantsQuery,
  type RestaurantStatus,
} from '@aaiye/schemas/admin/restaurant';
import { type Page } from '@aaiye/schemas/page';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { selectFields } from '../fields';
import { listTable, type Narrowing, oftenTrue } from '../tables';

const rowColumns = selectFields('r', restaurantRow.omit({ cityName: true }).keyof().options);

const HAS_STATUS: Record<RestaurantStatus, Sql> = {
  listed: sql`r.listed`,
  unbookable: sql`r.listed and not r.takes_bookings`,
  draft: sql`r.lat is null and not r.archived`,
  archived: sql`r.archived`,
};

const indexedText = sql`r.name || ' ' || r.locality`;

/** The ids of those whose name is like the pattern. */
export function restaurantsNamed(pattern: string): Sql {
  return sql`(
    select id from restaurants r
    where (${indexedText}) ilike ${pattern} and ${oftenTrue(sql`r.name ilike ${pattern}`)}
  )`;
}

export function narrowingBy({ cityId, status }: RestaurantFilter): Narrowing {
  return {
    searchIn: indexedText,
    filters: [
      status ? HAS_STATUS[status] : sql`not r.archived`,
      cityId && sql`r.city_id = ${cityId}`,
    ],
  };
}

export function listRestaurantTable(db: Db, query: RestaurantsQuery): Promise<Page<RestaurantRow>> {
  return listTable(
    db,
    {
      ...narrowingBy(query),
      select: sql`
        select ${rowColumns}, (select name from cities where id = r.city_id) as "cityName"
        from restaurants r`,
      id: sql`r.id`,
      sorts: {
        name: [sql`r.name`, restaurantRow.shape.name],
        costForTwo: [sql`r.cost_for_two`, restaurantRow.shape.costForTwo],
      },
    },
    query,
  );
}
