import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { DoorPicker } from '@/components/partner/door/door-picker';

export default function DoorsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignedInOnly isScreen icon="scan" message={t('door.guestHint')}>
      <DoorPicker />
    </SignedInOnly>
  );
}
