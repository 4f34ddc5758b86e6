import { type Day } from '@aaiye/rules/time';
import { type AdminOffer, adminOffer, type NewOffer } from '@aaiye/schemas/admin/offer';
import { type Offer, offer, type OfferSummary, offerSummary } from '@aaiye/schemas/offer';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { insertFields, selectFields, setFields } from '../fields';

export const adminOfferColumns = selectFields('o', adminOffer.keyof().options);
export const offerSummaryColumns = selectFields('o', offerSummary.keyof().options);

/** Offer `o` as diners see it: its dates promise no day outside those of its festival `f`. */
export const offerColumns = sql`
  ${selectFields('o', offer.omit({ validFrom: true, validTo: true }).keyof().options)},
  greatest(o.valid_from, f.start_date) as "validFrom", least(o.valid_to, f.end_date) as "validTo"`;

/** Whether `o` runs on `day` or later. It repeats weekly, so it would run within a week. */
export function runsFrom(day: Sql): Sql {
  // The offset keeps this a check of one row, rather than a join with every offer.
  return sql`exists (
    select from generate_series(0, 6) ahead, offers_on(${day} + ahead) running
    where running.id = o.id offset 0
  )`;
}

export function listOffersOn(db: Db, restaurantId: string, date: Day): Promise<Offer[]> {
  return db.rows(sql`
    select ${offerColumns} from offers_on(${date}) o left join festivals f on f.id = o.festival_id
    where o.restaurant_id = ${restaurantId}
    order by o.percent desc nulls last, o.type <> 'percentBill', o.id`);
}

/** The day's best off the whole bill, where no bill is paid in the app to take it off. */
export function findOfferAtTable(
  db: Db,
  restaurantId: string,
  date: Day,
  arePaymentsOn: boolean,
): Promise<OfferSummary | undefined> {
  return db.maybe(sql`
    select ${offerSummaryColumns} from offers_on(${date}) o
    where o.restaurant_id = ${restaurantId} and o.type = 'percentBill' and not o.requires_in_app_pay
      and not (${arePaymentsOn} and (select pays_in_app from restaurants where id = ${restaurantId}))
    order by o.percent desc, o.id limit 1`);
}

export function findOfferOn(
  db: Db,
  restaurantId: string,
  date: Day,
  id: string,
): Promise<OfferSummary | undefined> {
  return db.maybe(sql`
    select ${offerSummaryColumns} from offers_on(${date}) o
    where id = ${id} and restaurant_id = ${restaurantId}`);
}

export function findAdminOffer(db: Db, id: string): Promise<AdminOffer | undefined> {
  return db.maybe(sql`select ${adminOfferColumns} from offers o where id = ${id}`);
}

export function insertOffer(db: Db, fields: NewOffer): Promise<AdminOffer> {
  return db.one(
    sql`insert into offers as o ${insertFields(fields)} returning ${adminOfferColumns}`,
  );
}

export function updateOffer(
  db: Db,
  id: string,
  patch: Partial<NewOffer>,
): Promise<AdminOffer | undefined> {
  return db.maybe(sql`
    update offers o set ${setFields(patch)} where id = ${id} returning ${adminOfferColumns}`);
}
