import { type Restaurant, restaurantApi, type RestaurantCard } from '@aaiye/schemas/restaurant';
import { searchApi, type SearchQuery } from '@aaiye/schemas/search';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from './client';
import { byCursor, type PagedResult } from './paging';

export function useRestaurants(query: SearchQuery): PagedResult<RestaurantCard> {
  return useInfiniteQuery({
    queryKey: ['restaurants', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      call(searchApi.restaurants, { query: { ...query, cursor } }, signal),
    ...byCursor,
  });
}

export function useRestaurant(id: string): UseQueryResult<Restaurant> {
  return useQuery({
    queryKey: ['restaurant', id],
    queryFn: () => call(restaurantApi.get, { params: { id } }),
  });
}
