import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

export function NoRestaurants(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="restaurant-outline"
      title={t('home.empty')}
      message={t('home.emptyHint')}
      action={{ label: t('home.otherCity'), look: 'tinted', onPress: () => router.push('/city') }}
    />
  );
}
