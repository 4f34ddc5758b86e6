import { createDatabaseIfMissing } from '@aaiye/backend/core/migrate';
import { runProgram, stopOnSignal } from '@aaiye/backend/core/program';
import { readSettings } from '@aaiye/backend/core/settings';

import { checkPort, LOOPBACK } from './launch/ports';
import { devSettings } from './settings';

runProgram(async () => {
  const settings = readSettings(devSettings);
  await checkPort(LOOPBACK, settings.PORT, 'PORT');
  await createDatabaseIfMissing(settings.DATABASE_URL);

  const { serve } = await import('./serve');
  const server = await serve(settings);
  stopOnSignal(server.stop);
  console.log(`The API is at ${server.url}/api/v1, and the workbench at ${server.url}/dev`);
});
