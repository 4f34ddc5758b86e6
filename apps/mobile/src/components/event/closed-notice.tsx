import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

export function ClosedNotice({ why }: { why: 'cancelled' | 'started' }): ReactNode {
  const { t } = useTranslation();
  return <Notice tone="caution" title={t(`event.${why}.title`)} message={t(`event.${why}.hint`)} />;
}
