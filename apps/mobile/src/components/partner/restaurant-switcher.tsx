import { type PartnerRestaurant } from '@aaiye/schemas/partner';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTextScale } from '@/components/ui/text-growth';
import { Touchable } from '@/components/ui/touchable';
import { dotted } from '@/lib/text';
import { sizes } from '@/theme';

export interface SwitcherProps {
  restaurant: PartnerRestaurant;
  workplaces: PartnerRestaurant[];
}

/** The restaurant's name. For staff of several, it opens a list of them. */
export function RestaurantSwitcher({ restaurant, workplaces }: SwitcherProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isEnlarged = useTextScale() > 1;
  const hasOthers = workplaces.length > 1;

  const name = (
    <>
      <Text type="small" color="onNightSoft" numberOfLines={1}>
        {dotted(t('partner.title'), restaurant.locality)}
      </Text>
      <Row gap="xs">
        <Text type="rounded" role="heading" color="onNight" numberOfLines={isEnlarged ? 1 : 2}>
          {restaurant.name}
        </Text>
        {hasOthers && <Icon name="chevron-down" size="sm" color="onNightSoft" />}
      </Row>
    </>
  );
  if (!hasOthers) return <View style={styles.name}>{name}</View>;

  return (
    <>
      <Touchable
        aria-label={t('partner.switchFrom', { name: restaurant.name })}
        onPress={() => setIsOpen(true)}
        style={styles.name}
      >
        {name}
      </Touchable>
      <Sheet isOpen={isOpen} title={t('partner.yourRestaurants')} onClose={() => setIsOpen(false)}>
        <Column gap="xs">
          {workplaces.map((each) => (
            <ListRow
              key={each.id}
              icon="storefront-outline"
              title={each.name}
              detail={each.locality}
              aside={
                each.id === restaurant.id ? <Icon name="checkmark" color="action" /> : undefined
              }
              onPress={() => {
                setIsOpen(false);
                router.setParams({ restaurantId: each.id });
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
});
