import { type Services } from '..';
import { addToDeviceCalendar } from './calendar';
import { deviceSaveFile } from './files';
import { DeviceMap, hasDeviceMap } from './map';
import { devicePush } from './push';
import { DeviceScanner } from './scanner';
import { deviceShare } from './share';
import { deviceTokenStore } from './token-store';

export function deviceServices(): Services {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('Set EXPO_PUBLIC_SERVER_URL when building the app');
  if (!__DEV__ && !serverUrl.startsWith('https://')) {
    throw new Error('A release needs an https:// address in EXPO_PUBLIC_SERVER_URL');
  }
  return {
    serverUrl: serverUrl.replace(/\/$/, ''),
    tokenStore: deviceTokenStore,
    push: devicePush(process.env.EXPO_PUBLIC_PUSH_PROJECT_ID),
    saveFile: deviceSaveFile(),
    share: deviceShare,
    addToCalendar: addToDeviceCalendar,
    MapView: hasDeviceMap() ? DeviceMap : null,
    Scanner: DeviceScanner,
  };
}
