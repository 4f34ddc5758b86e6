import { type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Root } from '@/root';
import { type Services } from '@/services';
import { deviceSaveFile } from '@/services/device/files';
import { deviceShare } from '@/services/device/share';
import { deviceTokenStore } from '@/services/device/token-store';

import { serverUrl } from './server-url';
import { calendarFile } from './stand-ins/calendar-file';
import { downloadInBrowser } from './stand-ins/download';
import { NotificationShade } from './stand-ins/notification-shade';
import { PaymentSheet, standInCollector } from './stand-ins/payment-sheet';
import { standInPush } from './stand-ins/push';
import { SettingsSheet } from './stand-ins/settings-sheet';
import { shareByCopying, ShareSheet } from './stand-ins/share-sheet';
import { SketchMap } from './stand-ins/sketch-map';
import { StoreSheet } from './stand-ins/store-sheet';
import { standInSubscriptions } from './stand-ins/subscriptions';
import { windowTokenStore } from './stand-ins/token-store';

const saveFile = Platform.OS === 'web' ? downloadInBrowser : deviceSaveFile();

const services: Services = {
  serverUrl,
  tokenStore: Platform.OS === 'web' ? windowTokenStore : deviceTokenStore,
  push: standInPush,
  saveFile,
  addToCalendar: (event) => saveFile(calendarFile(event)),
  share: Platform.OS === 'web' ? shareByCopying : deviceShare,
  paymentCollector: standInCollector,
  subscriptions: standInSubscriptions,
  MapView: SketchMap,
};

export function DevApp(): ReactNode {
  return (
    <SafeAreaProvider>
      <Root services={services} />
      <PaymentSheet />
      <StoreSheet />
      <SettingsSheet />
      <ShareSheet />
      <NotificationShade />
    </SafeAreaProvider>
  );
}
