import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { type PushService } from '../push';

/** A push token belongs to an Expo project, so with no `projectId` the device gets none. */
export function devicePush(projectId: string | undefined): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      if (!projectId) return null;
      // Android won't ask for permission until a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync('default', {
          name: t('common.notificationChannel'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
    },

    isDenied: async () => (await Notifications.getPermissionsAsync()).status === 'denied',

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },

    onOpen(listener) {
      const open = (response: Notifications.NotificationResponse | null): void => {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      };
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
