import { randomUUID } from 'node:crypto';

import { type DataContext } from '../../core/context';
import { type Db } from '../../core/database';
import { enterIfWritten, type NewEntry, watchChanges } from '../../queries/audit';

/**
 * A context whose writes make one entry in the audit log. The entry is saved inside the work's own
 * transaction, so both are kept or neither is, and nothing stays open between transactions.
 */
export function audited<Ctx extends DataContext>(ctx: Ctx, by: Omit<NewEntry, 'id'>): Ctx {
  const entry = { ...by, id: randomUUID() };
  const transaction: Db['transaction'] = (work) =>
    ctx.db.transaction(async (tx) => {
      await watchChanges(tx, entry.id);
      const result = await work(tx);
      await enterIfWritten(tx, entry, ctx.clock.now());
      return result;
    });
  const db: Db = {
    ...ctx.db,
    rows: (query) => transaction((tx) => tx.rows(query)),
    rowsUnprepared: (query) => transaction((tx) => tx.rowsUnprepared(query)),
    maybe: (query) => transaction((tx) => tx.maybe(query)),
    one: (query) => transaction((tx) => tx.one(query)),
    run: (query) => transaction((tx) => tx.run(query)),
    transaction,
  };
  return { ...ctx, db };
}
