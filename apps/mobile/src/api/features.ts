import { type Features, featuresApi } from '@aaiye/schemas/features';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';

import { call } from './client';
import { keptOffline } from './query-client';

interface Availability extends Features {
  /** Known to be off. Until the server has answered, a feature is neither on nor off. */
  paymentsOff: boolean;
  membershipOff: boolean;
}

/** What can be bought. It takes both the server's gateway or store and this app's side of it. */
export function useFeatures(): Availability {
  const { paymentCollector, subscriptions } = useServices();
  const { data } = useQuery({
    queryKey: ['features'],
    queryFn: () => call(featuresApi.get, {}),
    ...keptOffline,
  });
  return {
    payments: Boolean(paymentCollector && data?.payments),
    membership: Boolean(subscriptions && data?.membership),
    paymentsOff: !paymentCollector || data?.payments === false,
    membershipOff: !subscriptions || data?.membership === false,
  };
}
