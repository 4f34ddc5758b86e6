import { type Review } from '@aaiye/schemas/review';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportReview } from '@/components/review/report-review';
import { ReviewWords } from '@/components/review/review-words';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';

interface Props {
  review: Review;
  hasDraft: boolean;
  onReply: () => void;
  onRemove: () => void;
}

export function GuestReview({ review, hasDraft, onReply, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { authorName: name, reply } = review;
  const deed = (hasDraft && 'resume') || (reply ? 'edit' : 'write');
  return (
    <Card>
      <ReviewWords review={review} title={name} aside={<ReportReview review={review} />} />
      <Row gap="sm" wrap>
        <Button
          compact
          grow
          needsNetwork
          look={deed === 'edit' ? 'quiet' : 'tinted'}
          icon={deed === 'write' ? 'arrow-undo-outline' : 'create-outline'}
          label={t(`reply.${deed}`)}
          spokenLabel={t(`reply.${deed}To`, { name })}
          onPress={onReply}
        />
        {reply && (
          <Button
            compact
            grow
            needsNetwork
            look="quiet"
            icon="trash-outline"
            label={t('reply.remove.action')}
            spokenLabel={t('reply.remove.actionTo', { name })}
            onPress={onRemove}
          />
        )}
      </Row>
    </Card>
  );
}
