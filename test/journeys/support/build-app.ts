import { rm } from 'node:fs/promises';

import { exportDevApp } from '../../support/expo-export';

/** Builds the app for the browser, unless APP_BUILD names a build to use again. */
export default async function buildApp() {
  if (process.env.APP_BUILD) return;
  process.env.APP_BUILD = await exportDevApp();
  return () => rm(process.env.APP_BUILD, { recursive: true });
}
