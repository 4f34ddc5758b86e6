import { Stack } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';

export default function SettingsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignedInOnly isScreen icon="person" message={t('profile.settingsGuestHint')}>
      <Stack screenOptions={{ headerShown: false }} />
    </SignedInOnly>
  );
}
