import { type UseQueryResult } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { isGone } from '@/components/ui/query-view';

/** Says so while what the desk shows can't be refreshed. */
export function StaleNotice({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const isShown = query.data !== undefined && !isGone(query.error);
  if (!isShown || !(query.isError || query.isPaused)) return null;
  return <Notice tone="caution" icon="cloud-offline-outline" title={t('partner.day.stale')} />;
}
