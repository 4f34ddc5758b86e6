import { runProgram, stopOnSignal } from '@aaiye/backend/core/program';
import { readSettings } from '@aaiye/backend/core/settings';

import { startDevServer } from './dev-server';
import { checkPort, LOOPBACK } from './launch/ports';
import { devSettings, optionsFrom } from './settings';

runProgram(async () => {
  const settings = readSettings(devSettings);
  await checkPort(LOOPBACK, settings.PORT, 'PORT');
  const server = await startDevServer(optionsFrom(settings));
  stopOnSignal(server.stop);
  console.log(`The API is at ${server.url}/api/v1, and the workbench at ${server.url}/dev`);
});
