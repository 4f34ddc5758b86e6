import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

export function ReviewsLink({ restaurantId }: { restaurantId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="star-outline"
      label={t('review.title')}
      onPress={() => router.push({ pathname: '/partner/reviews', params: { restaurantId } })}
    />
  );
}
