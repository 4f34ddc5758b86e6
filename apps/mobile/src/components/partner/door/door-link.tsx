import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/account';
import { Button } from '@/components/ui/button';

/** The way from the desk to the door, for those who keep one. */
export function DoorLink(): ReactNode {
  const { t } = useTranslation();
  if (!useMe().data?.eventIds.length) return null;
  return (
    <Button
      compact
      look="night"
      icon="scan"
      label={t('door.open')}
      onPress={() => router.push('/partner/door')}
    />
  );
}
