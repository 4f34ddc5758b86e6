import { type Restaurant } from '@aaiye/schemas/restaurant';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviewStanding, useReviewSummary } from '@/api/reviews';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { RowsSkeleton } from '@/components/ui/skeleton';

import { OwnReview } from './own-review';
import { RatingSpread } from './rating-spread';
import { ReviewCard } from './review-card';

export function ReviewsSection({ restaurant }: { restaurant: Restaurant }): ReactNode {
  const { t } = useTranslation();
  const { id, ratingCount } = restaurant;
  const query = useReviewSummary(id);
  const ownId = useReviewStanding(id).data?.review?.id;

  return (
    <Section
      title={t('review.title')}
      subtitle={t('review.fromDiners')}
      aside={
        ratingCount > 0 && (
          <Button
            compact
            flush
            look="link"
            label={t('review.seeAll')}
            spokenLabel={t('review.seeAllSpoken')}
            onPress={() => router.push(`/restaurant/${id}/reviews`)}
          />
        )
      }
    >
      <QueryView isPart query={query} skeleton={<RowsSkeleton rows={1} />}>
        {(summary) =>
          summary.ratingCount > 0 ? (
            <RatingSpread rating={summary} />
          ) : (
            <Notice icon="star-outline" title={t('review.none')} message={t('review.noneHint')} />
          )
        }
      </QueryView>
      <OwnReview restaurantId={id} />
      {query.data?.latest.map(
        (review) => review.id !== ownId && <ReviewCard key={review.id} review={review} />,
      )}
    </Section>
  );
}
