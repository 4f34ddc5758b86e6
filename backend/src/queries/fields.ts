import sql, { join, raw, type Sql } from 'sql-template-tag';

// These turn camelCase field names into columns. The names come from the code or from a
// validated shape, never from a request as it arrived.

const columnOf = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** `r.city_id as "cityId", …` */
export function selectFields(table: string, fields: readonly string[]): Sql {
  return raw(fields.map((field) => `${table}.${columnOf(field)} as "${field}"`).join(', '));
}

/** An instant that leaves inside JSON, where PostgreSQL would spell it another way. */
export const spelt = (instant: Sql): Sql =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function givenColumns(fields: object): { column: Sql; value: unknown }[] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => ({ column: raw(columnOf(field)), value }));
}

/** `(city_id, …) values ($1, …)`. A field left out takes its column's default. */
export function insertFields(fields: object): Sql {
  const given = givenColumns(fields);
  return sql`(${join(given.map(({ column }) => column))})
    values (${join(given.map(({ value }) => value))})`;
}

/** `city_id = $1, …`. A field left out keeps its value. */
export function setFields(fields: object): Sql {
  const assignments = givenColumns(fields).map(({ column, value }) => sql`${column} = ${value}`);
  return assignments.length ? join(assignments) : sql`id = id`;
}
