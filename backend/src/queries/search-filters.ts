import { EARTH_RADIUS_M, type Position } from '@aaiye/rules/geo';
import { tradingDay } from '@aaiye/rules/slots';
import { type Day, dayOf, MINUTES_PER_DAY, minutesOf, timeOf, weekdayOf } from '@aaiye/rules/time';
import { type SearchFilters } from '@aaiye/schemas/search';
import sql, { raw, type Sql } from 'sql-template-tag';

const FLAGS = {
  paysInApp: sql`r.pays_in_app`,
  supersaver: sql`r.supersaver`,
  memberPartner: sql`r.member_partner`,
  fiveStarBuffet: sql`r.five_star_buffet`,
  pureVeg: sql`r.pure_veg`,
  jain: sql`r.jain`,
  halal: sql`r.halal`,
};

/** A value that the planner can't look at, so it settles on one plan and stops replanning. */
export function unseen(value: string | number, type: 'uuid' | 'date' | 'integer'): Sql {
  return sql`(select ${value}::${raw(type)})`;
}

/** Picks the day's row of `best_offers b`. */
export function runsOn(day: Day, reusesPlan: boolean = false): Sql {
  const [date, weekday] = reusesPlan
    ? [unseen(day, 'date'), unseen(weekdayOf(day), 'integer')]
    : [day, weekdayOf(day)];
  // The planner would guess that `= any` keeps hardly a row, and give up the ordered index.
  return sql`${date} between b.first_day and b.last_day
    and array_position(b.weekdays, ${weekday}) is not null`;
}

/** Null if the restaurant has no offer that day. */
export function bestOffer(fact: 'offer' | 'percent > 0' | 'has_buffet', day: Day): Sql {
  return sql`(select ${raw(fact)} from best_offers b where b.restaurant_id = r.id and ${runsOn(day)})`;
}

// Distances are compared as straight lines through the unit sphere: see `globe_point`.
export const chordTo = ({ lat, lng }: Position): Sql =>
  sql`r.point <-> globe_point(${lat}, ${lng})`;
export const chordOf = (km: number): number => 2 * Math.sin((km * 1000) / EARTH_RADIUS_M / 2);

/** A box that holds the whole circle, with a little to spare. */
export function inBox(table: 'r' | 'b', { centre, km }: { centre: Position; km: number }): Sql {
  const tall = (1.01 * km * 1000 * 180) / (Math.PI * EARTH_RADIUS_M);
  const wide = tall / Math.cos((centre.lat * Math.PI) / 180);
  return sql`${raw(table)}.lat between ${centre.lat - tall} and ${centre.lat + tall}
    and ${raw(table)}.lng between ${centre.lng - wide} and ${centre.lng + wide}`;
}

/** `minute` counts from the start of Sunday, whose first hours may belong to Saturday night. */
export function openIn(minute: Sql): Sql {
  return sql`(r.open_minutes @> (${minute}) or r.open_minutes @> (${minute} + ${7 * MINUTES_PER_DAY}))`;
}

function openAt(now: Date): Sql {
  return openIn(sql`${weekdayOf(dayOf(now)) * MINUTES_PER_DAY + minutesOf(timeOf(now))}::integer`);
}

function notClosedOn(day: Day): Sql {
  return sql`r.id not in (select restaurant_id from closures where date = ${day} and slot is null)`;
}

function servesBuffet(day: Day): Sql {
  return sql`(r.five_star_buffet or ${bestOffer('has_buffet', day)})`;
}

/** Each is on `restaurants r`, and works under any sort. The distance is a search's `area`. */
export function conditionsOf(filters: SearchFilters, now: Date, day: Day): Sql[] {
  const { cuisine = '', minRating, minCost, maxCost } = filters;
  const cuisines = cuisine.split(',').flatMap((name) => name.trim() || []);
  const conditions = Object.entries(FLAGS).flatMap(([flag, condition]) =>
    filters[flag as keyof typeof FLAGS] ? condition : [],
  );
  if (cuisines.length) conditions.push(sql`r.cuisine_keys && lower_each(${cuisines})`);
  if (minRating) conditions.push(sql`r.rating_avg >= ${minRating}`);
  if (minCost) conditions.push(sql`r.cost_for_two >= ${minCost}`);
  // A cost of 0 is unknown, so it is within no budget.
  if (maxCost !== undefined) conditions.push(sql`r.cost_for_two between 1 and ${maxCost}`);
  if (filters.openNow) conditions.push(openAt(now), notClosedOn(tradingDay(now)));
  if (filters.buffet) conditions.push(servesBuffet(day));
  return conditions;
}
