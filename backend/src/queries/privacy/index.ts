import { type Db } from '../../core/database';
import { ACCOUNT_HOLDINGS } from './account';
import { type Holding, type Identity, type Mentions } from './holding';
import { MONEY_HOLDINGS } from './money';
import { VISIT_HOLDINGS } from './visits';
import { WORK_HOLDINGS } from './work';

/** Every table that holds anything of a person. A test fails if one is missing. */
export const HOLDINGS: Record<string, Holding> = {
  ...ACCOUNT_HOLDINGS,
  ...VISIT_HOLDINGS,
  ...MONEY_HOLDINGS,
  ...WORK_HOLDINGS,
};

export async function readHoldings(db: Db, userId: string): Promise<Record<string, unknown[]>> {
  const lists: Record<string, unknown[]> = {};
  for (const { export: part } of Object.values(HOLDINGS)) {
    if (typeof part !== 'string') lists[part.as] = await db.rows(part.rows(userId));
  }
  return lists;
}

export async function eraseHoldings(tx: Db, person: Identity): Promise<void> {
  for (const { erase } of Object.values(HOLDINGS)) {
    if (typeof erase !== 'string') await tx.run(erase(person));
  }
}

export async function redactHoldings(tx: Db, person: Identity & Mentions): Promise<void> {
  for (const { redact } of Object.values(HOLDINGS)) {
    if (redact) await tx.rowsUnprepared(redact(person));
  }
}
