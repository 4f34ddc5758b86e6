import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import { type ComponentType, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { itemsOf, type PagedResult } from '@/api/paging';
import { RestaurantResult } from '@/components/restaurant/restaurant-result';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { type MapProps } from '@/services/map';
import { openResult } from '@/store/search';
import { sizes, space } from '@/theme';

/** Any more would be a slow map that nobody can read. */
const MAX_PINS = 100;

interface Props {
  MapView: ComponentType<MapProps>;
  results: PagedResult<RestaurantCard>;
}

/** The first results as pins, over a row of cards. A pin brings its card, and a card its pin. */
export function ResultMap({ MapView, results }: Props): ReactNode {
  const { t } = useTranslation();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const cards = useRef<FlatList<RestaurantCard>>(null);
  const [cardInView, setCardInView] = useState(0);

  const loaded = itemsOf(results.data);
  const pins = loaded.slice(0, MAX_PINS);
  const hasMore = results.hasNextPage || loaded.length > pins.length;
  const selected = Math.max(0, Math.min(cardInView, pins.length - 1));
  const count = { place: selected + 1, total: pins.length };
  // The next card peeps in, to show that there is one.
  const stride = width - space.xxl;

  function select(id: string): void {
    const index = pins.findIndex((pin) => pin.id === id);
    setCardInView(index);
    cards.current?.scrollToOffset({ offset: index * stride, animated: false });
  }

  return (
    <Column grow justify="space-between">
      <MapView
        pins={pins}
        selectedId={pins[selected]?.id}
        onSelect={select}
        coveredBelow={sizes.emblem * fontScale + space.xxxl}
      />
      <Row gap="sm" pad="md" align="flex-start" justify="space-between" wrap style={styles.top}>
        <Badge solid label={t(hasMore ? 'search.map.placeOfFirst' : 'search.map.place', count)} />
        {hasMore && pins.length < MAX_PINS && (
          <Button
            compact
            look="night"
            label={t(results.isFetchNextPageError ? 'common.failed' : 'search.map.more')}
            needsNetwork
            busy={results.isFetchingNextPage}
            onPress={() => results.fetchNextPage()}
          />
        )}
      </Row>
      <FlatList
        ref={cards}
        horizontal
        data={pins}
        renderItem={({ item }) => (
          <View style={[styles.slide, { width: stride }]}>
            <Card flush style={styles.card}>
              <RestaurantResult restaurant={item} onPress={() => openResult(item.id)} />
            </Card>
          </View>
        )}
        getItemLayout={(_, index) => ({ index, length: stride, offset: index * stride })}
        initialNumToRender={2}
        windowSize={5}
        snapToInterval={stride}
        disableIntervalMomentum
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) =>
          setCardInView(Math.round(nativeEvent.contentOffset.x / stride))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.cards}
        contentContainerStyle={styles.slides}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { pointerEvents: 'box-none' },
  cards: { flexGrow: 0 },
  slides: { paddingHorizontal: space.lg },
  slide: { justifyContent: 'flex-end', paddingHorizontal: space.xs, paddingBottom: space.md },
  card: { padding: space.md },
});
