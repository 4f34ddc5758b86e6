import { systemClock } from './core/clock';
import { openDatabase } from './core/database';
import { createLog } from './core/log';
import { runProgram } from './core/program';
import { localDatabaseSettings, readSettings } from './core/settings';
import { LONG_TIMEOUTS } from './core/timeouts';
import { workOnUpload } from './services/import/upload-work';

// The server starts this program for each step of an upload: see core/importer.ts.
runProgram(async () => {
  const { DATABASE_URL } = readSettings(localDatabaseSettings);
  const db = openDatabase(DATABASE_URL, createLog('silent'), LONG_TIMEOUTS);
  await workOnUpload({ db, clock: systemClock }, process.argv[2] ?? '');
  await db.close();
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  process.stdout.write(JSON.stringify({ peakMemoryMb }));
});
