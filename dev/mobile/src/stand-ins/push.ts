import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { type PushService } from '@/services/push';

export const PUSH_TOKEN = `stand-in-device-${Math.random().toString(36).slice(2)}`;

export const receiveListeners = new Set<() => void>();
export const openListeners = new Set<(path: string) => void>();

function join<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

// Set this key to "denied" in the browser's local storage to play someone who said no.
const PERMISSION = 'aaiye.stand-in.notifications';
const isDenied = async (): Promise<boolean> =>
  (await AsyncStorage.getItem(PERMISSION)) === 'denied';
export const allowPushes = (): Promise<void> => AsyncStorage.removeItem(PERMISSION);

export const usePhoneSettings = create(() => ({ isOpen: false }));

/** Its pushes are shown, and its listeners called, by the NotificationShade. */
export const standInPush: PushService = {
  register: async () => ((await isDenied()) ? null : PUSH_TOKEN),
  isDenied,
  openSettings: async () => usePhoneSettings.setState({ isOpen: true }),
  onReceive: (listener) => join(receiveListeners, listener),
  onOpen: (listener) => join(openListeners, listener),
};
