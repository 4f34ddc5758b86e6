import { type SearchQuery, type SearchResult } from '@aaiye/schemas/search';
import { type FlashListRef } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useNeedsSignIn } from '@/api/account';
import { itemsOf, type PagedResult } from '@/api/paging';
import {
  RestaurantResult,
  RestaurantResultsSkeleton,
} from '@/components/restaurant/restaurant-result';
import { PagedList } from '@/components/ui/paged-list';
import { Rail } from '@/components/ui/rail';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-growth';
import { dotted } from '@/lib/text';
import { openResult, useSearchStore } from '@/store/search';
import { space } from '@/theme';

import { CentreNote } from './centre-note';
import { NoResults } from './no-results';
import { RecentSearches } from './recent-searches';
import { FreeTimes, type TakeTable } from './table/free-times';

interface Props {
  query: SearchQuery;
  results: PagedResult<SearchResult>;
  onTake: TakeTable;
}

export function ResultList({ query, results, onTake }: Props): ReactNode {
  const { t } = useTranslation();
  const table = useSearchStore((search) => search.table);
  const needsSignIn = useNeedsSignIn();
  const mostTimes = useIsCramped() ? 3 : 5;
  const hint = dotted(
    table && !needsSignIn && t('booking.quick.hint'),
    table && table.partySize !== 2 && t('search.table.pricesForTwo'),
  );
  const list = useRef<FlashListRef<SearchResult>>(null);
  const search = hashKey([query]);
  // Scrolled rather than made anew, since mounting every row again would hold up the typing.
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  return (
    <PagedList
      ref={list}
      query={results}
      header={
        <Column style={{ marginBottom: -space.sm }}>
          {!query.q && <RecentSearches />}
          <CentreNote />
          {hint !== '' && itemsOf(results.data).length > 0 && (
            <Text type="smallStrong" style={{ paddingVertical: space.xs }}>
              {hint}
            </Text>
          )}
        </Column>
      }
      renderItem={(restaurant) => (
        <Column gap="sm" style={table && { paddingBottom: space.md }}>
          <RestaurantResult
            restaurant={restaurant}
            day={table?.date}
            onPress={() => openResult(restaurant.id)}
          />
          {table && restaurant.freeSlots && (
            <Rail key={restaurant.id}>
              <FreeTimes restaurant={restaurant} table={table} most={mostTimes} onTake={onTake} />
            </Rail>
          )}
        </Column>
      )}
      skeleton={<RestaurantResultsSkeleton />}
      empty={
        results.isPlaceholderData ? <RestaurantResultsSkeleton /> : <NoResults query={query} />
      }
    />
  );
}
