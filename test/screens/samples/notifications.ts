import { notificationApi, notificationSettings } from '@aaiye/schemas/notifications';

import { server } from '../support/server';

export function serveNotificationSettings() {
  let settings = Object.fromEntries(
    notificationSettings.keyof().options.map((topic) => [topic, true]),
  );
  server.on(notificationApi.get, () => settings);
  server.on(notificationApi.update, ({ body }) => (settings = { ...settings, ...body }));
}
