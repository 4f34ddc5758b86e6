import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Body, Header, Screen } from '@/components/ui/screen';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header />
      <Body>
        <EmptyState
          icon="compass-outline"
          title={t('common.noSuchPage')}
          message={t('common.noSuchPageHint')}
          action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
        />
      </Body>
    </Screen>
  );
}
