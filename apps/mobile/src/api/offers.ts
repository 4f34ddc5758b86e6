import { type Day } from '@aaiye/rules/time';
import { type Festival, festivalApi, type FestivalDeal } from '@aaiye/schemas/festival';
import { type Offer, offerApi } from '@aaiye/schemas/offer';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from './client';
import { seenHighlights } from './home';
import { byCursor, fromLists, type PagedResult } from './paging';
import { keptOffline } from './query-client';

export function useOffers(id: string, date: Day): UseQueryResult<Offer[]> {
  return useQuery({
    queryKey: ['offers', id, date],
    queryFn: async () => (await call(offerApi.onDate, { params: { id }, query: { date } })).items,
  });
}

export function useFestival(id: string): UseQueryResult<Festival> {
  return useQuery({
    queryKey: ['festival', id],
    queryFn: () => call(festivalApi.get, { params: { id } }),
    ...fromLists(id, () => seenHighlights().flatMap(({ festival }) => festival ?? [])),
    ...keptOffline,
  });
}

export function useFestivalDeals(id: string, cityId: string): PagedResult<FestivalDeal> {
  return useInfiniteQuery({
    queryKey: ['festival', id, cityId],
    queryFn: ({ pageParam: cursor }) =>
      call(festivalApi.deals, { params: { id }, query: { cityId, cursor } }),
    ...byCursor,
    ...keptOffline,
  });
}
