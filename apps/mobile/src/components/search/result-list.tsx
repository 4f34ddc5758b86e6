import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import { type SearchQuery } from '@aaiye/schemas/search';
import { type FlashListRef } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef } from 'react';

import { type PagedResult } from '@/api/paging';
import {
  RestaurantResult,
  RestaurantResultsSkeleton,
} from '@/components/restaurant/restaurant-result';
import { PagedList } from '@/components/ui/paged-list';
import { Column } from '@/components/ui/stack';
import { openResult } from '@/store/search';
import { space } from '@/theme';

import { CentreNote } from './centre-note';
import { NoResults } from './no-results';
import { RecentSearches } from './recent-searches';

interface Props {
  query: SearchQuery;
  results: PagedResult<RestaurantCard>;
}

export function ResultList({ query, results }: Props): ReactNode {
  const list = useRef<FlashListRef<RestaurantCard>>(null);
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
        </Column>
      }
      renderItem={(restaurant) => (
        <RestaurantResult restaurant={restaurant} onPress={() => openResult(restaurant.id)} />
      )}
      skeleton={<RestaurantResultsSkeleton />}
      empty={
        results.isPlaceholderData ? <RestaurantResultsSkeleton /> : <NoResults query={query} />
      }
    />
  );
}
