import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { type TokenStore } from '../token-store';

const SECRET = 'aaiye.session';
// The iOS keychain outlives the app. This mark doesn't, so a reinstall starts signed out.
const WRITTEN_BY_THIS_INSTALL = 'aaiye.has-session';

export const deviceTokenStore: TokenStore = {
  async read() {
    if (await AsyncStorage.getItem(WRITTEN_BY_THIS_INSTALL)) return getItemAsync(SECRET);
    await deleteItemAsync(SECRET);
    return null;
  },
  async write(secret) {
    await setItemAsync(SECRET, secret);
    await AsyncStorage.setItem(WRITTEN_BY_THIS_INSTALL, 'yes');
  },
  async clear() {
    await AsyncStorage.removeItem(WRITTEN_BY_THIS_INSTALL);
    await deleteItemAsync(SECRET);
  },
};
