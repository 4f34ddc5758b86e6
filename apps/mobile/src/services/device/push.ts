import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { type PushService } from '../push';

// Android reports "denied" before it has ever asked, so only this mark shows a first refusal.
const HAS_ASKED = 'aaiye.asked-for-pushes';

/** A push token belongs to an Expo project, so with no `projectId` the device gets none. */
export function devicePush(projectId: string | undefined): PushService {
  setNotificationHandler({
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
        await setNotificationChannelAsync('default', {
          name: t('common.notificationChannel'),
          importance: AndroidImportance.HIGH,
        });
      }
      // Asking can pause an Android app even once it is allowed, and each return registers again.
      const held = await getPermissionsAsync();
      const { granted } = held.granted ? held : await requestPermissionsAsync();
      await AsyncStorage.setItem(HAS_ASKED, 'yes');
      return granted ? (await getExpoPushTokenAsync({ projectId })).data : null;
    },

    async isDenied() {
      const { status, canAskAgain } = await getPermissionsAsync();
      if (status !== 'denied') return false;
      return !canAskAgain || (await AsyncStorage.getItem(HAS_ASKED)) !== null;
    },

    openSettings,

    onReceive(listener) {
      const subscription = addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },

    onOpen(listener) {
      const open = (response: NotificationResponse | null): void => {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        clearLastNotificationResponse();
        listener(path);
      };
      open(getLastNotificationResponse());
      const subscription = addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
