import { systemClock } from '../core/clock';
import { type DataContext } from '../core/context';
import { openDatabase } from '../core/database';
import { createLog } from '../core/log';
import { createDatabaseIfMissing, migrate } from '../core/migrate';
import { localDatabaseSettings, readSettings } from '../core/settings';
import { LONG_TIMEOUTS } from '../core/timeouts';
import { audited } from '../services/audit/recording';

/** Runs a command's work on DATABASE_URL, which it first brings up to date, and audits it as `action`. */
export async function withDatabase<Result>(
  action: string,
  work: (ctx: DataContext) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = readSettings(localDatabaseSettings);
  if (await createDatabaseIfMissing(DATABASE_URL)) {
    console.error('The database in DATABASE_URL did not exist, so it was created.');
  }
  await migrate(DATABASE_URL);
  const db = openDatabase(DATABASE_URL, createLog('error'), LONG_TIMEOUTS);
  try {
    return await work(audited({ db, clock: systemClock }, { adminId: null, action }));
  } finally {
    await db.close();
  }
}
