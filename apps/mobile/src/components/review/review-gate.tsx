import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReviewBarrier } from '@aaiye/schemas/review';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Body } from '@/components/ui/screen';
import { leaveScreen } from '@/lib/navigation';

interface Props {
  restaurant?: Restaurant;
  barrier: ReviewBarrier;
}

/** Why this person can't write a review, and what they can do about it. */
export function ReviewGate({ restaurant, barrier: { code, message } }: Props): ReactNode {
  const { t } = useTranslation();
  const needsVisit = code === 'visit_required';
  const action: ButtonProps =
    needsVisit && restaurant?.takesBookings
      ? {
          label: t('restaurant.book'),
          needsNetwork: true,
          onPress: () => router.replace(`/restaurant/${restaurant.id}/book`),
        }
      : { label: t('common.close'), look: 'quiet', onPress: leaveScreen };

  return (
    <Body>
      <EmptyState
        icon={needsVisit ? 'restaurant-outline' : 'storefront-outline'}
        title={t(`review.barriers.${code}`)}
        message={message}
        action={action}
      />
    </Body>
  );
}
