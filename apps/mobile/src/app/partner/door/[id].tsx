import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { DoorPage } from '@/components/partner/door/door-page';

export default function DoorRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly isScreen icon="scan" message={t('door.guestHint')}>
      <DoorPage key={id} eventId={id} />
    </SignedInOnly>
  );
}
