import { type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { useColors } from '@/theme';

import { frameOf, type MapProps } from '../map';

/** Google's map crashes on Android without a key. Apple's needs none. */
export function hasDeviceMap(): boolean {
  return Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY);
}

export function DeviceMap({ pins, selectedId, onSelect, coveredBelow = 0 }: MapProps): ReactNode {
  const colors = useColors();
  const { lat, lng, latSpan, lngSpan } = frameOf(pins);
  return (
    <MapView
      // New pins get a new frame, and the person's own panning is otherwise left alone.
      key={`${lat},${lng}`}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: lat,
        longitude: lng,
        latitudeDelta: latSpan,
        longitudeDelta: lngSpan,
      }}
      mapPadding={{ top: 0, right: 0, bottom: coveredBelow, left: 0 }}
      pointerEvents={onSelect ? 'auto' : 'none'}
      liteMode={!onSelect}
      toolbarEnabled={false}
    >
      {pins.map((pin) => (
        <Marker
          // Android reads a marker's colour only when the marker is made.
          key={`${pin.id},${pin.id === selectedId}`}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          accessibilityLabel={pin.name}
          zIndex={pin.id === selectedId ? 1 : 0}
          pinColor={pin.id === selectedId ? colors.good : colors.action}
          onPress={() => onSelect?.(pin.id)}
        />
      ))}
    </MapView>
  );
}
