import sql from 'sql-template-tag';

/** The `closures` of the restaurant `r`, as a Timetable holds them. */
export const closuresColumn = sql`(
  select coalesce(json_agg(json_build_object('date', c.date, 'slot', c.slot)), '[]')
  from closures c where c.restaurant_id = r.id
) as closures`;
