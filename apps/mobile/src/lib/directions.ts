import { type Position } from '@aaiye/rules/geo';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Hands off to the device's maps app. Both links open in a browser if there is none. */
export function openDirections({ lat, lng }: Position): void {
  void openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  );
}
