import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import { RatingBadge } from './rating-badge';

interface Props {
  restaurant: Pick<Restaurant, 'name' | 'ratingAvg' | 'ratingCount'>;
}

export function RatedName({ restaurant }: Props): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <Text type="lead" numberOfLines={2} grow>
        {restaurant.name}
      </Text>
      <RatingBadge restaurant={restaurant} />
    </Row>
  );
}
