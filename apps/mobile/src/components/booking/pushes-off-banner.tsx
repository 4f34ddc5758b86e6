import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useArePushesDenied } from '@/lib/use-pushes';

export function PushesOffBanner(): ReactNode {
  const { t } = useTranslation();
  if (!useArePushesDenied()) return null;
  return (
    <Notice
      tone="caution"
      icon="notifications-off"
      title={t('booking.pushesOff')}
      message={t('booking.pushesOffHint')}
    />
  );
}
