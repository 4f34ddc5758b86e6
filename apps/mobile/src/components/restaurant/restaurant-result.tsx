import { formatDistance, formatRupees } from '@aaiye/rules/format';
import { type Day } from '@aaiye/rules/time';
import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/card';
import { Bone, Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-growth';
import { Touchable } from '@/components/ui/touchable';
import { dotted } from '@/lib/text';
import { sizes, space } from '@/theme';

import { OfferLine } from './offer-line';
import { OwnPriceLine } from './own-price-line';
import { RatedName } from './rated-name';
import { RestaurantPhoto } from './restaurant-photo';
import { useDeal } from './use-deal';

interface Props {
  restaurant: RestaurantCard;
  /** The day that it was listed for, if not today. */
  day?: Day;
  onPress: () => void;
}

/** A restaurant in a long list, dense enough that several fit above the keyboard. */
export function RestaurantResult({ restaurant, day, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { cuisines, locality, distanceM, costForTwo } = restaurant;
  const deal = useDeal(restaurant, day);
  const { price } = deal;
  // With no thumbnail, one row would run into the next.
  const needsRule = useIsCramped();
  const lines = [
    dotted(
      !price && costForTwo > 0 && t('restaurant.forTwo', { price: formatRupees(costForTwo) }),
      cuisines.join(', '),
    ),
    dotted(distanceM !== undefined && formatDistance(distanceM), locality),
  ];
  return (
    <Touchable role="link" onPress={onPress} style={{ gap: space.md }}>
      {needsRule && <Divider />}
      <Row gap="md" align="flex-start">
        <RestaurantPhoto restaurant={restaurant} size="thumb" />
        <Column grow gap="xxs">
          <RatedName restaurant={restaurant} />
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} type="small" color="inkSoft" numberOfLines={1}>
              {line}
            </Text>
          ))}
          {price && <OwnPriceLine price={price} usual={costForTwo} />}
          <OfferLine deal={deal} />
        </Column>
      </Row>
    </Touchable>
  );
}

export function RestaurantResultsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: 6 }, (_, row) => (
        <Row key={row} gap="md">
          <Bone width={sizes.thumb} height={sizes.thumb} />
          <Column grow gap="sm">
            <Bone width="60%" />
            <Bone width="85%" />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}
