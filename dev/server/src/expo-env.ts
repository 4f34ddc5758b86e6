/** Keeps Expo's command line from calling any outside host or opening a browser. */
export const OFFLINE_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Babel makes much short-lived garbage, which is cheaper to collect from a larger space. */
export const METRO_MEMORY = {
  NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
};

/** Left to itself, Metro uses one of two cores. It never starts more workers than there are cores. */
export const METRO_WORKERS = ['--max-workers', '6'];
