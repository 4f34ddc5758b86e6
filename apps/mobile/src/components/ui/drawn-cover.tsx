import { type CoverGradient, coverGradients } from '@aaiye/design-tokens/covers';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/theme';

import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';

// A jaali screen of small arches, with one doorway opened in its middle.
const JAALI = Array.from({ length: 88 }, (_, cell) => {
  const row = Math.floor(cell / 11);
  return `M${(cell % 11) * 40 - (row % 2) * 20} ${row * 40 + 40}c0-22 14-24 20-40c6 16 20 18 20 40`;
}).join('');
const DOORWAY = 'M110 302V150c0-62 66-66 90-108c24 42 90 46 90 108v152';

interface Props {
  gradient: CoverGradient;
  icon: IconName;
  /** Left out on a thumbnail, which has room for the icon alone. */
  caption?: string;
}

/** Fills the place of a missing photo. */
export function DrawnCover({ gradient, icon, caption }: Props): ReactNode {
  const colors = useColors();
  const shades = coverGradients[gradient];
  return (
    <LinearGradient colors={shades} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
        <Path
          d={JAALI}
          fill="none"
          stroke={colors.onNight}
          strokeOpacity={0.12}
          strokeWidth={1.5}
        />
        <Path d={DOORWAY} fill={shades[1]} stroke={colors.goldOnNight} strokeWidth={2} />
      </Svg>
      <Column align="center" justify="center" gap="sm" style={styles.doorway}>
        <Icon name={icon} size={caption === undefined ? 'md' : 'xl'} color="goldOnNight" />
        {Boolean(caption) && (
          <Text type="rounded" color="onNight" centered numberOfLines={2} allowFontScaling={false}>
            {caption}
          </Text>
        )}
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  doorway: { position: 'absolute', top: '24%', bottom: 0, left: '29%', right: '29%' },
});
