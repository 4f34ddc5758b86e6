import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import { RestaurantPhoto } from './restaurant-photo';

interface Props {
  restaurant: Pick<Restaurant, 'name' | 'photos' | 'cuisines'>;
  onPress: () => void;
  /** The lines under the name. */
  children: ReactNode;
}

/** A compact card about a restaurant, or about something at one. */
export function RestaurantRow({ restaurant, onPress, children }: Props): ReactNode {
  return (
    <Card flush onPress={onPress}>
      <Row gap="md" pad="md">
        <RestaurantPhoto restaurant={restaurant} size="thumb" />
        <Column grow gap="xs">
          <Text type="lead" numberOfLines={2}>
            {restaurant.name}
          </Text>
          {children}
        </Column>
        <Icon name="chevron-forward" color="outline" />
      </Row>
    </Card>
  );
}
