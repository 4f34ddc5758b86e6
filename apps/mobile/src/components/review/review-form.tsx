import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReviewFields, reviewFields } from '@aaiye/schemas/review';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReviewStanding, useSaveReview } from '@/api/reviews';
import { SignedInOnly } from '@/components/account/signed-in-only';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { ActionBar, Header } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { UnsavedGuard } from '@/components/ui/unsaved-guard';
import { leaveScreen } from '@/lib/navigation';
import { sizes } from '@/theme';

import { ReviewGate } from './review-gate';
import { ReviewInputs } from './review-inputs';

interface Props {
  restaurantId: string;
  /** Left out while it loads. */
  restaurant?: Restaurant;
}

/** Writes or edits. The draft is held above the sign-in check, so it outlives an ended sign-in. */
export function ReviewForm({ restaurantId, restaurant }: Props): ReactNode {
  const { t } = useTranslation();
  const standing = useReviewStanding(restaurantId);
  const existing = standing.data?.review;
  const save = useSaveReview(restaurantId, existing);
  const { control, handleSubmit } = useForm<ReviewFields>({
    resolver: zodResolver(reviewFields),
    values: { stars: existing?.stars ?? 0, text: existing?.text ?? '' },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { dirtyFields } = useFormState({ control });

  // Leaves only once the guard below has stood down.
  useEffect(() => {
    if (save.isSuccess) leaveScreen();
  }, [save.isSuccess]);

  return (
    <>
      <SignedInOnly isScreen icon="star-outline" message={t('review.signInHint')}>
        <QueryScreen
          query={standing}
          title={t('review.write')}
          skeleton={<RowsSkeleton rows={2} height={sizes.emblem * 1.5} />}
        >
          {({ barrier }) => (
            <>
              <Header
                title={t(existing ? 'review.editTitle' : 'review.write')}
                subtitle={restaurant?.name}
              />
              {barrier ? (
                <ReviewGate restaurant={restaurant} barrier={barrier} />
              ) : (
                <>
                  <ReviewInputs control={control} />
                  <ActionBar>
                    <ErrorNotice error={save.error} />
                    <Button
                      needsNetwork
                      label={t(existing ? 'review.form.save' : 'review.form.post')}
                      busy={save.isPending || save.isSuccess}
                      onPress={handleSubmit((fields) => save.mutate(fields))}
                    />
                  </ActionBar>
                </>
              )}
            </>
          )}
        </QueryScreen>
      </SignedInOnly>
      <UnsavedGuard
        hasChanges={Boolean(dirtyFields.text || dirtyFields.stars) && !save.isSuccess}
      />
    </>
  );
}
