import { type Reach } from '@aaiye/rules/free-table';
import { type Position } from '@aaiye/rules/geo';
import { type Day } from '@aaiye/rules/time';
import { restaurantCard } from '@aaiye/schemas/restaurant';
import { type SearchResult } from '@aaiye/schemas/search';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { selectFields } from '../fields';
import { bestOffer, chordOf, chordTo, type Filter, inBox, runsOn, servesAny } from './filters';
import { given, unseen } from './planning';
import { freeSlotsColumn, hasFreeSlot } from './tables';
import { matches } from './text';

const plainFields = restaurantCard
  .omit({ distanceM: true, offer: true, cuisines: true, photos: true })
  .keyof().options;

/**
 * A card's own fields, from `restaurants r`. Its offer depends on the day: see `offerColumn`.
 * Lists go as JSON, which the driver reads several times faster than an SQL array.
 */
export const cardColumns = sql`${selectFields('r', plainFields)},
  array_to_json(r.cuisines) as cuisines, array_to_json(r.photos) as photos`;

export const offerColumn = (today: Day): Sql => sql`${bestOffer('offer', today)} as offer`;

export interface Search {
  cityId: string;
  /** The day whose offers count. */
  day: Day;
  /** A tsquery. */
  text?: string;
  cuisines?: string[];
  /** Each on `restaurants r`. */
  conditions: Sql[];
  filters?: Filter[];
  area?: { centre: Position; km: number };
  /** If given, only places with a free slot in it are kept. */
  reach?: Reach;
  /** If given, lower ranks come first, and the sort orders each rank. */
  rank?: Sql;
  /** Set when one plan suits any values, since planning costs as much as a search. */
  reusesPlan?: boolean;
}

export type Result = SearchResult & { rank?: number; chord?: number };
export type SortKey = [...values: number[], id: string];

/**
 * For a reused plan, every choice of filters is one statement. Inside a `case` the planner can't
 * judge them, so it never gives up an index for a guess that few rows will pass.
 */
function sieve({ filters = [], reach, reusesPlan }: Search): Sql[] {
  const chosen = filters.flatMap(([isOn, condition]) => (isOn ? condition : []));
  const hasRoom = reach ? [hasFreeSlot(reach)] : [];
  if (!reusesPlan || !(chosen.length || reach)) return [...chosen, ...hasRoom];
  const all = filters.map(
    ([isOn, condition]) => sql`(${unseen(!isOn, 'boolean')} or ${condition})`,
  );
  return [sql`case when ${join([...all, ...hasRoom], ' and ')} then true end`];
}

/** `table` is the one whose index is walked. It checks the box, so far rows are never fetched. */
function where(search: Search, table: 'r' | 'b', isNext: Sql | undefined): Sql {
  const { cityId, text, cuisines, conditions, area, rank, reusesPlan } = search;
  const all = [
    sql`${raw(table)}.city_id = ${given(sql`${cityId}::uuid`, reusesPlan)} and r.listed`,
    area && !rank && inBox(table, area),
    area && sql`${chordTo(area.centre, reusesPlan)} <= ${chordOf(area.km)}`,
    isNext,
    cuisines?.length && servesAny(cuisines, reusesPlan),
    text && matches(text, reusesPlan),
    ...conditions,
    ...sieve(search),
  ];
  return join(all.filter(Boolean), ' and ');
}

function columnsOf({ reach }: Search): Sql {
  return reach ? sql`${cardColumns}, ${freeSlotsColumn(reach)}` : cardColumns;
}

function run(db: Db, search: Search, query: Sql): Promise<Result[]> {
  return search.reusesPlan ? db.rows(query) : db.rowsUnprepared(query);
}

// A reused plan has to know how few rows are wanted.
const first = (limit: number): Sql => raw(`fetch first ${limit} rows`);

export function listByDistance(
  db: Db,
  search: Search,
  from: Position,
  { after, limit }: Window<SortKey>,
): Promise<Result[]> {
  const { rank, area } = search;
  const chord = chordTo(from, search.reusesPlan);
  const key = rank ? sql`${rank}, ${chord}` : chord;
  const isNext = after && sql`(${key}, r.id) > (${join(after)})`;
  // The index gives rows nearest first but can't break ties, as between a mall's restaurants.
  // So this takes every row tied with the last, and the outer query orders them. That one also
  // applies the area, which would only tempt the planner away from this index.
  const nearest = rank
    ? sql`
      select r.*, ${rank} as rank, ${chord} as chord from restaurants r
      where ${where(search, 'r', isNext)}
      order by rank, chord, id ${first(limit)} only`
    : sql`
      select r.*, 0 as rank, ${chord} as chord from restaurants r
      where ${where({ ...search, area: undefined }, 'r', isNext)}
      order by chord ${first(limit)} with ties`;
  const query = sql`
    select ${columnsOf(search)}, ${offerColumn(search.day)}, rank, chord from (${nearest}) r
    ${area ? sql`where chord <= ${chordOf(area.km)}` : empty}
    order by rank, chord, id ${first(limit)} only`;
  return run(db, search, query);
}

export function listByRating(
  db: Db,
  search: Search,
  { after, limit }: Window<SortKey>,
): Promise<Result[]> {
  const { rank } = search;
  const key = sql`${rank ? sql`-(${rank}),` : empty} r.rating_avg, r.rating_count, r.id`;
  const order = sql`order by rank, rating_avg desc, rating_count desc, id desc`;
  const query = sql`
    select ${columnsOf(search)}, ${offerColumn(search.day)}, rank from (
      select r.*, ${rank ?? sql`0`} as rank from restaurants r
      where ${where(search, 'r', after && sql`(${key}) < (${join(after)})`)}
      ${order} ${first(limit)} only
    ) r ${order}`;
  return run(db, search, query);
}

/** Only those with a percent off that day: the largest first, then the best rated. */
export function listDiscounted(
  db: Db,
  search: Search,
  { after, limit }: Window<SortKey>,
): Promise<Result[]> {
  const key = sql`b.percent, b.rating_avg, b.rating_count, b.restaurant_id`;
  const query = sql`
    select ${columnsOf(search)}, b.offer
    from best_offers b join restaurants r on r.id = b.restaurant_id
    where b.percent is not null and ${runsOn(search.day, search.reusesPlan)}
      and ${where(search, 'b', after && sql`(${key}) < (${join(after)})`)}
    order by b.percent desc, b.rating_avg desc, b.rating_count desc, b.restaurant_id desc
    ${first(limit)} only`;
  return run(db, search, query);
}

/** The discounted, and after them the rest by rating, as 0 percent off. */
export async function listByDiscount(
  db: Db,
  search: Search,
  { after, limit }: Window<SortKey>,
): Promise<Result[]> {
  const isPastDiscounts = after?.[0] === 0;
  const discounted = isPastDiscounts ? [] : await listDiscounted(db, search, { after, limit });
  if (discounted.length === limit) return discounted;

  const conditions = [
    ...search.conditions,
    sql`${bestOffer('percent > 0', search.day)} is not true`,
  ];
  const window = {
    after: isPastDiscounts ? (after.slice(1) as SortKey) : undefined,
    limit: limit - discounted.length,
  };
  return [...discounted, ...(await listByRating(db, { ...search, conditions }, window))];
}
