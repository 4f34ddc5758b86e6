import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError } from '@/api/error';
import { ErrorNotice, Notice } from '@/components/ui/notice';

/** Why a tapped time wasn't booked. It stands outside the list, which its restaurant may have left. */
export function Refusal({ error }: { error: ApiError }): ReactNode {
  const { t } = useTranslation();
  if (error.code !== 'slot_full') return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="bad"
      icon="alert-circle"
      title={t('booking.full.title')}
      message={t('booking.full.otherTimes')}
    />
  );
}
