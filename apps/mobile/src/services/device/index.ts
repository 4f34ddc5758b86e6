import { type Services } from '..';
import { DeviceMap, hasDeviceMap } from './map';
import { devicePush } from './push';
import { DeviceScanner } from './scanner';
import { deviceTokenStore } from './token-store';

export function deviceServices(): Services {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('Set EXPO_PUBLIC_SERVER_URL when building the app');
  return {
    serverUrl: serverUrl.replace(/\/$/, ''),
    tokenStore: deviceTokenStore,
    push: devicePush(process.env.EXPO_PUBLIC_PUSH_PROJECT_ID),
    MapView: hasDeviceMap() ? DeviceMap : null,
    Scanner: DeviceScanner,
  };
}
