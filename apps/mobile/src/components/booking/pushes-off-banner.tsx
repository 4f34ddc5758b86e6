import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useArePushesDenied } from '@/lib/use-pushes';
import { useServices } from '@/services';

export function PushesOffBanner(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  if (!useArePushesDenied()) return null;
  return (
    <Notice
      tone="caution"
      icon="notifications-off"
      title={t('booking.pushesOff')}
      message={t('booking.pushesOffHint')}
    >
      <Button compact label={t('notifications.openSettings')} onPress={() => push.openSettings()} />
    </Notice>
  );
}
