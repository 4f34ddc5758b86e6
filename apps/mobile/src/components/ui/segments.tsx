import { type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { motion, radii, sizes, space, themedStyles } from '@/theme';

import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

/** How much of the screen's width a label needs at its usual size. */
const LABEL_ROOM = 110;

interface Props<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of views, with a pill that slides to the chosen one. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const growth = Math.max(1, useWindowDimensions().width / (LABEL_ROOM * options.length));
  const share = 100 / options.length;
  const chosen = options.findIndex((option) => option.value === value);
  const left = useDerivedValue(() => withSpring(chosen * share, motion.spring));
  const slide = useAnimatedStyle(() => ({ left: `${left.get()}%` }));

  return (
    <View style={styles.track}>
      <Row role="tablist" align="stretch">
        <Animated.View style={[styles.pill, { width: `${share}%` }, slide]} />
        {options.map((option, index) => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={index === chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Text
              type="strong"
              color={index === chosen ? 'page' : 'inkSoft'}
              centered
              maxFontSizeMultiplier={growth}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { padding: space.xxs, borderRadius: radii.pill, backgroundColor: colors.well },
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
  },
  segment: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
  },
}));
