import { type Review } from '@aaiye/schemas/review';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveReply } from '@/api/reviews';
import { QuestionSheet } from '@/components/ui/question-sheet';

export function RemoveReply({
  review,
  onClose,
}: {
  review: Review;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'reply.remove' });
  const remove = useRemoveReply(review);
  return (
    <QuestionSheet
      isOpen
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      keepLabel={t('keep')}
      progress={remove}
      onConfirm={() => remove.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
