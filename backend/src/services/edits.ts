import { type Db } from '../core/database';
import { conflict } from '../core/errors';
import { raiseVersion, type VersionedTable } from '../queries/versions';

interface Edit {
  table: VersionedTable;
  id: string;
  /** The version that the editor saw, if they said. */
  version: number | undefined;
}

/** Runs an edit in a transaction, unless someone else has edited the record since it was read. */
export function editRecord<Result>(
  db: Db,
  { table, id, version }: Edit,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const current = await raiseVersion(tx, table, id);
    if (current && version && current !== version) {
      throw conflict('edit_conflict', 'Someone else has changed this since you opened it');
    }
    return work(tx);
  });
}
