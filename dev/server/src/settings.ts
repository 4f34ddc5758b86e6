import { localDatabaseSettings, logLevelSetting, portSetting } from '@aaiye/backend/core/settings';
import { z } from 'zod';

import { addDemoContent } from './demo';
import { type DevServerOptions } from './dev-server';

export const devSettings = localDatabaseSettings.extend({
  PORT: portSetting.default(4000),
  LOG_LEVEL: logLevelSetting.default('warn'),
  DEMO_CONTENT: z.stringbool('give on or off').default(true),
});

export function optionsFrom(settings: z.output<typeof devSettings>): DevServerOptions {
  return {
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    content: settings.DEMO_CONTENT ? addDemoContent : undefined,
  };
}
