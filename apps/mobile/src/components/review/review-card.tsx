import { type Review } from '@aaiye/schemas/review';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';

import { DeleteReview } from './delete-review';
import { ReportReview } from './report-review';
import { ReviewWords } from './review-words';

/** Its author can edit or delete it, and anyone else can report it. */
export function ReviewCard({ review, isOwn }: { review: Review; isOwn?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { restaurantId, authorName, hidden } = review;

  return (
    <Card>
      <ReviewWords
        review={review}
        title={isOwn ? t('review.yours') : authorName}
        aside={!isOwn && <ReportReview review={review} />}
      />
      {hidden && (
        <Notice
          tone="caution"
          icon="eye-off"
          title={t('review.hidden')}
          message={t('review.hiddenHint')}
        />
      )}
      {isOwn && (
        <Row gap="sm" wrap>
          <Button
            compact
            grow
            needsNetwork
            look="tinted"
            icon="create-outline"
            label={t('review.edit')}
            spokenLabel={t('review.editTitle')}
            onPress={() => router.push(`/restaurant/${restaurantId}/review`)}
          />
          <DeleteReview review={review} />
        </Row>
      )}
    </Card>
  );
}
