import { runProgram, stopOnSignal } from '@aaiye/backend/core/program';
import { readSettings } from '@aaiye/backend/core/settings';

import { startDevServer } from './dev-server';
import { devSettings, optionsFrom } from './settings';

runProgram(async () => {
  const server = await startDevServer(optionsFrom(readSettings(devSettings)));
  stopOnSignal(server.stop);
  console.log(`The API is at ${server.url}/api/v1, and the workbench at ${server.url}/dev`);
});
