import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedRestaurants } from '@/api/saved-restaurants';
import {
  RestaurantResult,
  RestaurantResultsSkeleton,
} from '@/components/restaurant/restaurant-result';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';

export function SavedList(): ReactNode {
  const { t } = useTranslation();
  const query = useSavedRestaurants();
  return (
    <PagedList
      query={query}
      renderItem={(restaurant) => (
        <RestaurantResult
          restaurant={restaurant}
          onPress={() => router.push(`/restaurant/${restaurant.id}`)}
        />
      )}
      skeleton={<RestaurantResultsSkeleton />}
      empty={
        <EmptyState
          icon="heart-outline"
          title={t('saved.none')}
          message={t('saved.noneHint')}
          action={{ label: t('saved.find'), onPress: () => router.navigate('/search') }}
        />
      }
    />
  );
}
