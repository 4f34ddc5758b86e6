import { DAY_MS } from '@aaiye/rules/time';
import { QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { type ApiError } from './error';

export type Mutation<Input, Answer = unknown> = UseMutationResult<Answer, ApiError, Input>;

/** The first part of every query key whose data belongs to the signed-in person. */
export const ACCOUNT = 'account';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure is shown at once with a retry, so that nobody waits out the time-out twice.
    queries: { staleTime: 30_000, retry: false },
    // By default a write made offline would wait, and fire when nobody expects it.
    mutations: { networkMode: 'always' },
  },
});

const LIVE_MS = 3000;

/** Options for a query that follows the server by itself while its screen is showing. */
export function useLive(everyMs: number = LIVE_MS): {
  staleTime: 0;
  refetchInterval: number;
  subscribed: boolean;
} {
  return { staleTime: 0, refetchInterval: everyMs, subscribed: useIsFocused() };
}

export const OFFLINE_LIFE_MS = 14 * DAY_MS;

/** Options for a query that is saved on the phone, and so opens with no network. */
export const keptOffline = { gcTime: OFFLINE_LIFE_MS, meta: { keptOffline: true } };
