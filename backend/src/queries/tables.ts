import { type TableQuery } from '@aaiye/schemas/admin/record';
import { id } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import { type Db } from '../core/database';
import { paginate } from '../core/paging';

const TABLE_PAGE_SIZE = 50;

interface Table<Sort extends string> {
  /** `select … from …`, with no `where`. */
  select: Sql;
  id: Sql;
  /** Each word of `q` must be somewhere in this text. */
  searchIn: Sql;
  /** For each field that rows sort by: its column, which is never null, and its shape. */
  sorts: Record<Sort, [column: Sql, shape: z.ZodType]>;
  filters?: (Sql | false | '' | undefined)[];
}

/** One page of a console table: searched, filtered, and sorted either way. */
export function listTable<Row extends { id: string }, Sort extends string>(
  db: Db,
  table: Table<Sort>,
  { q = '', sort, descending, cursor, limit = TABLE_PAGE_SIZE }: TableQuery<Sort>,
): Promise<Page<Row>> {
  const [column, shape] = table.sorts[sort];
  const [beyond, direction] = descending ? [raw('<'), raw('desc')] : [raw('>'), raw('asc')];
  const words = (q.match(/\S+/g) ?? []).map(
    (word) => sql`(${table.searchIn}) ilike ${`%${word.replace(/[\\%_]/g, '\\$&')}%`}`,
  );
  const conditions = [
    sql`true`,
    ...words,
    ...(table.filters ?? []).flatMap((filter) => filter || []),
  ];

  return paginate({ cursor, limit }, z.tuple([shape, id]), {
    fetch: ({ after, limit: rows }) =>
      db.rowsUnprepared<Row>(sql`
        ${table.select} where ${join(conditions, ' and ')}
          ${after ? sql`and (${column}, ${table.id}) ${beyond} (${after[0]}, ${after[1]})` : empty}
        order by ${column} ${direction}, ${table.id} ${direction} limit ${rows}`),
    keyOf: (row) => [(row as Record<string, unknown>)[sort], row.id],
  });
}
