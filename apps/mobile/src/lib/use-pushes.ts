import { meApi } from '@aaiye/schemas/user';
import { useQuery } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { call } from '@/api/client';
import { ACCOUNT, queryClient } from '@/api/query-client';
import { useServices } from '@/services';
import { useIsSignedIn } from '@/store/session';

import { closeTopSheet } from './open-sheets';

/**
 * Registers the signed-in person's device, and says whether they refused notifications. It asks
 * again when the app returns to the front, as it does after a visit to the phone's settings.
 */
export function useArePushesDenied(): boolean {
  const { push } = useServices();
  const { data } = useQuery({
    queryKey: [ACCOUNT, 'push-registration'],
    enabled: useIsSignedIn(),
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
    queryFn: async () => {
      // Someone who said no is not prompted again.
      const token = !(await push.isDenied()) && (await push.register());
      if (token) await call(meApi.setPushToken, { body: { token } });
      return push.isDenied();
    },
  });
  return data === true;
}

/** Keeps the device registered, refreshes on each push, and opens the screen of a tapped one. */
export function usePushes(): void {
  const { push } = useServices();
  useArePushesDenied();
  useEffect(
    () => push.onReceive(() => queryClient.invalidateQueries({ queryKey: [ACCOUNT] })),
    [push],
  );
  useEffect(
    () =>
      push.onOpen((path) => {
        closeTopSheet();
        router.navigate(path as Href);
      }),
    [push],
  );
}
