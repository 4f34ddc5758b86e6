import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { openDirections } from '@/lib/directions';
import { useServices } from '@/services';
import { type MapPin } from '@/services/map';

const MAP_ASPECT = 2.4;

export function LocationCard({ place }: { place: MapPin & { address: string } }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  return (
    <Section title={t('restaurant.location')}>
      <Card flush>
        {MapView && (
          <View aria-hidden style={{ aspectRatio: MAP_ASPECT }}>
            <MapView pins={[place]} />
          </View>
        )}
        <Column gap="md" pad="lg">
          {place.address !== '' && <Text selectable>{place.address}</Text>}
          <Button
            compact
            look="quiet"
            icon="navigate-outline"
            label={t('restaurant.directions')}
            onPress={() => openDirections(place)}
          />
        </Column>
      </Card>
    </Section>
  );
}
