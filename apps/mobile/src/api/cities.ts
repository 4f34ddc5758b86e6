import { type City, cityApi } from '@aaiye/schemas/city';
import { MAX_PAGE_SIZE } from '@aaiye/schemas/page';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from './client';
import { keptOffline } from './query-client';

async function fetchCities(cursor?: string): Promise<City[]> {
  const query = { cursor, limit: MAX_PAGE_SIZE };
  const { items, nextCursor } = await call(cityApi.list, { query });
  return nextCursor ? [...items, ...(await fetchCities(nextCursor))] : items;
}

/** All of them, since the nearest could be on any page. */
export function useCities(): UseQueryResult<City[]> {
  return useQuery({ queryKey: ['cities'], queryFn: () => fetchCities(), ...keptOffline });
}
