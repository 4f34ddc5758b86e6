import { formatRupees } from '@aaiye/rules/format';
import { type RestaurantDetail } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { dotted } from '@/lib/text';

import { OpeningBadge } from './opening-badge';
import { RatingBadge } from './rating-badge';

export function RestaurantSummary({ restaurant }: { restaurant: RestaurantDetail }): ReactNode {
  const { t } = useTranslation();
  const { name, cuisines, locality, costForTwo, ratingCount, hours } = restaurant;
  return (
    <Column gap="md">
      <Column gap="xxs">
        <Text type="title" role="heading">
          {name}
        </Text>
        {cuisines.length > 0 && <Text color="inkSoft">{cuisines.join(', ')}</Text>}
        <Text color="inkSoft">
          {dotted(
            costForTwo > 0 && t('restaurant.forTwo', { price: formatRupees(costForTwo) }),
            locality,
          )}
        </Text>
      </Column>
      <Row gap="sm" wrap>
        <RatingBadge restaurant={restaurant} />
        {ratingCount > 0 && <Badge label={t('restaurant.reviews', { count: ratingCount })} />}

        <OpeningBadge hours={hours} closures={restaurant.closures} />
      </Row>
    </Column>
  );
}
