import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviews, useReviewStanding, useReviewSummary } from '@/api/reviews';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Header } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';

import { OwnReview } from './own-review';
import { RatingSpread } from './rating-spread';
import { ReviewCard } from './review-card';

/** Every review of a restaurant, with the diner's own first. */
export function ReviewList({ restaurant: { id, name } }: { restaurant: Restaurant }): ReactNode {
  const { t } = useTranslation();
  const { data: summary } = useReviewSummary(id);
  const own = useReviewStanding(id).data?.review;
  const others = useReviews(id, own?.id);

  return (
    <>
      <Header title={t('review.title')} subtitle={name} />
      <PagedList
        query={others}
        header={
          <Column gap="lg">
            {summary && <RatingSpread rating={summary} />}
            <OwnReview restaurantId={id} />
          </Column>
        }
        renderItem={(review) => <ReviewCard review={review} />}
        skeleton={<RowsSkeleton />}
        empty={
          !own && (
            <EmptyState
              icon="star-outline"
              title={t('review.none')}
              message={t('review.noneHint')}
            />
          )
        }
      />
    </>
  );
}
