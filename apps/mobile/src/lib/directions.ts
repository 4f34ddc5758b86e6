import { type Position } from '@aaiye/rules/geo';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Hands off to the device's maps app. Both links open in a browser if there is none. */
export function openDirections(place: Position | string): void {
  const to = typeof place === 'string' ? encodeURIComponent(place) : `${place.lat},${place.lng}`;
  void openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${to}`
      : `https://www.google.com/maps/dir/?api=1&destination=${to}`,
  );
}
