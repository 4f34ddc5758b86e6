import sql, { raw } from 'sql-template-tag';

import { type Db } from '../core/database';

export type VersionedTable = 'cities' | 'restaurants' | 'offers' | 'festivals' | 'events' | 'users';

/** Locks the record and raises its version. Gives the version that it had. */
export async function raiseVersion(
  db: Db,
  table: VersionedTable,
  id: string,
): Promise<number | undefined> {
  const row = await db.maybe<{ was: number }>(sql`
    update ${raw(table)} set version = version + 1 where id = ${id} returning version - 1 as was`);
  return row?.was;
}
