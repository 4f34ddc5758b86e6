import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/account';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';

import { openSchedule } from './open-schedule';

/** The ways to the slots and, for those who keep one, the door. A second row would hide a guest. */
export function DeskLinks({ restaurantId }: { restaurantId: string }): ReactNode {
  const { t } = useTranslation();
  const keepsDoor = Boolean(useMe().data?.eventIds.length);
  const slots = {
    look: 'night',
    icon: 'time-outline',
    label: t('partner.slots'),
    onPress: () => openSchedule(restaurantId),
  } as const;

  if (!keepsDoor) return <Button compact {...slots} />;
  return (
    <Row gap="sm">
      <IconButton
        look="night"
        icon="qr-code-outline"
        label={t('door.open')}
        onPress={() => router.push('/partner/door')}
      />
      <IconButton {...slots} />
    </Row>
  );
}
