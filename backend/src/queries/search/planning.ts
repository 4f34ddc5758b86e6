import sql, { raw, type Sql } from 'sql-template-tag';

/** A value that the planner can't look at, so it settles on one plan and stops replanning. */
export function unseen(value: unknown, type: 'uuid' | 'date' | 'integer' | 'boolean'): Sql {
  return sql`(select ${value}::${raw(type)})`;
}

/** Seen by a plan of its own. A reused plan doesn't see it, and works it out once a search. */
export const given = (value: Sql, reusesPlan: boolean = false): Sql =>
  reusesPlan ? sql`(select ${value})` : value;
