import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';

type HandOff = () => Promise<void>;

/** Runs a hand-off to another app. The platform's own error is not fit to show. */
export function useHandOff(): UseMutationResult<void, Error, HandOff> {
  return useMutation<void, Error, HandOff>({
    mutationFn: (handOff) =>
      handOff().catch((cause: unknown) => {
        throw new Error(t('common.failed'), { cause });
      }),
  });
}
