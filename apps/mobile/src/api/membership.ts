import { type Day, dayOf } from '@aaiye/rules/time';
import { membershipApi, type MembershipOverview } from '@aaiye/schemas/membership';
import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services';
import { type PlanOffer, type Purchase, type SubscriptionService } from '@/services/subscriptions';
import { useNow } from '@/store/clock';
import { useIsSignedIn } from '@/store/session';

import { call } from './client';
import { ACCOUNT, keptOffline, type Mutation, queryClient } from './query-client';

export function useMembership(enabled: boolean = true): UseQueryResult<MembershipOverview> {
  return useQuery({
    queryKey: [ACCOUNT, 'membership', useIsSignedIn()],
    queryFn: () => call(membershipApi.overview, {}),
    ...keptOffline,
    enabled,
  });
}

/** Judged by the date, so that a copy saved on the phone runs out by itself. */
export function useIsMember(on?: Day): boolean {
  const today = dayOf(useNow());
  const isSignedIn = useIsSignedIn();
  const until = useMembership(isSignedIn).data?.membership?.benefitsUntil;
  return Boolean(until && until >= (on ?? today));
}

export function usePlanOffer(): UseQueryResult<PlanOffer> {
  const { subscriptions } = useServices();
  return useQuery({
    queryKey: ['plan-offer'],
    queryFn: subscriptions ? (): Promise<PlanOffer> => subscriptions.offer() : skipToken,
  });
}

export type Errand = 'subscribe' | 'restore' | 'manage';

async function visitStore(store: SubscriptionService, errand: Errand): Promise<Purchase | null> {
  if (errand === 'subscribe') return store.subscribe();
  if (errand === 'manage') await store.cancelRenewal();
  return store.status();
}

/** Goes to the store, then hands the server its proof. Says whether there was one. */
export function useStoreErrand(): Mutation<Errand, boolean> {
  const { subscriptions } = useServices();
  return useMutation({
    mutationFn: async (errand) => {
      const purchase = subscriptions && (await visitStore(subscriptions, errand));
      if (purchase) await call(membershipApi.claim, { body: { proof: purchase.proof } });
      return Boolean(purchase);
    },
    // Bills and bookings change with the membership.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [ACCOUNT] }),
  });
}
