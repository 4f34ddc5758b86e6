import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText } from '@/components/ui/text-growth';
import { Touchable } from '@/components/ui/touchable';
import { PHOTO_ASPECT, radii, sizes, space, themedStyles } from '@/theme';

import { RestaurantPhoto } from './restaurant-photo';

/** A restaurant's photos, to swipe through or to step through by tapping the counter. */
export function PhotoGallery({
  restaurant,
}: {
  restaurant: Pick<Restaurant, 'photos' | 'cuisines'>;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [current, setCurrent] = useState(0);
  const count = restaurant.photos.length;
  if (count < 2) return <RestaurantPhoto restaurant={restaurant} size="full" />;

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) =>
          setCurrent(Math.round(nativeEvent.contentOffset.x / width) || 0)
        }
      >
        {restaurant.photos.map((_, index) => (
          <View key={index} style={{ width }}>
            {/* A photo is fetched only once it is next in line. */}
            {index <= current + 1 && (
              <RestaurantPhoto restaurant={restaurant} size="full" index={index} />
            )}
          </View>
        ))}
      </ScrollView>
      <Touchable
        aria-label={t('restaurant.photo', { number: current + 1, count })}
        onPress={() => pager.current?.scrollTo({ x: ((current + 1) % count) * width })}
        style={styles.counter}
      >
        <Row gap="xs" style={styles.pill}>
          <Icon name="images-outline" size="sm" color="onNight" />
          <LimitedText>
            <Text type="smallStrong" color="onNight">{`${current + 1} / ${count}`}</Text>
          </LimitedText>
        </Row>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { aspectRatio: PHOTO_ASPECT, backgroundColor: colors.well },
  // The page slides over the foot of the photo, so the counter sits above that.
  counter: {
    position: 'absolute',
    right: space.lg,
    bottom: radii.sheet,
    minHeight: sizes.target,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.night,
  },
}));
