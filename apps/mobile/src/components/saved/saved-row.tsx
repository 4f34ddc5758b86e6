import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedRestaurants } from '@/api/saved-restaurants';
import { ListRow } from '@/components/ui/list-row';

export function SavedRow(): ReactNode {
  const { t } = useTranslation();
  // Fetched ahead, so that the list opens at once, and offline.
  useSavedRestaurants();
  return (
    <ListRow
      icon="heart-outline"
      title={t('saved.title')}
      detail={t('saved.rowDetail')}
      onPress={() => router.push('/saved')}
    />
  );
}
