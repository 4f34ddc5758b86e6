import sql, { type Sql } from 'sql-template-tag';

/** The first three are a city's, `offers` a festival's, and `admitted` an event's. */
type Kind = 'restaurants' | 'partners' | 'buffets' | 'offers' | 'admitted';

/** A count that triggers keep, so that reading it costs the same however large it is. */
export function totalOf(kind: Kind, id: Sql): Sql {
  return sql`(
    select coalesce(sum(amount), 0)::integer from totals where kind = ${kind} and key = ${id}::text
  )`;
}
