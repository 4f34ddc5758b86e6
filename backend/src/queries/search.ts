import { type Day } from '@aaiye/rules/time';
import { type RestaurantCard, restaurantCard } from '@aaiye/schemas/restaurant';
import sql, { empty, join, type Sql } from 'sql-template-tag';

import { type Db } from '../core/database';
import { type Window } from '../core/paging';
import { selectFields } from './fields';

/** A card's own fields, from `restaurants r`. Its offer depends on the day: see `offerColumn`. */
export const cardColumns = selectFields(
  'r',
  restaurantCard.omit({ distanceM: true, offer: true }).keyof().options,
);

export function offerColumn(today: Day): Sql {
  return sql`(select offer from best_offers_on(${today}) where restaurant_id = r.id) as offer`;
}

export interface Search {
  cityId: string;
  today: Day;
  origin: Sql;
  /** Each on `restaurants r`. */
  conditions: Sql[];
  /** If given, lower ranks come first, and the sort orders each rank. */
  rank?: Sql;
}

/** A card, and the numbers that it is sorted by ahead of its id. */
export type Result = RestaurantCard & { sortKey: number[] };
export type SearchWindow = Window<{ sortKey: number[]; id: string }>;

function where({ cityId, conditions }: Search): Sql {
  return join([sql`r.city_id = ${cityId} and r.listed`, ...conditions], ' and ');
}

// Which index suits a filtered search depends on its values: one cuisine is rare, another isn't.
function run(db: Db, { conditions }: Search, query: Sql): Promise<Result[]> {
  return conditions.length ? db.rowsUnprepared(query) : db.rows(query);
}

export function listByDistance(
  db: Db,
  search: Search,
  { after, limit }: SearchWindow,
): Promise<Result[]> {
  const chord = sql`r.point <-> ${search.origin}`;
  const key = search.rank ? sql`${search.rank}, ${chord}` : chord;
  const named = search.rank ? sql`rank, chord` : sql`chord`;
  // The index gives rows nearest first but can't break ties, as between a mall's restaurants.
  // So the inner query takes every row tied with the last, and the next one orders them.
  return run(
    db,
    search,
    sql`
    select ${cardColumns}, ${offerColumn(search.today)}, json_build_array(${named}) as "sortKey"
    from (
      select * from (
        select ${key}, r.id from restaurants r
        where ${where(search)}
          ${after ? sql`and (${key}, r.id) > (${join([...after.sortKey, after.id])})` : empty}
        order by ${search.rank ? sql`1, 2` : sql`1`} fetch first (${limit}::integer) rows with ties
      ) as nearest (${named}, id)
      order by ${named}, id limit ${limit}
    ) as page join restaurants r using (id)
    order by ${named}, id`,
  );
}

export function listByRating(
  db: Db,
  search: Search,
  { after, limit }: SearchWindow,
): Promise<Result[]> {
  const rating = sql`r.rating_avg, r.rating_count`;
  const key = search.rank ? sql`-(${search.rank}), ${rating}` : rating;
  return run(
    db,
    search,
    sql`
    select ${cardColumns}, ${offerColumn(search.today)}, json_build_array(${key}) as "sortKey"
    from restaurants r
    where ${where(search)}
      ${after ? sql`and (${key}, r.id) < (${join([...after.sortKey, after.id])})` : empty}
    order by ${search.rank ? sql`${search.rank},` : empty}
      r.rating_avg desc, r.rating_count desc, r.id desc
    limit ${limit}`,
  );
}

/** Only those with a percent off today: the largest first, then the best rated. */
export function listDiscounted(
  db: Db,
  search: Search,
  { after, limit }: SearchWindow,
): Promise<Result[]> {
  const key = sql`b.percent, b.rating_avg, b.rating_count`;
  return run(
    db,
    search,
    sql`
    select ${cardColumns}, b.offer, json_build_array(${key}) as "sortKey"
    from best_offers_on(${search.today}) b join restaurants r on r.id = b.restaurant_id
    where b.city_id = ${search.cityId} and b.percent is not null and ${where(search)}
      ${after ? sql`and (${key}, b.restaurant_id) < (${join([...after.sortKey, after.id])})` : empty}
    order by b.percent desc, b.rating_avg desc, b.rating_count desc, b.restaurant_id desc
    limit ${limit}`,
  );
}

/** The discounted, and after them the rest by rating, as 0 percent off. */
export async function listByDiscount(
  db: Db,
  search: Search,
  { after, limit }: SearchWindow,
): Promise<Result[]> {
  const isPastDiscounts = after?.sortKey[0] === 0;
  const discounted = isPastDiscounts ? [] : await listDiscounted(db, search, { after, limit });
  if (discounted.length === limit) return discounted;

  const hasNoDiscount = sql`(
    select percent from best_offers_on(${search.today}) where restaurant_id = r.id) is null`;
  const rest = await listByRating(
    db,
    { ...search, conditions: [...search.conditions, hasNoDiscount] },
    {
      after: isPastDiscounts ? { ...after, sortKey: after.sortKey.slice(1) } : undefined,
      limit: limit - discounted.length,
    },
  );
  return [...discounted, ...rest.map((card) => ({ ...card, sortKey: [0, ...card.sortKey] }))];
}
