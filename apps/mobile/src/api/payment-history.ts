import { type Day } from '@aaiye/rules/time';
import { type AnswerOf } from '@aaiye/schemas/endpoint';
import { type Payment, paymentApi } from '@aaiye/schemas/payment';
import { partnerPaymentApi } from '@aaiye/schemas/takings';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/session';

import { call } from './client';
import { byCursor, type PagedResult } from './paging';
import { ACCOUNT, keptOffline, useLive } from './query-client';

export const PAYMENT_HISTORY = [ACCOUNT, 'payment-history'];
const HISTORY_REFRESH_MS = 15_000;

export function usePaymentHistory(): PagedResult<Payment> {
  return useInfiniteQuery({
    queryKey: PAYMENT_HISTORY,
    queryFn: ({ pageParam: cursor }) => call(paymentApi.list, { query: { cursor } }),
    ...byCursor,
    ...keptOffline,
    enabled: useIsSignedIn(),
    ...useLive(HISTORY_REFRESH_MS),
  });
}

export function usePartnerPayments(
  restaurantId: string,
  date: Day,
): UseInfiniteQueryResult<InfiniteData<AnswerOf<typeof partnerPaymentApi.list>>> {
  return useInfiniteQuery({
    queryKey: [ACCOUNT, 'partner-payments', restaurantId, date],
    queryFn: ({ pageParam: cursor }) =>
      call(partnerPaymentApi.list, { query: { restaurantId, date, cursor } }),
    ...byCursor,
    ...useLive(),
  });
}
