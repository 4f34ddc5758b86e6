import { type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { frameOf, type MapProps } from '@/services/map';
import { radii, shadows, sizes, space, themedStyles, useColors } from '@/theme';

const LANES = Array.from({ length: 16 }, (_, index) => index * 41 + (index % 3) * 9 - 120)
  .map((at) => `M${at} -150V550M-150 ${at}H550`)
  .join('');
const ROADS = 'M-20 250C90 230 150 150 420 140M150 -20C170 120 260 240 250 420M-20 60L420 340';

/** Pins in their true places relative to each other, over invented streets. It loads no tiles. */
export function SketchMap({ pins, selectedId, onSelect, coveredBelow = 0 }: MapProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const frame = frameOf(pins);

  return (
    <View style={[StyleSheet.absoluteFill, styles.ground]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 400 400"
        preserveAspectRatio="xMidYMid slice"
      >
        <G transform="rotate(14 200 200)">
          <Rect x={53} y={176} width={73} height={50} rx={8} fill={colors.good} opacity={0.16} />
          <Rect x={249} y={103} width={100} height={73} rx={8} fill={colors.good} opacity={0.16} />
          <Path d={LANES} stroke={colors.panel} strokeWidth={3} />
        </G>
        <Path d={ROADS} stroke={colors.line} strokeWidth={12} fill="none" />
        <Path d={ROADS} stroke={colors.cautionWash} strokeWidth={9} fill="none" />
      </Svg>
      <View style={[StyleSheet.absoluteFill, { bottom: coveredBelow }]}>
        {pins.map((pin) => {
          const isSelected = pin.id === selectedId;
          const place: ViewStyle = {
            left: `${50 + (100 * (pin.lng - frame.lng)) / frame.lngSpan}%`,
            top: `${50 - (100 * (pin.lat - frame.lat)) / frame.latSpan}%`,
            zIndex: isSelected ? 1 : 0,
          };
          const head = (
            <View style={[styles.head, isSelected && styles.selected]}>
              {(isSelected || !onSelect) && <Icon name="restaurant" color="page" />}
            </View>
          );
          return onSelect ? (
            <Touchable
              key={pin.id}
              aria-label={pin.name}
              aria-current={isSelected}
              onPress={() => onSelect(pin.id)}
              style={[styles.pin, place]}
            >
              {head}
            </Touchable>
          ) : (
            <View key={pin.id} style={[styles.pin, place]}>
              {head}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { overflow: 'hidden', backgroundColor: colors.well },
  pin: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    margin: -sizes.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  head: {
    padding: space.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.action,
    boxShadow: shadows.floating,
  },
  selected: { backgroundColor: colors.ink },
}));
