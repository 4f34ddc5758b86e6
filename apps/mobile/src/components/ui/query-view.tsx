import { type UseQueryResult } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError } from '@/api/error';
import { leaveScreen } from '@/lib/navigation';
import { useIsOffline } from '@/store/network';

import { EmptyState } from './empty-state';
import { LoadFailure } from './load-failure';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & {
  refetch(): unknown;
};

interface Props<Data> {
  query: Query<Data>;
  skeleton: ReactNode;
  /** One of `api/ahead`, so that the children's own requests don't wait for this one. */
  ahead?: ReactNode;
  /** One part of a screen, whose failure mustn't crowd out the rest. */
  isPart?: boolean;
  children: (data: Data) => ReactNode;
}

/** The record no longer exists for this person, so an earlier copy must not be shown. */
export function isGone(error: ApiError | null): boolean {
  return error?.status === 403 || error?.status === 404;
}

/** A query's data, or its skeleton, or its error with a retry. Data outlasts a failed refresh. */
export function QueryView<Data>({
  query,
  skeleton,
  ahead,
  isPart,
  children,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error } = query;

  if (error && isGone(error)) {
    const action = { label: t('common.back'), onPress: leaveScreen };
    return <EmptyState icon="help" tone="neutral" title={error.message} action={action} />;
  }
  if (data !== undefined) return children(data);
  if (isOffline || error)
    return (
      <LoadFailure
        error={isOffline ? null : error}
        isPart={isPart}
        onRetry={() => query.refetch()}
      />
    );
  return (
    <>
      {skeleton}
      {ahead}
    </>
  );
}
