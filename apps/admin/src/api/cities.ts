import { type AdminCity, adminCityApi } from '@aaiye/schemas/admin/city';
import { MAX_PAGE_SIZE } from '@aaiye/schemas/page';
import { useQuery } from '@tanstack/react-query';

import { call } from './client';

async function fetchCities(cursor?: string): Promise<AdminCity[]> {
  const page = await call(adminCityApi.list, {
    query: { sort: 'name', limit: MAX_PAGE_SIZE, cursor },
  });
  return page.nextCursor ? [...page.items, ...(await fetchCities(page.nextCursor))] : page.items;
}

/** Every city, live or not, to choose from. */
export function useCityOptions(): { value: string; label: string }[] {
  const { data = [] } = useQuery({ queryKey: ['all-cities'], queryFn: () => fetchCities() });
  return data.map(({ id, name }) => ({ value: id, label: name }));
}
