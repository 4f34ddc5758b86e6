import { DEFAULT_PARTY_SIZE } from '@aaiye/rules/booking';
import { authApi, type CodeAttempt, type CodeRequest } from '@aaiye/schemas/auth';
import { meApi, type ProfilePatch, type User } from '@aaiye/schemas/user';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsSignedIn, useSessionStore } from '@/store/session';

import { call } from './client';
import { ACCOUNT, keptOffline, type Mutation, queryClient } from './query-client';

export const ME = [ACCOUNT, 'me'];

export function useMe(): UseQueryResult<User> {
  return useQuery({
    queryKey: ME,
    queryFn: () => call(meApi.get, {}),
    enabled: useIsSignedIn(),
    ...keptOffline,
  });
}

export function useUsualPartySize(): number {
  return useMe().data?.usualPartySize ?? DEFAULT_PARTY_SIZE;
}

export function useUpdateMe(): Mutation<ProfilePatch, User> {
  return useMutation({
    mutationFn: (body) => call(meApi.update, { body }),
    onSuccess: (user) => queryClient.setQueryData(ME, user),
  });
}

export function useRequestCode(): Mutation<CodeRequest> {
  return useMutation({ mutationFn: (body) => call(authApi.requestCode, { body }) });
}

export function useVerifyCode(): Mutation<CodeAttempt, User> {
  return useMutation({
    mutationFn: async ({ phone, code }) => {
      const { accessToken, user } = await call(authApi.verify, { body: { phone, code } });
      useSessionStore.setState({ session: { token: accessToken, userId: user.id } });
      queryClient.setQueryData(ME, user);
      return user;
    },
  });
}

export function useSignOut(): Mutation<void> {
  return useMutation({
    mutationFn: () => call(authApi.signOut, {}),
    // The phone forgets the account even if the server can't be told.
    onSettled: () => useSessionStore.setState({ session: null }),
  });
}

/** Where the person's Partner screens begin, if they have any. */
export function usePartnerPath(): '/partner' | '/partner/door' | undefined {
  const { data: me } = useMe();
  if (me?.restaurantIds.length) return '/partner';
  return me?.eventIds.length ? '/partner/door' : undefined;
}

/** Whether the person must go through sign-in first. An account still without a name must. */
export function useNeedsSignIn(): boolean {
  const isSignedIn = useIsSignedIn();
  const { data: me } = useMe();
  return !isSignedIn || me?.name === '';
}
