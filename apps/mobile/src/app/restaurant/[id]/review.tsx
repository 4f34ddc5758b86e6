import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { useRestaurant } from '@/api/restaurants';
import { ReviewForm } from '@/components/review/review-form';

export default function ReviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewForm key={id} restaurantId={id} restaurant={useRestaurant(id).data} />;
}
