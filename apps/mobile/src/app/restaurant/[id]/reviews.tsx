import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewsAhead } from '@/api/ahead';
import { useRestaurantOrItsCard } from '@/api/restaurants';
import { ReviewList } from '@/components/review/review-list';
import { QueryScreen } from '@/components/ui/query-screen';

export default function ReviewsRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen
      query={useRestaurantOrItsCard(id)}
      title={t('review.title')}
      ahead={<ReviewsAhead id={id} />}
    >
      {(restaurant) => <ReviewList restaurant={restaurant} />}
    </QueryScreen>
  );
}
