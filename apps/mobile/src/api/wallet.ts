import { type Wallet, walletApi } from '@aaiye/schemas/wallet';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/session';

import { call } from './client';
import { byCursor } from './paging';
import { ACCOUNT, keptOffline, useLive } from './query-client';

const WALLET_REFRESH_MS = 30_000;

/** The ledger in pages, each of which also carries the balance. */
export function useWallet(): UseInfiniteQueryResult<InfiniteData<Wallet>> {
  return useInfiniteQuery({
    queryKey: [ACCOUNT, 'wallet'],
    queryFn: ({ pageParam: cursor }) => call(walletApi.get, { query: { cursor } }),
    ...byCursor,
    ...keptOffline,
    enabled: useIsSignedIn(),
    ...useLive(WALLET_REFRESH_MS),
  });
}
