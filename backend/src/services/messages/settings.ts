import { type NotificationSettings, notificationSettings } from '@aaiye/schemas/notifications';

import { type DataContext } from '../../core/context';
import { changeMuted, getMuted, type Muted } from '../../queries/messages/settings';

const TOPICS = notificationSettings.keyof().options;

function settingsOf(muted: Muted): NotificationSettings {
  const switches = TOPICS.map((topic) => [topic, !muted.topics.includes(topic)]);
  return Object.fromEntries(switches);
}

export async function getNotificationSettings(
  ctx: DataContext,
  userId: string,
): Promise<NotificationSettings> {
  return settingsOf(await getMuted(ctx.db, userId));
}

export async function changeNotificationSettings(
  ctx: DataContext,
  userId: string,
  patch: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const mute = TOPICS.filter((topic) => patch[topic] === false);
  const unmute = TOPICS.filter((topic) => patch[topic]);
  return settingsOf(await changeMuted(ctx.db, userId, mute, unmute));
}
