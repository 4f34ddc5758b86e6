import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { itemsOf, type PagedResult } from '@/api/paging';
import { useIsOffline } from '@/store/network';
import { space, useColors } from '@/theme';

import { Button } from './button';
import { QueryView } from './query-view';
import { Column } from './stack';

interface Props<Item> {
  query: PagedResult<Item>;
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  /** The ids of rows to leave out, because the header shows them. */
  except?: string[];
  /** Scrolls with the rows, and stays while they load. */
  header?: ReactNode;
  skeleton: ReactNode;
  empty: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** The rows outlast a failed refresh, so this says that they may be out of date. */
function RefreshFailure({ query }: { query: PagedResult<unknown> }): ReactNode {
  if (useIsOffline() || !query.isRefetchError) return null;
  return (
    <Column pad="lg">
      <Button
        compact
        look="danger"
        icon="refresh"
        label={query.error.message}
        onPress={() => query.refetch()}
      />
    </Column>
  );
}

function ListEnd({ query }: { query: PagedResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.action} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button compact look="quiet" label={t('common.failed')} onPress={() => query.fetchNextPage()} />
  );
}

/**
 * A key that changes when several rows go at once. FlashList throws if a row that has gone then
 * reports its size (Shopify/flash-list#2291), so the shorter list is a new one.
 */
function useShrinkCount(length: number): number {
  const [last, setLast] = useState({ length, count: 0 });
  const count = length < last.length - 1 ? last.count + 1 : last.count;
  if (length !== last.length) setLast({ length, count });
  return count;
}

/** An endless list with every state: loading, failed, empty, and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  except,
  header,
  skeleton,
  empty,
  ref,
}: Props<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const items = itemsOf(query.data).filter(({ id }) => !except?.includes(id));
  // The query also refreshes by itself, which must not show the spinner.
  const [isPulled, setIsPulled] = useState(false);
  const shrinkCount = useShrinkCount(items.length);

  return (
    <FlashList
      key={shrinkCount}
      ref={ref}
      // Lets a keyboard scroll rows that hold no control.
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={styles.row}>{renderItem(item, items[index - 1])}</View>
      )}
      ListHeaderComponent={
        <>
          <RefreshFailure query={query} />
          <View style={header ? styles.row : styles.top}>{header}</View>
        </>
      }
      ListEmptyComponent={
        <View style={styles.row}>
          <QueryView query={query} skeleton={skeleton}>
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={styles.row}>
          <ListEnd query={query} />
        </View>
      }
      contentContainerStyle={{ paddingBottom: bottom }}
      // By default a new first row would arrive out of sight, above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReachedThreshold={2}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      refreshing={isPulled && !query.isPaused}
      onRefresh={() => {
        setIsPulled(true);
        void query.refetch().finally(() => setIsPulled(false));
      }}
    />
  );
}

const styles = StyleSheet.create({
  top: { height: space.xs },
  row: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
