import { billApi, type DinerBillTerms } from '@aaiye/schemas/bill';
import { type Page } from '@aaiye/schemas/page';
import { type Payment, paymentApi, type PaymentRequest } from '@aaiye/schemas/payment';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services';
import { useIsSignedIn } from '@/store/session';
import { awaitOutcome, useUnseenPayments } from '@/store/unseen-payments';

import { call, forgetUnansweredWrites } from './client';
import { type ApiError } from './error';
import { useFeatures } from './features';
import { fromLists, itemsUnder } from './paging';
import { PAYMENT_HISTORY } from './payment-history';
import { ACCOUNT, keptOffline, type Mutation, queryClient, useLive } from './query-client';

const RECENT = [ACCOUNT, 'recent-payments'];
const paymentKey = (id: string): string[] => [ACCOUNT, 'payment', id];

export function useBillTerms(id: string): UseQueryResult<DinerBillTerms> {
  return useQuery({
    queryKey: [ACCOUNT, 'bill-terms', id],
    queryFn: () => call(billApi.terms, { params: { id } }),
    staleTime: 0,
    enabled: useIsSignedIn(),
  });
}

const isOpen = ({ status }: Payment): boolean => status === 'created';

/** One that a list shows as open may have been paid since, and must not offer to pay again. */
function listedReceipts(): Payment[] {
  const recent = queryClient.getQueryData<Page<Payment>>(RECENT)?.items ?? [];
  return [...recent, ...itemsUnder<Payment>(PAYMENT_HISTORY)].filter((each) => !isOpen(each));
}

export function usePayment(id: string): UseQueryResult<Payment> {
  return useQuery({
    queryKey: paymentKey(id),
    queryFn: () => call(paymentApi.get, { params: { id } }),
    ...fromLists(id, listedReceipts),
    ...keptOffline,
    enabled: useIsSignedIn(),
    ...useLive(),
  });
}

/** Recent payments that are still open, or that ended without this phone showing how. */
export function useUnfinishedPayments(): Payment[] {
  const { ids } = useUnseenPayments();
  const { paymentsOff } = useFeatures();
  const live = useLive();
  const { data } = useQuery({
    queryKey: RECENT,
    queryFn: () => call(paymentApi.list, { query: {} }),
    enabled: useIsSignedIn() && !paymentsOff,
    ...live,
    refetchInterval: ({ state }) => state.data?.items.some(isOpen) && live.refetchInterval,
  });
  return data?.items.filter((payment) => isOpen(payment) || ids.includes(payment.id)) ?? [];
}

export async function refreshAfterChange(
  payment: Payment | undefined,
  error: ApiError | null,
): Promise<void> {
  if (payment) queryClient.setQueryData(paymentKey(payment.id), payment);
  const fresh = queryClient.invalidateQueries({ queryKey: [ACCOUNT] });
  // A refusal waits, so that a changed amount is announced with its new breakdown.
  if (error?.status) await fresh;
}

export function useOpenBill(): Mutation<PaymentRequest, Payment> {
  return useMutation({
    mutationFn: (body) => call(paymentApi.create, { body }),
    // Fresh terms would lack the credit now held, and reprice the bill behind the gateway's sheet.
    onSuccess: (payment) => queryClient.setQueryData(paymentKey(payment.id), payment),
    onError: (error) => refreshAfterChange(undefined, error),
  });
}

function report(id: string, outcome: 'paid' | 'failed'): Promise<Payment> {
  return call(paymentApi.report, { params: { id }, body: { outcome } });
}

/** Shows the gateway's sheet for an open payment, then has the server find out how it went. */
export function useCollectPayment(): Mutation<{ payment: Payment; description: string }, Payment> {
  const { paymentCollector } = useServices();
  return useMutation({
    mutationFn: async ({ payment: { id, gatewayOrderId, payable }, description }) => {
      // Something free has no order to collect.
      if (!gatewayOrderId) return report(id, 'paid');
      awaitOutcome(id);
      const collected = await paymentCollector?.collect({
        gatewayOrderId,
        amount: payable,
        description,
      });
      return report(id, collected === 'paid' ? 'paid' : 'failed');
    },
    onMutate: forgetUnansweredWrites,
    onSettled: refreshAfterChange,
  });
}

export function useCancelPayment(): Mutation<string, Payment> {
  return useMutation({
    mutationFn: (id) => report(id, 'failed'),
    onMutate: forgetUnansweredWrites,
    onSettled: refreshAfterChange,
  });
}
