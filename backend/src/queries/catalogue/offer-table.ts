import { type Day } from '@aaiye/rules/time';
import { type OfferRow, type OffersQuery } from '@aaiye/schemas/admin/offer';
import { day } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import { restaurantFields } from '@aaiye/schemas/restaurant';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { listTable, oftenTrue } from '../tables';
import { adminOfferColumns, runsFrom } from './offers';
import { restaurantsNamed } from './restaurant-table';

const firstDay = sql`greatest(o.valid_from, f.start_date)`;
const lastDay = sql`least(o.valid_to, f.end_date)`;

const statusOn = (today: Day): Sql => sql`case
  when o.archived then 'archived'
  when f.archived then 'festivalArchived'
  when not ${runsFrom(firstDay)} then 'never'
  when ${lastDay} < ${today} then 'ended'
  when not r.listed then 'restaurantHidden'
  when ${firstDay} > ${today} then 'coming'
  else 'running' end`;

/** The dates follow from the status. They are spelt out for the indexes. */
function hasStatus(status: NonNullable<OffersQuery['status']>, today: Day): Sql {
  const dates = {
    running: sql`o.valid_from <= ${today} and o.valid_to >= ${today}`,
    coming: sql`${firstDay} > ${today} and o.valid_to > ${today}`,
    ended: sql`o.valid_from < ${today} and ${lastDay} < ${today}`,
  };
  return sql`${dates[status]} and ${oftenTrue(sql`${statusOn(today)} = ${status}`)}`;
}

export function listOfferTable(db: Db, query: OffersQuery, today: Day): Promise<Page<OfferRow>> {
  const { archived = false, cityId, restaurantId, festivalId, type, status } = query;
  return listTable(
    db,
    {
      select: sql`
        select ${adminOfferColumns}, r.name as "restaurantName", r.pays_in_app as "paysInApp",
          (select name from cities where id = r.city_id) as "cityName", f.name as "festivalName",
          ${firstDay} as "startsOn", ${statusOn(today)} as status
        from offers o
          join restaurants r on r.id = o.restaurant_id
          left join festivals f on f.id = o.festival_id`,
      id: sql`o.id`,
      searchIn: sql`r.name || ' ' || o.description`,
      lookUp: (pattern) => sql`
        select id from offers where description ilike ${pattern}
        union all select id from offers where restaurant_id in ${restaurantsNamed(pattern)}`,
      sorts: {
        restaurantName: [sql`r.name`, restaurantFields.shape.name],
        validFrom: [sql`o.valid_from`, day],
        validTo: [sql`o.valid_to`, day],
      },
      filters: [
        sql`o.archived = ${archived}`,
        cityId && sql`r.city_id = ${cityId}`,
        restaurantId && sql`o.restaurant_id = ${restaurantId}`,
        festivalId && sql`o.festival_id = ${festivalId}`,
        type && sql`o.type = ${type}`,
        status && hasStatus(status, today),
      ],
    },
    query,
  );
}
