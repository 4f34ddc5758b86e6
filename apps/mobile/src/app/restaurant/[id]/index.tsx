import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { RestaurantAhead } from '@/api/ahead';
import { useRestaurantOrItsCard } from '@/api/restaurants';
import { RestaurantPage } from '@/components/restaurant/restaurant-page';
import { CoverPageSkeleton } from '@/components/ui/cover-page';
import { QueryScreen } from '@/components/ui/query-screen';

export default function RestaurantRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen
      query={useRestaurantOrItsCard(id)}
      ahead={<RestaurantAhead id={id} />}
      skeleton={<CoverPageSkeleton />}
    >
      {(restaurant) => <RestaurantPage key={id} restaurant={restaurant} />}
    </QueryScreen>
  );
}
