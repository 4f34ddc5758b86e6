import { type TableQuery } from '@aaiye/schemas/admin/record';
import { id } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import sql, { join, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import { type Db } from '../core/database';
import { paginate } from '../core/paging';
import { pageBy } from './keyset';

const TABLE_PAGE_SIZE = 50;

export interface Narrowing {
  /** Each word of `q` must be somewhere in this text. */
  searchIn: Sql;
  filters?: (Sql | false | '' | undefined)[];
}

interface Table<Sort extends string> extends Narrowing {
  /** `select … from …`, with no `where`. */
  select: Sql;
  id: Sql;
  /** For each field that rows sort by: its column, which is never null, and its shape. */
  sorts: Record<Sort, [column: Sql, shape: z.ZodType]>;
}

/** The condition that a table's search and filters put on its rows. */
export function matching({ searchIn, filters = [] }: Narrowing, q: string = ''): Sql {
  const words = (q.match(/\S+/g) ?? []).map(
    (word) => sql`(${searchIn}) ilike ${`%${word.replace(/[\\%_]/g, '\\$&')}%`}`,
  );
  return join([sql`true`, ...words, ...filters.flatMap((filter) => filter || [])], ' and ');
}

/** One page of a console table: searched, filtered, and sorted either way. */
export function listTable<Row extends { id: string }, Sort extends string>(
  db: Db,
  table: Table<Sort>,
  { q, sort, descending, cursor, limit = TABLE_PAGE_SIZE }: TableQuery<Sort>,
): Promise<Page<Row>> {
  const [column, shape] = table.sorts[sort];

  return paginate({ cursor, limit }, z.tuple([shape, id]), {
    fetch: (window) =>
      db.rowsUnprepared<Row>(sql`
        ${table.select} where ${matching(table, q)}
        ${pageBy([column, table.id], descending ? 'desc' : 'asc', window)}`),
    keyOf: (row) => [(row as Record<string, unknown>)[sort], row.id],
  });
}
