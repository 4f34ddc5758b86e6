import { z } from 'zod';

import { queryFlag, text } from '../fields';
import { pageQuery } from '../page';

export const version = z.int32().min(1).describe('Rises with each edit');

/** Part of a PATCH. With it, a record that has been edited since is left alone: 409 `edit_conflict`. */
export const editedFrom = { version: version.optional() };

/** A console table's query. Each list extends it with its `sort`, a field of its rows. */
export const tableQuery = pageQuery.extend({
  q: text(0, 100).optional(),
  descending: queryFlag.optional(),
});
export type TableQuery<Sort> = z.infer<typeof tableQuery> & { sort: Sort };

export const archivedOnly = queryFlag.optional().describe('`true` lists the archived ones instead');
