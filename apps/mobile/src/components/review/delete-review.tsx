import { type Review } from '@aaiye/schemas/review';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteReview } from '@/api/reviews';
import { Button } from '@/components/ui/button';
import { QuestionSheet } from '@/components/ui/question-sheet';

export function DeleteReview({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const remove = useDeleteReview(review);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button
        compact
        grow
        needsNetwork
        look="quiet"
        icon="trash-outline"
        label={t('review.remove.action')}
        spokenLabel={t('review.remove.actionSpoken')}
        onPress={() => {
          remove.reset();
          setIsAsking(true);
        }}
      />
      <QuestionSheet
        isOpen={isAsking}
        title={t('review.remove.title')}
        message={t('review.remove.message')}
        confirmLabel={t('review.remove.confirm')}
        keepLabel={t('review.remove.keep')}
        progress={remove}
        onConfirm={() => remove.mutate()}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
