import { adminImportApi, type Upload } from '@aaiye/schemas/admin/import';
import { type InputOf } from '@aaiye/schemas/endpoint';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiError, call } from '@/api/client';
import { queryClient } from '@/api/queries';

import { isWorking, POLL_MS } from './progress';

export function useUpload(id: string): UseQueryResult<Upload> {
  return useQuery({
    queryKey: ['upload', id],
    queryFn: ({ signal }) => call(adminImportApi.get, { params: { id } }, { signal }),
    refetchInterval: ({ state: { data } }) => data && isWorking(data) && POLL_MS,
  });
}

/** Moves an upload on. The page shows where it then stands, even if someone else got there first. */
export function useStep<E extends (typeof adminImportApi)['choose' | 'start']>(
  endpoint: E,
): UseMutationResult<Upload, ApiError, InputOf<E>> {
  return useMutation({
    mutationFn: (input): Promise<Upload> => call(endpoint, input),
    onSuccess: (upload) => queryClient.setQueryData(['upload', upload.id], upload),
    onError: () => void queryClient.invalidateQueries({ queryKey: ['upload'] }),
  });
}
