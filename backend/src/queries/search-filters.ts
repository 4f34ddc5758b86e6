import { EARTH_RADIUS_M, type Position } from '@aaiye/rules/geo';
import { dayOf, MINUTES_PER_DAY, minutesOf, timeOf, weekdayOf } from '@aaiye/rules/time';
import { type SearchFilters } from '@aaiye/schemas/search';
import sql, { type Sql } from 'sql-template-tag';

// Every condition here is on `restaurants r`, and works under any sort.

const FLAGS = {
  paysInApp: sql`r.pays_in_app`,
  supersaver: sql`r.supersaver`,
  memberPartner: sql`r.member_partner`,
  fiveStarBuffet: sql`r.five_star_buffet`,
};

/** The point that distances are measured from: the diner's, or else the city's centre. */
export function originOf(cityId: string, position: Position | undefined): Sql {
  return position
    ? sql`globe_point(${position.lat}, ${position.lng})`
    : sql`(select globe_point(lat, lng) from cities where id = ${cityId})`;
}

function within(km: number, origin: Sql): Sql {
  const chord = 2 * Math.sin((km * 1000) / (2 * EARTH_RADIUS_M));
  // The box is what lets the index stop early.
  return sql`r.point <@ cube_enlarge(${origin}, ${chord}, 3) and r.point <-> ${origin} <= ${chord}`;
}

function openAt(now: Date): Sql {
  const minute = weekdayOf(dayOf(now)) * MINUTES_PER_DAY + minutesOf(timeOf(now));
  const weekLater = minute + 7 * MINUTES_PER_DAY;
  return sql`(r.open_minutes @> ${minute}::integer or r.open_minutes @> ${weekLater}::integer)`;
}

function servesBuffet(now: Date): Sql {
  return sql`(r.five_star_buffet or (
    select has_buffet from best_offers_on(${dayOf(now)}) where restaurant_id = r.id))`;
}

export function conditionsOf(filters: SearchFilters, origin: Sql, now: Date): Sql[] {
  const { cuisine = '', distanceKm, minRating, minCost, maxCost } = filters;
  const cuisines = cuisine.split(',').flatMap((name) => name.trim() || []);
  const conditions = Object.entries(FLAGS).flatMap(([flag, condition]) =>
    filters[flag as keyof typeof FLAGS] ? condition : [],
  );
  if (cuisines.length) conditions.push(sql`r.cuisine_keys && lower_each(${cuisines})`);
  if (distanceKm) conditions.push(within(distanceKm, origin));
  if (minRating) conditions.push(sql`r.rating_avg >= ${minRating}`);
  if (minCost) conditions.push(sql`r.cost_for_two >= ${minCost}`);
  // A cost of 0 is unknown, so it is within no budget.
  if (maxCost !== undefined) conditions.push(sql`r.cost_for_two between 1 and ${maxCost}`);
  if (filters.openNow) conditions.push(openAt(now));
  if (filters.buffet) conditions.push(servesBuffet(now));
  return conditions;
}
