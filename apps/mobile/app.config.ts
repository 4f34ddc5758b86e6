import { type ConfigContext } from 'expo/config';

// Expo's tools set NODE_ENV to this whenever they bundle a release.
const isRelease = process.env.NODE_ENV === 'production';
if (isRelease && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's https:// address to build a release");
}

/** Adds to app.json what comes from the settings of the build. */
export default ({ config }: ConfigContext): ConfigContext['config'] => ({
  ...config,
  plugins: [
    ...(config.plugins ?? []),
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
  ],
});
