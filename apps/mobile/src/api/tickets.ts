import { type Payment } from '@aaiye/schemas/payment';
import { type Ticket, ticketApi, type TicketOrder } from '@aaiye/schemas/ticket';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsSignedIn } from '@/store/session';

import { call } from './client';
import { byCursor, fromLists, itemsUnder, type PagedOptions, type PagedResult } from './paging';
import { refreshAfterChange } from './payments';
import { ACCOUNT, keptOffline, type Mutation, queryClient, useLive } from './query-client';

export type TicketsWhen = 'upcoming' | 'past';

const TICKETS = [ACCOUNT, 'tickets'];
const LIST_REFRESH_MS = 15_000;
/** Only a list's first page is saved on the phone, so coming tickets ask for the longest one. */
const PAGE_SIZES = { upcoming: 100, past: 20 };

function ticketsQuery(when: TicketsWhen): PagedOptions<Ticket> {
  return {
    queryKey: [...TICKETS, when],
    queryFn: ({ pageParam: cursor }) =>
      call(ticketApi.list, { query: { when, cursor, limit: PAGE_SIZES[when] } }),
    ...byCursor,
    ...keptOffline,
  };
}

export function useTickets(when: TicketsWhen): PagedResult<Ticket> {
  return useInfiniteQuery({
    ...ticketsQuery(when),
    enabled: useIsSignedIn(),
    ...useLive(LIST_REFRESH_MS),
  });
}

/** Keeps coming tickets on the phone even if they are never opened before the signal goes. */
export function useKeptTickets(): PagedResult<Ticket> {
  return useInfiniteQuery({ ...ticketsQuery('upcoming'), enabled: useIsSignedIn() });
}

/** Brings the saved lists up to date with news that a screen learnt by polling. */
export function useRefreshKeptTickets(news: string | null | undefined): void {
  useEffect(() => {
    if (news) void queryClient.invalidateQueries({ queryKey: TICKETS });
  }, [news]);
}

export function useTicket(id: string): UseQueryResult<Ticket> {
  const query = useQuery({
    queryKey: [ACCOUNT, 'ticket', id],
    queryFn: () => call(ticketApi.get, { params: { id } }),
    ...fromLists(id, () => itemsUnder<Ticket>(TICKETS)),
    // The lists are what is kept fresh and saved. A copy of its own would outlive a refund.
    gcTime: 0,
    enabled: useIsSignedIn(),
    ...useLive(),
  });
  useRefreshKeptTickets(query.data && `${query.data.status} ${query.data.admitted}`);
  return query;
}

export function useOrderTickets(): Mutation<TicketOrder, Payment> {
  return useMutation({
    mutationFn: (body) => call(ticketApi.order, { body }),
    onSettled: refreshAfterChange,
  });
}
