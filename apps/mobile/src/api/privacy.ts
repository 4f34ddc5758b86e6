import { type Losses, privacyApi } from '@aaiye/schemas/privacy';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { useServices } from '@/services';
import { useSessionStore } from '@/store/session';

import { call } from './client';
import { ACCOUNT, type Mutation } from './query-client';

export function useLosses(): UseQueryResult<Losses> {
  return useQuery({
    queryKey: [ACCOUNT, 'losses'],
    queryFn: () => call(privacyApi.losses, {}),
    // Nobody should decide on an old answer.
    gcTime: 0,
  });
}

export function useDeleteMyData(): Mutation<void> {
  return useMutation({
    mutationFn: () => call(privacyApi.delete, {}),
    onSuccess: () => useSessionStore.setState({ session: null }),
  });
}

export function useDownloadMyData(): Mutation<void> {
  const { saveFile } = useServices();
  return useMutation({
    mutationFn: async () => {
      const data = await call(privacyApi.export, {});
      await saveFile({
        name: `${t('privacy.fileName')}-${data.madeOn}.json`,
        type: 'application/json',
        text: JSON.stringify(data, null, 2),
      }).catch((cause: unknown) => {
        throw new Error(t('privacy.notSaved'), { cause });
      });
    },
  });
}
