import { formatRupees } from '@aaiye/rules/format';
import { isOpenAt } from '@aaiye/rules/hours';
import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

import { RatingBadge } from './rating-badge';

export function RestaurantSummary({ restaurant }: { restaurant: Restaurant }): ReactNode {
  const { t } = useTranslation();
  const { name, cuisines, locality, costForTwo, ratingCount, hours } = restaurant;
  const isOpen = isOpenAt(hours, useNow());
  return (
    <Column gap="md">
      <Column gap="xxs">
        <Text type="title" role="heading">
          {name}
        </Text>
        <Text color="inkSoft">{dotted(cuisines.join(', '), locality)}</Text>
      </Column>
      <Row gap="sm" wrap>
        <RatingBadge restaurant={restaurant} />
        {ratingCount > 0 && <Badge label={t('restaurant.reviews', { count: ratingCount })} />}
        {costForTwo > 0 && (
          <Badge label={t('restaurant.forTwo', { price: formatRupees(costForTwo) })} />
        )}
        {hours.length > 0 && (
          <Badge
            tone={isOpen ? 'good' : 'caution'}
            label={t(isOpen ? 'restaurant.open' : 'restaurant.closedNow')}
          />
        )}
      </Row>
    </Column>
  );
}
