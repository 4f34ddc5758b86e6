import { formatRupees } from '@aaiye/rules/format';
import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import { router } from 'expo-router';
import { type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfferBadge } from '@/components/restaurant/offer-badge';
import { RestaurantPhoto } from '@/components/restaurant/restaurant-photo';
import { Rail } from '@/components/ui/rail';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { dotted } from '@/lib/text';
import { radii, sizes, space } from '@/theme';

function Tile({ restaurant }: { restaurant: RestaurantCard }): ReactNode {
  const { t } = useTranslation();
  const { id, name, offer, costForTwo, locality } = restaurant;
  return (
    <Touchable role="link" onPress={() => router.push(`/restaurant/${id}`)} style={styles.tile}>
      <View style={styles.picture}>
        <RestaurantPhoto restaurant={restaurant} size="card" />
        <OfferBadge offer={offer} inset="sm" />
      </View>
      <Text type="strong" numberOfLines={1}>
        {name}
      </Text>
      <Text type="small" color="inkSoft" numberOfLines={1}>
        {dotted(
          costForTwo > 0 && t('restaurant.forTwo', { price: formatRupees(costForTwo) }),
          locality,
        )}
      </Text>
    </Touchable>
  );
}

type Props = ComponentProps<typeof Section> & { restaurants: RestaurantCard[] };

/** A titled strip of small cards, or nothing if there are none. */
export function RestaurantShelf({ restaurants, ...section }: Props): ReactNode {
  if (restaurants.length === 0) return null;
  return (
    <Section {...section}>
      <Rail role="group" aria-label={section.title}>
        {restaurants.map((restaurant) => (
          <Tile key={restaurant.id} restaurant={restaurant} />
        ))}
      </Rail>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.tile, marginRight: space.xs },
  picture: { overflow: 'hidden', borderRadius: radii.field, marginBottom: space.sm },
});
