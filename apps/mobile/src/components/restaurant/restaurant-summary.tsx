import { formatRupees } from '@aaiye/rules/format';
import { type RestaurantDetail } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { dotted } from '@/lib/text';

import { OpeningBadge } from './opening-badge';
import { OwnPriceLine } from './own-price-line';
import { RatingBadge } from './rating-badge';
import { useOwnPrice } from './use-deal';

export function RestaurantSummary({ restaurant }: { restaurant: RestaurantDetail }): ReactNode {
  const { t } = useTranslation();
  const { name, cuisines, locality, costForTwo, ratingCount, hours } = restaurant;
  const price = useOwnPrice(restaurant, restaurant.offers);
  const about = dotted(cuisines.join(', '), price && locality);
  return (
    <Column gap="md">
      <Column gap="xxs">
        <Text type="title" role="heading">
          {name}
        </Text>
        {about !== '' && <Text color="inkSoft">{about}</Text>}
        {price ? (
          <OwnPriceLine price={price} usual={costForTwo} />
        ) : (
          <Text color="inkSoft">
            {dotted(
              costForTwo > 0 && t('restaurant.forTwo', { price: formatRupees(costForTwo) }),
              locality,
            )}
          </Text>
        )}
      </Column>
      <Row gap="sm" wrap>
        <RatingBadge restaurant={restaurant} />
        {ratingCount > 0 && <Badge label={t('restaurant.reviews', { count: ratingCount })} />}

        <OpeningBadge hours={hours} closures={restaurant.closures} />
      </Row>
    </Column>
  );
}
