import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@aaiye/schemas/page';
import { type z } from 'zod';

import { invalid } from './errors';

/** What a query needs to fetch a page: the sort key of the row before it, and how many rows. */
export interface Window<Key> {
  after?: Key;
  limit: number;
}

interface Listing<Row, Key> {
  fetch: (window: Window<Key>) => Promise<Row[]>;
  keyOf: (row: Row) => Key;
}

function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'Use the nextCursor of the page before, with the same query' });
  }
}

/**
 * Pages by sort key, so a late page costs what the first does and no row repeats or is skipped.
 * `key` is that key's shape: a cursor is user input, and is checked like any other.
 */
export async function paginate<Row, Key extends [unknown, ...unknown[]]>(
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  key: z.ZodType<Key>,
  { keyOf, fetch }: Listing<Row, Key>,
): Promise<Page<Row>> {
  const rows = await fetch({
    after: cursor ? readCursor(cursor, key) : undefined,
    limit: limit + 1,
  });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

/** A list that is short by its nature, in the shape that every list has. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
