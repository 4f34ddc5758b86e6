import { EARTH_RADIUS_M, type Position } from '@aaiye/rules/geo';
import { tradingDay } from '@aaiye/rules/slots';
import { type Day, dayOf, MINUTES_PER_DAY, minutesOf, timeOf, weekdayOf } from '@aaiye/rules/time';
import { type SearchFilters } from '@aaiye/schemas/search';
import sql, { raw, type Sql } from 'sql-template-tag';

import { given, unseen } from './planning';

const FLAGS = {
  paysInApp: sql`r.pays_in_app`,
  supersaver: sql`r.supersaver`,
  memberPartner: sql`r.member_partner`,
  fiveStarBuffet: sql`r.five_star_buffet`,
  pureVeg: sql`r.pure_veg`,
  jain: sql`r.jain`,
  halal: sql`r.halal`,
};

/** Picks the day's row of `best_offers b`. */
export function runsOn(day: Day, reusesPlan?: boolean): Sql {
  const date = given(sql`${day}::date`, reusesPlan);
  const weekday = given(sql`${weekdayOf(day)}::integer`, reusesPlan);
  // The planner would guess that `= any` keeps hardly a row, and give up the ordered index.
  return sql`${date} between b.first_day and b.last_day
    and array_position(b.weekdays, ${weekday}) is not null`;
}

/** Null if the restaurant has no offer that day. */
export function bestOffer(fact: 'offer' | 'percent > 0' | 'has_buffet', day: Day): Sql {
  return sql`(select ${raw(fact)} from best_offers b where b.restaurant_id = r.id and ${runsOn(day)})`;
}

// Distances are compared as straight lines through the unit sphere: see `globe_point`.
export const chordTo = ({ lat, lng }: Position, reusesPlan?: boolean): Sql =>
  sql`r.point <-> ${given(sql`globe_point(${lat}, ${lng})`, reusesPlan)}`;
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
  return sql`r.id not in (
    select restaurant_id from closures where date = ${unseen(day, 'date')} and slot is null)`;
}

function servesBuffet(day: Day): Sql {
  return sql`(r.five_star_buffet or ${bestOffer('has_buffet', day)})`;
}

export const servesAny = (cuisines: string[], reusesPlan?: boolean): Sql =>
  sql`r.cuisine_keys && ${given(sql`lower_each(${cuisines})`, reusesPlan)}`;

export function flagsOf(asked: SearchFilters): Sql[] {
  return Object.entries(FLAGS).flatMap(([flag, condition]) =>
    asked[flag as keyof typeof FLAGS] ? condition : [],
  );
}

export type Filter = [isOn: unknown, condition: Sql];

/** Every filter that is checked row by row, on `restaurants r`, whether or not it was asked for. */
export function filtersOf(asked: SearchFilters, now: Date, day: Day): Filter[] {
  const { minRating, minCost, maxCost } = asked;
  return [
    [minRating, sql`r.rating_avg >= ${minRating}`],
    [minCost, sql`r.cost_for_two >= ${minCost}`],
    // A cost of 0 is unknown, so it is within no budget.
    [maxCost !== undefined, sql`r.cost_for_two between 1 and ${maxCost}`],
    [asked.openNow, sql`${openAt(now)} and ${notClosedOn(tradingDay(now))}`],
    [asked.buffet, servesBuffet(day)],
  ];
}
