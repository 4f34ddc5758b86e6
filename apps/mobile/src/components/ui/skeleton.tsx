import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion, radii, sizes, space, useColors } from '@/theme';

/** The shape of what is loading, drawn with Bones. They pulse together. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: motion.pulseMs }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: space.md }, pulse]}
    >
      {children}
    </Animated.View>
  );
}

/** A line of text unless it is given another shape. */
export function Bone(
  shape: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'flex'>,
): ReactNode {
  const height = shape.aspectRatio ? undefined : space.lg;
  return (
    <View
      style={{ height, borderRadius: radii.card, backgroundColor: useColors().line, ...shape }}
    />
  );
}

export function RowsSkeleton({
  rows = 4,
  height = sizes.emblem,
}: {
  rows?: number;
  height?: number;
}): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rows }, (_, row) => (
        <Bone key={row} height={height} />
      ))}
    </Skeleton>
  );
}
