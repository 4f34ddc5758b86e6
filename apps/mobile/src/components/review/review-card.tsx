import { dayOf } from '@aaiye/rules/time';
import { type Review } from '@aaiye/schemas/review';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { dayLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

import { DeleteReview } from './delete-review';
import { ReportReview } from './report-review';
import { Stars } from './stars';

/** Its author can edit or delete it, and anyone else can report it. */
export function ReviewCard({ review, isOwn }: { review: Review; isOwn?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { restaurantId, authorName, stars, text, hidden, createdAt, editedAt } = review;
  const written = dayLabel(dayOf(new Date(createdAt)), useNow(), 'd MMM yyyy');

  return (
    <Card>
      <Row gap="md">
        <Column grow gap="xxs">
          <Text type="strong" numberOfLines={2}>
            {isOwn ? t('review.yours') : authorName}
          </Text>
          <Row gap="sm" wrap>
            <Stars rating={stars} />
            <Text type="small" color="inkSoft">
              {dotted(written, editedAt && t('review.edited'))}
            </Text>
          </Row>
        </Column>
        {!isOwn && <ReportReview review={review} />}
      </Row>
      <Text>{text}</Text>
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
