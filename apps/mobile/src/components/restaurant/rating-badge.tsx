import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

export function RatingBadge({
  restaurant,
}: {
  restaurant: Pick<Restaurant, 'ratingAvg' | 'ratingCount'>;
}): ReactNode {
  const { t } = useTranslation();
  if (restaurant.ratingCount === 0) return <Badge tone="good" label={t('restaurant.new')} />;
  return <Badge solid tone="good" icon="star" label={restaurant.ratingAvg.toFixed(1)} />;
}
