import { type StaffStatus } from '@aaiye/rules/booking';
import { type Day } from '@aaiye/rules/time';
import { MAX_PAGE_SIZE } from '@aaiye/schemas/page';
import {
  partnerApi,
  type PartnerBooking,
  type PartnerDay,
  type PartnerRestaurant,
  type ScheduleImpact,
} from '@aaiye/schemas/partner';
import { type Schedule } from '@aaiye/schemas/schedule';
import {
  useMutation,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { call } from './client';
import { ACCOUNT, keptOffline, type Mutation, queryClient, useLive } from './query-client';

const WORKPLACES = [ACCOUNT, 'workplaces'];
const WORKPLACES_REFRESH_MS = 30_000;

export const deskKey = (restaurantId: string): string[] => [ACCOUNT, 'partner', restaurantId];
const dayKey = (restaurantId: string, date: Day): string[] => [...deskKey(restaurantId), date];

const workplacesQuery: UseQueryOptions<PartnerRestaurant[]> = {
  queryKey: WORKPLACES,
  queryFn: async () => (await call(partnerApi.restaurants, {})).items,
  ...keptOffline,
};

export function useWorkplaces(): UseQueryResult<PartnerRestaurant[]> {
  return useQuery({ ...workplacesQuery, ...useLive(WORKPLACES_REFRESH_MS) });
}

export function useKeptWorkplaces(isStaff: boolean): void {
  useQuery({ ...workplacesQuery, enabled: isStaff });
}

export function usePartnerDays(id: string): UseQueryResult<PartnerDay[]> {
  return useQuery({
    queryKey: [...deskKey(id), 'days'],
    queryFn: async () => (await call(partnerApi.days, { params: { id } })).items,
    ...useLive(),
  });
}

/** Every page, since a slot's total and the next booking to confirm may lie beyond the first. */
async function fetchDay(restaurantId: string, date: Day): Promise<PartnerBooking[]> {
  const bookings: PartnerBooking[] = [];
  let cursor: string | undefined;
  do {
    const query = { restaurantId, date, cursor, limit: MAX_PAGE_SIZE };
    const page = await call(partnerApi.bookings, { query });
    bookings.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return bookings;
}

export function usePartnerBookings(
  restaurantId: string,
  date: Day,
): UseQueryResult<PartnerBooking[]> {
  return useQuery({
    queryKey: dayKey(restaurantId, date),
    queryFn: () => fetchDay(restaurantId, date),
    ...useLive(),
  });
}

export function useMarkBooking({
  id,
  restaurantId,
  date,
}: PartnerBooking): Mutation<StaffStatus, PartnerBooking> {
  return useMutation({
    mutationFn: (status) => call(partnerApi.setStatus, { params: { id }, body: { status } }),
    onSuccess: (marked) =>
      queryClient.setQueryData<PartnerBooking[]>(dayKey(restaurantId, date), (bookings) =>
        bookings?.map((booking) => (booking.id === id ? marked : booking)),
      ),
    // After a refusal too, since that means that the booking on screen was stale.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: deskKey(restaurantId) }),
  });
}

export function usePreviewSchedule(id: string): Mutation<Schedule, ScheduleImpact> {
  return useMutation({
    mutationFn: (body) => call(partnerApi.previewSchedule, { params: { id }, body }),
  });
}

export function useSaveSchedule(id: string): Mutation<Schedule, ScheduleImpact> {
  return useMutation({
    mutationFn: (body) => call(partnerApi.saveSchedule, { params: { id }, body }),
    onSuccess: (_impact, schedule) => {
      queryClient.setQueryData<PartnerRestaurant[]>(WORKPLACES, (restaurants) =>
        restaurants?.map((each) => (each.id === id ? { ...each, ...schedule } : each)),
      );
      // Hours and slots also show on the diner's side: in lists, pages and the booking form.
      void queryClient.invalidateQueries();
    },
  });
}
