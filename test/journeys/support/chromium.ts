import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

// For each window Chromium loads its address bar's menus, which costs as much as loading the app.
const UNSEEN_FEATURES = 'WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess';

/** Chromium heeds only the last list of features to disable, so this adds to Playwright's own. */
export async function withoutUnseenFeatures({ args = [], ...options }) {
  const trial = await chromium.launchServer({ ...options, args, host: '127.0.0.1' });
  const disabled = trial.process().spawnargs.findLast((arg) => /^--disable-features=/.test(arg));
  await trial.close();
  return { ...options, args: [...args, `${disabled},${UNSEEN_FEATURES}`] };
}
