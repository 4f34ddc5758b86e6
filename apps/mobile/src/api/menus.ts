import { type Menu, menuApi } from '@aaiye/schemas/menu';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from './client';
import { keptOffline } from './query-client';

export function useMenu(id: string): UseQueryResult<Menu> {
  return useQuery({
    queryKey: ['menu', id],
    queryFn: () => call(menuApi.get, { params: { id } }),
    ...keptOffline,
  });
}
