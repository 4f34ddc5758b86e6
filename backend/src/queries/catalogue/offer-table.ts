import { type Day } from '@aaiye/rules/time';
import { type OfferRow, type OffersQuery } from '@aaiye/schemas/admin/offer';
import { day } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import { restaurantFields } from '@aaiye/schemas/restaurant';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { listTable } from '../tables';
import { adminOfferColumns } from './offers';

const firstDay = sql`greatest(o.valid_from, f.start_date)`;

// An offer repeats weekly, so one that runs at all runs in its first week.
const statusOn = (today: Day): Sql => sql`case
  when o.archived then 'archived'
  when f.archived then 'festivalArchived'
  when not exists (
    select from generate_series(0, 6) ahead, offers_on(${firstDay} + ahead) running
    where running.id = o.id
  ) then 'never'
  when least(o.valid_to, f.end_date) < ${today} then 'ended'
  when not r.listed then 'restaurantHidden'
  when ${firstDay} > ${today} then 'coming'
  else 'running' end`;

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
        status && sql`${statusOn(today)} = ${status}`,
      ],
    },
    query,
  );
}
