import Constants from 'expo-constants';
import { Platform } from 'react-native';

// The server is on the computer that served the app: on its own port under `npm run dev`, and
// otherwise at the page's own address.
const page = new URL(
  Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`,
);

export const serverUrl = `http://${page.hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? page.port}`;
