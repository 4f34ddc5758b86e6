import { type z } from 'zod';

import { addDemoContent } from './demo';
import { type DevServer, type DevServerOptions, startDevServer } from './dev-server';
import { type devSettings } from './settings';

type Settings = z.output<typeof devSettings>;

export function optionsFrom(settings: Settings): DevServerOptions {
  return {
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    content: settings.DEMO_CONTENT ? addDemoContent : undefined,
  };
}

/** This module takes seconds to load, so a command checks its settings before it imports it. */
export function serve(settings: Settings, more?: Partial<DevServerOptions>): Promise<DevServer> {
  return startDevServer({ ...optionsFrom(settings), ...more });
}
