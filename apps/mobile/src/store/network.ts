import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribe, () => !onlineManager.isOnline());
}

/** Follows the phone's own word on its network. Not knowing yet is not being offline. */
export function followNetwork(): void {
  // NetInfo's probe is off. By default it calls Google, and aimed at our server it would call
  // an outage of ours "Offline". Android needs none to know that a network leads nowhere.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      const leadsNowhere = Platform.OS === 'android' && isInternetReachable === false;
      setOnline(isConnected !== false && !leadsNowhere);
    }),
  );
}
