import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PHOTO_ASPECT, radii, sizes, space, themedStyles } from '@/theme';

import { BackButton } from './back-button';
import { type IconButtonLook } from './icon-button';
import { Bone, Skeleton } from './skeleton';
import { Column, Row } from './stack';
import { Text } from './text';
import { LimitedText } from './text-growth';

interface Props {
  /** Shown in the bar once the cover has scrolled away. */
  title: string;
  cover: ReactNode;
  /** Controls opposite the back button, given its look. */
  actions?: (look: IconButtonLook) => ReactNode;
  children: ReactNode;
}

/** In place of Header and Body: a page that opens on a picture and slides up over it. */
export function CoverPage({ title, cover, actions, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [coverHeight, setCoverHeight] = useState(Infinity);
  const [isPastCover, setIsPastCover] = useState(false);
  const look = isPastCover ? 'quiet' : 'floating';

  return (
    <Column grow>
      {isFocused && !isPastCover && <StatusBar style="light" />}
      <Row
        gap="md"
        style={[styles.bar, isPastCover && styles.solidBar, { paddingTop: top + space.md }]}
      >
        <BackButton look={look} />
        <LimitedText>
          <Text type="heading" numberOfLines={1} grow aria-hidden>
            {isPastCover && title}
          </Text>
        </LimitedText>
        {actions?.(look)}
      </Row>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPastCover(nativeEvent.contentOffset.y > coverHeight - top - sizes.emblem)
        }
      >
        <View onLayout={({ nativeEvent }) => setCoverHeight(nativeEvent.layout.height)}>
          {cover}
        </View>
        <View style={[styles.page, { paddingBottom: bottom + space.xl }]}>{children}</View>
      </ScrollView>
    </Column>
  );
}

export function CoverPageSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Bone aspectRatio={PHOTO_ASPECT} />
      <Bone width="60%" height={space.xxl} />
      <Bone width="85%" />
      <Bone width="40%" />
      <Bone height={sizes.emblem} />
    </Skeleton>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
  solidBar: {
    pointerEvents: 'auto',
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  page: {
    gap: space.xl,
    marginTop: -radii.sheet,
    paddingTop: space.xl,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
}));
