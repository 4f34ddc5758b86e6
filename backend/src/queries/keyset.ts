import sql, { empty, join, raw, type Sql } from 'sql-template-tag';

import { type Window } from '../core/paging';

/** Ends a `where` with one page, in the order of `key`: columns that together are unique. */
export function pageBy(
  key: Sql[],
  direction: 'asc' | 'desc',
  { after, limit }: Window<unknown[]>,
): Sql {
  const beyond = raw(direction === 'asc' ? '>' : '<');
  return sql`${after ? sql`and (${join(key)}) ${beyond} (${join(after)})` : empty}
    order by ${join(key.map((column) => sql`${column} ${raw(direction)}`))} limit ${limit}`;
}
