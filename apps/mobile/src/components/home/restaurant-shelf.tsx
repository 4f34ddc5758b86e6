import { formatRupees } from '@aaiye/rules/format';
import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import { router } from 'expo-router';
import { type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferBadge } from '@/components/restaurant/offer-badge';
import { OfferLine } from '@/components/restaurant/offer-line';
import { OwnPriceLine } from '@/components/restaurant/own-price-line';
import { RestaurantPhoto } from '@/components/restaurant/restaurant-photo';
import { useDeal } from '@/components/restaurant/use-deal';
import { Deferred } from '@/components/ui/deferred';
import { Rail } from '@/components/ui/rail';
import { Section } from '@/components/ui/section';
import { Tile } from '@/components/ui/tile';
import { dotted } from '@/lib/text';

const TILES_IN_SIGHT = 3;

function RestaurantTile({ restaurant }: { restaurant: RestaurantCard }): ReactNode {
  const { t } = useTranslation();
  const { id, name, costForTwo, locality } = restaurant;
  const deal = useDeal(restaurant);
  const { price } = deal;
  return (
    <Tile
      title={name}
      detail={dotted(
        !price && costForTwo > 0 && t('restaurant.forTwo', { price: formatRupees(costForTwo) }),
        locality,
      )}
      footer={
        <>
          {price && <OwnPriceLine price={price} usual={costForTwo} />}
          {deal.isInstead && <OfferLine deal={deal} />}
        </>
      }
      onPress={() => router.push(`/restaurant/${id}`)}
    >
      <RestaurantPhoto restaurant={restaurant} size="card" small />
      <OfferBadge deal={deal} inset="sm" />
    </Tile>
  );
}

type Props = ComponentProps<typeof Section> & { restaurants: RestaurantCard[] };

/** A titled strip of small cards, or nothing if there are none. */
export function RestaurantShelf({ restaurants, ...section }: Props): ReactNode {
  if (restaurants.length === 0) return null;
  const tiles = restaurants.map((each) => <RestaurantTile key={each.id} restaurant={each} />);
  return (
    <Section {...section}>
      <Rail role="group" aria-label={section.title}>
        {tiles.slice(0, TILES_IN_SIGHT)}
        <Deferred>{tiles.slice(TILES_IN_SIGHT)}</Deferred>
      </Rail>
    </Section>
  );
}
