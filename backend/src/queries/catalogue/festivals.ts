import { type Day } from '@aaiye/rules/time';
import {
  type AdminFestival,
  adminFestival,
  type FestivalRow,
  type FestivalsQuery,
  type NewFestival,
} from '@aaiye/schemas/admin/festival';
import { type Festival, festival, type FestivalDeal, festivalDeal } from '@aaiye/schemas/festival';
import { type Page } from '@aaiye/schemas/page';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { insertFields, selectFields, setFields } from '../fields';
import { pageBy } from '../keyset';
import { listTable } from '../tables';
import { totalOf } from '../totals';
import { offerColumns, runsFrom } from './offers';

const dinerColumns = selectFields('f', festival.keyof().options);
const adminColumns = selectFields('f', adminFestival.keyof().options);
const restaurantColumns = selectFields('r', festivalDeal.shape.restaurant.keyof().options);

export function findFestival(db: Db, id: string): Promise<Festival | undefined> {
  return db.maybe(sql`select ${dinerColumns} from festivals f where id = ${id} and not archived`);
}

/** The festival's offers in a city that will still run on some day from `from` on. */
export function listFestivalDeals(
  db: Db,
  { festivalId, cityId, from }: { festivalId: string; cityId: string; from: Day },
  window: Window<[number, string]>,
): Promise<FestivalDeal[]> {
  // A large city's deals are best walked in order, and a small one's found from its restaurants.
  return db.rowsUnprepared(sql`
    select ${offerColumns},
      (select to_json(card) from (select ${restaurantColumns}) card) as restaurant
    from offers o
      join festivals f on f.id = o.festival_id
      join restaurants r on r.id = o.restaurant_id
    where f.id = ${festivalId} and r.city_id = ${cityId} and r.listed
      and ${runsFrom(sql`greatest(${from}::date, o.valid_from, f.start_date)`)}
    ${pageBy([sql`coalesce(o.percent, 0)`, sql`o.id`], 'desc', window)}`);
}

export function listFestivalTable(
  db: Db,
  query: FestivalsQuery,
  today: Day,
): Promise<Page<FestivalRow>> {
  const status = sql`case when f.archived then 'archived' when f.end_date < ${today} then 'ended'
    when f.start_date > ${today} then 'coming' else 'running' end`;
  return listTable(
    db,
    {
      select: sql`
        select ${adminColumns}, ${status} as status,
          ${totalOf('offers', sql`f.id`)} as offers
        from festivals f`,
      id: sql`f.id`,
      searchIn: sql`f.name`,
      sorts: {
        name: [sql`f.name`, festival.shape.name],
        startDate: [sql`f.start_date`, festival.shape.startDate],
      },
      filters: [
        sql`f.archived = ${query.archived ?? false}`,
        query.status && sql`${status} = ${query.status}`,
      ],
    },
    query,
  );
}

export function findAdminFestival(db: Db, id: string): Promise<AdminFestival | undefined> {
  return db.maybe(sql`select ${adminColumns} from festivals f where id = ${id}`);
}

export function insertFestival(db: Db, fields: NewFestival): Promise<AdminFestival> {
  return db.one(sql`insert into festivals as f ${insertFields(fields)} returning ${adminColumns}`);
}

export function updateFestival(
  db: Db,
  id: string,
  patch: Partial<NewFestival>,
): Promise<AdminFestival | undefined> {
  return db.maybe(sql`
    update festivals f set ${setFields(patch)} where id = ${id} returning ${adminColumns}`);
}
