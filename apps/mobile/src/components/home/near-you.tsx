import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestaurants } from '@/api/restaurants';
import { RestaurantCard, RestaurantCardsSkeleton } from '@/components/restaurant/restaurant-card';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { useCity } from '@/store/city';
import { useAskForPosition, usePosition, usePositionIn } from '@/store/position';
import { space } from '@/theme';

function NearYouHeading(): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  const isLocated = usePosition() !== undefined;
  const isInCity = usePositionIn(city) !== undefined;
  const location = useAskForPosition();
  return (
    <Column style={{ paddingTop: space.lg }}>
      <Section
        title={t('home.nearYou')}
        subtitle={isInCity ? t('home.nearestFirst') : t('home.topRatedFirst', { city: city.name })}
        aside={
          !isLocated && (
            <Chip
              icon="navigate"
              label={t('home.locate')}
              disabled={location.isAsking}
              onPress={location.ask}
            />
          )
        }
      >
        {location.hasFailed && !isLocated && (
          <Notice title={t('home.locationOff')} message={t('home.locationOffHint')} />
        )}
      </Section>
    </Column>
  );
}

export function NearYou(): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  // With no position the server sorts by rating.
  const query = useRestaurants({ cityId: city.id, ...usePositionIn(city) });
  return (
    <PagedList
      key={city.id}
      query={query}
      header={<NearYouHeading />}
      renderItem={(restaurant) => <RestaurantCard restaurant={restaurant} />}
      skeleton={<RestaurantCardsSkeleton />}
      empty={
        <EmptyState
          icon="restaurant-outline"
          title={t('home.empty')}
          message={t('home.emptyHint')}
          action={{
            label: t('home.otherCity'),
            look: 'tinted',
            onPress: () => router.push('/city'),
          }}
        />
      }
    />
  );
}
