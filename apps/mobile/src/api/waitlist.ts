import { type BookingRequest } from '@aaiye/schemas/booking';
import { type JoinedWaitlist, waitlistApi, type WaitlistEntry } from '@aaiye/schemas/waitlist';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call, forgetUnansweredWrites } from './client';
import { ACCOUNT, keptOffline, type Mutation, queryClient, useLive } from './query-client';

export function useWaitlist(): UseQueryResult<WaitlistEntry[]> {
  return useQuery({
    queryKey: [ACCOUNT, 'waitlist'],
    queryFn: async () => (await call(waitlistApi.list, {})).items,
    ...keptOffline,
    ...useLive(),
  });
}

/** The bookings too, since a wait may have become one. */
function refresh(): void {
  void queryClient.invalidateQueries({ queryKey: [ACCOUNT] });
}

export function useJoinWaitlist(): Mutation<BookingRequest, JoinedWaitlist> {
  return useMutation({
    mutationFn: (body) => call(waitlistApi.join, { body }),
    onSettled: refresh,
  });
}

export function useLeaveWaitlist(): Mutation<string> {
  return useMutation({
    mutationFn: (id) => call(waitlistApi.leave, { params: { id } }),
    onMutate: forgetUnansweredWrites,
    onSettled: refresh,
  });
}
