import { formatDistance, formatRupees } from '@aaiye/rules/format';
import { type RestaurantCard as CardData } from '@aaiye/schemas/restaurant';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Bone, Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { dotted } from '@/lib/text';
import { PHOTO_ASPECT } from '@/theme';

import { OfferBadge } from './offer-badge';
import { OfferLine } from './offer-line';
import { OwnPriceLine } from './own-price-line';
import { RatingBadge } from './rating-badge';
import { RestaurantPhoto } from './restaurant-photo';
import { useDeal } from './use-deal';

export function RestaurantCard({ restaurant }: { restaurant: CardData }): ReactNode {
  const { t } = useTranslation();
  const { id, name, cuisines, locality, distanceM, costForTwo } = restaurant;
  const deal = useDeal(restaurant);
  const { price } = deal;
  return (
    <Card flush onPress={() => router.push(`/restaurant/${id}`)}>
      <View>
        <RestaurantPhoto restaurant={restaurant} size="card" />
        <OfferBadge deal={deal} inset="md" />
      </View>
      <Column gap="xs" pad="lg">
        <Row gap="md" align="flex-start">
          <Text type="heading" numberOfLines={2} grow>
            {name}
          </Text>
          <RatingBadge restaurant={restaurant} />
        </Row>
        {cuisines.length > 0 && (
          <Text color="inkSoft" numberOfLines={1}>
            {cuisines.join(', ')}
          </Text>
        )}
        <Row gap="xs" justify="space-between" wrap>
          <Text type="small" color="inkSoft" numberOfLines={1}>
            {dotted(distanceM !== undefined && formatDistance(distanceM), locality)}
          </Text>
          {price && <OwnPriceLine price={price} usual={costForTwo} />}
          {!price && costForTwo > 0 && (
            <Text type="smallStrong">
              {t('restaurant.forTwo', { price: formatRupees(costForTwo) })}
            </Text>
          )}
        </Row>
        {deal.isInstead && <OfferLine deal={deal} />}
      </Column>
    </Card>
  );
}

export function RestaurantCardsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Bone aspectRatio={PHOTO_ASPECT} />
      <Bone width="60%" />
      <Bone width="40%" />
      <Bone aspectRatio={PHOTO_ASPECT} />
    </Skeleton>
  );
}
