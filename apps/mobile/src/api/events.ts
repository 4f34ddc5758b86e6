import { type Event, eventApi, type EventsQuery } from '@aaiye/schemas/event';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCityStore } from '@/store/city';
import { useIsSignedIn } from '@/store/session';

import { call } from './client';
import { seenHighlights } from './home';
import { byCursor, fromLists, itemsUnder, type PagedResult } from './paging';
import { ACCOUNT, keptOffline, useLive } from './query-client';

/** Members see events that others don't, so events are refreshed and forgotten with the account. */
export const EVENTS = [ACCOUNT, 'events'];
const LISTS = [...EVENTS, 'list'];

const LIST_REFRESH_MS = 60_000;
const SEATS_REFRESH_MS = 10_000;

export type EventFilter = Pick<EventsQuery, 'category' | 'hosted' | 'memberOnly'>;

export function useEvents(filter: EventFilter): PagedResult<Event> {
  const query = { ...filter, cityId: useCityStore().city?.id };
  return useInfiniteQuery({
    queryKey: [...LISTS, query, useIsSignedIn()],
    queryFn: ({ pageParam: cursor }) => call(eventApi.list, { query: { ...query, cursor } }),
    ...byCursor,
    ...keptOffline,
    ...useLive(LIST_REFRESH_MS),
  });
}

function listedEvents(): Event[] {
  return [...itemsUnder<Event>(LISTS), ...seenHighlights().flatMap(({ events }) => events)];
}

export function useEvent(id: string): UseQueryResult<Event> {
  return useQuery({
    queryKey: [...EVENTS, id],
    queryFn: () => call(eventApi.get, { params: { id } }),
    ...fromLists(id, listedEvents),
    ...keptOffline,
    ...useLive(SEATS_REFRESH_MS),
  });
}
