import { localDatabaseSettings, logLevelSetting, portSetting } from '@aaiye/backend/core/settings';
import { z } from 'zod';

export const devSettings = localDatabaseSettings.extend({
  PORT: portSetting.default(4000),
  LOG_LEVEL: logLevelSetting.default('warn'),
  DEMO_CONTENT: z.stringbool('give on or off').default(true),
});
