import { type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Root } from '@/root';
import { type Services } from '@/services';
import { deviceTokenStore } from '@/services/device/token-store';

import { serverUrl } from './server-url';
import { NotificationShade } from './stand-ins/notification-shade';
import { standInPush } from './stand-ins/push';
import { SketchMap } from './stand-ins/sketch-map';
import { windowTokenStore } from './stand-ins/token-store';

const services: Services = {
  serverUrl,
  tokenStore: Platform.OS === 'web' ? windowTokenStore : deviceTokenStore,
  push: standInPush,
  MapView: SketchMap,
};

export function DevApp(): ReactNode {
  return (
    <SafeAreaProvider>
      <Root services={services} />
      <NotificationShade />
    </SafeAreaProvider>
  );
}
