import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { ReviewsDesk } from '@/components/partner/reviews/reviews-desk';
import { WorkplaceScreen } from '@/components/partner/workplace-screen';

export default function PartnerReviewsRoute(): ReactNode {
  const { restaurantId } = useLocalSearchParams<{ restaurantId?: string }>();
  return (
    <WorkplaceScreen restaurantId={restaurantId}>
      {(restaurant) => <ReviewsDesk key={restaurant.id} restaurant={restaurant} />}
    </WorkplaceScreen>
  );
}
