import { type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Root } from '@/root';
import { type Services } from '@/services';
import { deviceTokenStore } from '@/services/device/token-store';

import { serverUrl } from './server-url';
import { NotificationShade } from './stand-ins/notification-shade';
import { PaymentSheet, standInCollector } from './stand-ins/payment-sheet';
import { standInPush } from './stand-ins/push';
import { SketchMap } from './stand-ins/sketch-map';
import { StoreSheet } from './stand-ins/store-sheet';
import { standInSubscriptions } from './stand-ins/subscriptions';
import { windowTokenStore } from './stand-ins/token-store';

const services: Services = {
  serverUrl,
  tokenStore: Platform.OS === 'web' ? windowTokenStore : deviceTokenStore,
  push: standInPush,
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
      <NotificationShade />
    </SafeAreaProvider>
  );
}
