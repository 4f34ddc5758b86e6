import { type Day } from '@aaiye/rules/time';
import { type Slot, slotApi } from '@aaiye/schemas/slot';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from './client';
import { useLive } from './query-client';

export const SLOTS = 'slots';
export const SEATS_REFRESH_MS = 30_000;

export function useSlots(id: string, date: Day): UseQueryResult<Slot[]> {
  return useQuery({
    queryKey: [SLOTS, id, date],
    queryFn: async () => (await call(slotApi.onDate, { params: { id }, query: { date } })).items,
    ...useLive(SEATS_REFRESH_MS),
  });
}

export function useNextFreeSlots(id: string, partySize: number): UseQueryResult<Slot[]> {
  return useQuery({
    queryKey: [SLOTS, id, partySize],
    queryFn: async () =>
      (await call(slotApi.nextFree, { params: { id }, query: { partySize } })).items,
    ...useLive(SEATS_REFRESH_MS),
  });
}
