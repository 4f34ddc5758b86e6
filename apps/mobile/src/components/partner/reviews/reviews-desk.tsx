import { type PartnerRestaurant } from '@aaiye/schemas/partner';
import { type Review } from '@aaiye/schemas/review';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviews, useReviewSummary } from '@/api/reviews';
import { RatingSpread } from '@/components/review/rating-spread';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Header } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { UnsavedGuard } from '@/components/ui/unsaved-guard';

import { GuestReview } from './guest-review';
import { RemoveReply } from './remove-reply';
import { ReplySheet } from './reply-sheet';

/** A restaurant's reviews for its staff. Drafts are held here, so closing a sheet loses nothing. */
export function ReviewsDesk({
  restaurant: { id, name },
}: {
  restaurant: PartnerRestaurant;
}): ReactNode {
  const { t } = useTranslation();
  const reviews = useReviews(id);
  const { data: summary } = useReviewSummary(id);
  const [drafts, setDrafts] = useState<Partial<Record<string, string>>>({});
  const [replyingTo, setReplyingTo] = useState<Review>();
  const [removingFrom, setRemovingFrom] = useState<Review>();

  return (
    <>
      <Header title={t('review.title')} subtitle={name} />
      <PagedList
        query={reviews}
        header={summary && <RatingSpread rating={summary} />}
        renderItem={(review) => (
          <GuestReview
            review={review}
            hasDraft={Boolean(drafts[review.id])}
            onReply={() => setReplyingTo(review)}
            onRemove={() => setRemovingFrom(review)}
          />
        )}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('review.none')}
            message={t('reply.noReviewsHint')}
          />
        }
      />
      {replyingTo && (
        <ReplySheet
          review={replyingTo}
          draft={drafts[replyingTo.id]}
          onClose={(draft) => {
            setDrafts({ ...drafts, [replyingTo.id]: draft });
            setReplyingTo(undefined);
          }}
        />
      )}
      {removingFrom && (
        <RemoveReply review={removingFrom} onClose={() => setRemovingFrom(undefined)} />
      )}
      <UnsavedGuard hasChanges={Object.values(drafts).some(Boolean)} />
    </>
  );
}
