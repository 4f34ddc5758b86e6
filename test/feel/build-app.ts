import { rm } from 'node:fs/promises';

import { expoExport } from '../support/expo-export';

/** Unlike the journeys' build this one is minified, as a release is. */
export default async function buildApp() {
  if (process.env.APP_BUILD) return;
  process.env.APP_BUILD = await expoExport('dev/mobile', ['--platform', 'web']);
  return () => rm(process.env.APP_BUILD, { recursive: true });
}
