import { type SearchResult } from '@aaiye/schemas/search';
import { type ComponentType, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { itemsOf, type PagedResult } from '@/api/paging';
import { RestaurantResult } from '@/components/restaurant/restaurant-result';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { useTextScale } from '@/components/ui/text-growth';
import { type MapProps } from '@/services/map';
import { openResult, useSearchStore } from '@/store/search';
import { sizes, space } from '@/theme';

import { FreeTimes, type TakeTable } from './table/free-times';

/** Any more would be a slow map that nobody can read. */
const MAX_PINS = 100;
/** About the room that a free time's chip takes. */
const TIME_WIDTH = 2.5 * sizes.target;

interface Props {
  MapView: ComponentType<MapProps>;
  results: PagedResult<SearchResult>;
  onTake: TakeTable;
}

/** The first results as pins, over a row of cards. A pin brings its card, and a card its pin. */
export function ResultMap({ MapView, results, onTake }: Props): ReactNode {
  const { t } = useTranslation();
  const table = useSearchStore((search) => search.table);
  const textScale = useTextScale();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const cards = useRef<FlatList<SearchResult>>(null);
  const [cardInView, setCardInView] = useState(0);

  const loaded = itemsOf(results.data);
  const pins = loaded.slice(0, MAX_PINS);
  const hasMore = results.hasNextPage || loaded.length > pins.length;
  const selected = Math.max(0, Math.min(cardInView, pins.length - 1));
  const count = { place: selected + 1, total: pins.length };
  // The next card peeps in, to show that there is one.
  const stride = width - space.xxl;
  const timesAcross = Math.max(1, Math.floor(stride / (TIME_WIDTH * textScale)));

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
        coveredBelow={(sizes.emblem + (table ? sizes.control : 0)) * textScale + space.xxxl}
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
              <RestaurantResult
                restaurant={item}
                day={table?.date}
                onPress={() => openResult(item.id)}
              />
              {table && item.freeSlots && (
                <Row gap="sm" wrap>
                  <FreeTimes restaurant={item} table={table} most={timesAcross} onTake={onTake} />
                </Row>
              )}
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
  card: { padding: space.md, gap: space.sm },
});
