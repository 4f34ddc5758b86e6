import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviewStanding } from '@/api/reviews';
import { Button } from '@/components/ui/button';

import { ReviewCard } from './review-card';

/** The diner's review of a restaurant, or the way to write one. */
export function OwnReview({ restaurantId }: { restaurantId: string }): ReactNode {
  const { t } = useTranslation();
  const review = useReviewStanding(restaurantId).data?.review;
  if (review) return <ReviewCard isOwn review={review} />;
  return (
    <Button
      needsNetwork
      look="tinted"
      icon="create-outline"
      label={t('review.write')}
      onPress={() => router.push(`/restaurant/${restaurantId}/review`)}
    />
  );
}
