import { emailApi, type EmailAttempt } from '@aaiye/schemas/email';
import {
  notificationApi,
  type NotificationSettings,
  type Topic,
} from '@aaiye/schemas/notifications';
import { type User } from '@aaiye/schemas/user';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ME } from './account';
import { call } from './client';
import { ACCOUNT, keptOffline, type Mutation, queryClient } from './query-client';

const SETTINGS = [ACCOUNT, 'notification-settings'];

export function useRequestEmailCode(): Mutation<{ email: string }> {
  return useMutation({ mutationFn: (body) => call(emailApi.requestCode, { body }) });
}

export function useVerifyEmail(): Mutation<EmailAttempt, User> {
  return useMutation({
    mutationFn: (body) => call(emailApi.verify, { body }),
    onSuccess: (user) => queryClient.setQueryData(ME, user),
  });
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery({
    queryKey: SETTINGS,
    queryFn: () => call(notificationApi.get, {}),
    ...keptOffline,
  });
}

export function useSwitchTopic(topic: Topic): Mutation<boolean, NotificationSettings> {
  return useMutation({
    // One at a time, so that an older answer never overwrites a newer one.
    scope: { id: 'notification-settings' },
    mutationFn: (isOn) => call(notificationApi.update, { body: { [topic]: isOn } }),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS, settings),
  });
}
