import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError } from '@/api/error';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';

/** Why a tapped time wasn't booked. It stands outside the list, which its restaurant may have left. */
export function Refusal({ error }: { error: ApiError }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column pad="md">
      {error.code === 'slot_full' ? (
        <Notice
          tone="bad"
          icon="alert-circle"
          title={t('booking.full.title')}
          message={t('booking.full.otherTimes')}
        />
      ) : (
        <ErrorNotice error={error} />
      )}
    </Column>
  );
}
