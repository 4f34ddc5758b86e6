import { type TableQuery } from '@aaiye/schemas/admin/record';
import { id } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import sql, { join, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import { type Db } from '../core/database';
import { paginate } from '../core/paging';
import { pageBy } from './keyset';

const TABLE_PAGE_SIZE = 50;
/** A word in this many rows is met soon enough by reading the table in order. */
const COMMON = 1000;

export interface Narrowing {
  /** Each word of `q` must be somewhere in this text. */
  searchIn: Sql;
  /** For text that no one index covers: a query of the ids of the rows that hold a word. */
  lookUp?: (pattern: string) => Sql;
  filters?: (Sql | false | '' | undefined)[];
}

interface Table<Sort extends string> extends Narrowing {
  /** `select … from …`, with no `where`. */
  select: Sql;
  id: Sql;
  /** For each field that rows sort by: its column, which is never null, and its shape. */
  sorts: Record<Sort, [column: Sql, shape: z.ZodType]>;
}

const patternsIn = (q: string = ''): string[] =>
  (q.match(/\S+/g) ?? []).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);

/** Where it has no statistics, the planner expects hardly a row and gives up the ordered index. */
export const oftenTrue = (condition: Sql): Sql => sql`coalesce(${condition}, false)`;

/** The condition that a table's search and filters put on its rows. */
export function matching({ searchIn, filters = [] }: Narrowing, q?: string): Sql {
  const words = patternsIn(q).map((pattern) => sql`(${searchIn}) ilike ${pattern}`);
  return join([sql`true`, ...words, ...filters.flatMap((filter) => filter || [])], ' and ');
}

/** The same as `matching`, but it starts from the rows of a rare word if `lookUp` finds one. */
export async function findMatching(
  db: Db,
  table: Narrowing & { id: Sql },
  q?: string,
): Promise<Sql> {
  const { lookUp, searchIn } = table;
  if (!lookUp || !q) return matching(table, q);
  const condition = sql`${matching(table)} and ${oftenTrue(matching({ searchIn }, q))}`;
  for (const pattern of patternsIn(q)) {
    const rows = await db.rowsUnprepared<{ id: string }>(sql`${lookUp(pattern)} limit ${COMMON}`);
    if (rows.length < COMMON)
      return sql`${table.id} = any(${rows.map((row) => row.id)}) and ${condition}`;
  }
  return condition;
}

/** One page of a console table: searched, filtered, and sorted either way. */
export function listTable<Row extends { id: string }, Sort extends string>(
  db: Db,
  table: Table<Sort>,
  { q, sort, descending, cursor, limit = TABLE_PAGE_SIZE }: TableQuery<Sort>,
): Promise<Page<Row>> {
  const [column, shape] = table.sorts[sort];

  return paginate({ cursor, limit }, z.tuple([shape, id]), {
    fetch: async (window) =>
      db.rowsUnprepared<Row>(sql`
        ${table.select} where ${await findMatching(db, table, q)}
        ${pageBy([column, table.id], descending ? 'desc' : 'asc', window)}`),
    keyOf: (row) => [(row as Record<string, unknown>)[sort], row.id],
  });
}
