import { type ConfigContext } from 'expo/config';

/** Adds to app.json what comes from the settings of the build. */
export default ({ config }: ConfigContext): ConfigContext['config'] => ({
  ...config,
  plugins: [
    ...(config.plugins ?? []),
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
  ],
});
