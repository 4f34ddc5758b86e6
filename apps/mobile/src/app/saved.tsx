import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { SavedList } from '@/components/saved/saved-list';
import { Header, Screen } from '@/components/ui/screen';

export default function SavedRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('saved.title')} />
      <SignedInOnly icon="heart-outline" message={t('saved.guestHint')}>
        <SavedList />
      </SignedInOnly>
    </Screen>
  );
}
