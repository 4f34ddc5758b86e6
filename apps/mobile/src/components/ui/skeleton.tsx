import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion, radii, space, useColors } from '@/theme';

import { Card } from './card';
import { Column, Row } from './stack';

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

function TitleAndDetail(): ReactNode {
  return (
    <Column gap="sm">
      <Bone width="55%" />
      <Bone width="85%" height={space.md} />
    </Column>
  );
}

/** Cards of words or, given a height, plain controls. */
export function RowsSkeleton({ rows = 4, height }: { rows?: number; height?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rows }, (_, row) =>
        height ? (
          <Bone key={row} height={height} />
        ) : (
          <Card key={row}>
            <TitleAndDetail />
          </Card>
        ),
      )}
    </Skeleton>
  );
}

/** ListRows, under a block of the height `lead` if the screen opens with one. */
export function ListSkeleton({ rows = 5, lead }: { rows?: number; lead?: number }): ReactNode {
  return (
    <Skeleton>
      <Column gap="xl">
        {lead !== undefined && <Bone height={lead} />}
        {Array.from({ length: rows }, (_, row) => (
          <Row key={row} gap="md">
            <Bone width={space.xl} height={space.xl} />
            <Column grow>
              <TitleAndDetail />
            </Column>
          </Row>
        ))}
      </Column>
    </Skeleton>
  );
}

/** A receipt or a ticket, around a mark of the given size. */
export function SlipSkeleton({ mark }: { mark: number }): ReactNode {
  return (
    <Skeleton>
      <Card>
        <Column align="center" gap="md" pad="lg">
          <Bone width={mark} height={mark} />
          <Bone width="55%" height={space.xxl} />
          <Bone width="85%" />
        </Column>
      </Card>
      <Card>
        <TitleAndDetail />
      </Card>
    </Skeleton>
  );
}
