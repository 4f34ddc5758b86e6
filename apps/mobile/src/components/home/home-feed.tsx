import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type HomeResult } from '@/api/home';
import { NoRestaurants } from '@/components/city/no-restaurants';
import { EventShelf } from '@/components/event/event-shelf';
import { UnfinishedPayments } from '@/components/payment/unfinished-payments';
import { RestaurantCard } from '@/components/restaurant/restaurant-card';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { Column } from '@/components/ui/stack';
import { startSearch } from '@/store/search';
import { space } from '@/theme';

import { FestivalBanner } from './festival-banner';
import { HomeSkeleton } from './home-skeleton';
import { NearYouHeading } from './near-you-heading';
import { RestaurantShelf } from './restaurant-shelf';

/** "Near you" never ends, so what follows it is slipped in after this many of its cards. */
const CARDS_BEFORE_LUXURY = 3;
const CARDS_BEFORE_EVENTS = 5;

export function HomeFeed({ query }: { query: HomeResult }): ReactNode {
  const { t } = useTranslation();
  const { highlights, items = [] } = query.data?.pages[0] ?? {};
  const beforeLuxury = items.slice(0, CARDS_BEFORE_LUXURY).at(-1);
  const beforeEvents = items.slice(0, CARDS_BEFORE_EVENTS).at(-1);
  const events = highlights && <EventShelf events={highlights.events} />;

  const header = (
    <Column gap="lg" style={{ paddingTop: space.lg }}>
      <UnfinishedPayments />
      {highlights && items.length > 0 && (
        <>
          {highlights.festival && <FestivalBanner festival={highlights.festival} />}
          <RestaurantShelf
            title={t('home.offers')}
            restaurants={highlights.offers}
            aside={
              <Button
                compact
                flush
                look="link"
                label={t('home.seeAll')}
                spokenLabel={t('home.seeAllOffers')}
                onPress={() => startSearch({ sort: 'discount' })}
              />
            }
          />
          <Column style={{ paddingTop: space.sm }}>
            <NearYouHeading />
          </Column>
        </>
      )}
    </Column>
  );

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(restaurant) => (
        <Column gap="xl">
          <RestaurantCard restaurant={restaurant} />
          {highlights && restaurant === beforeLuxury && (
            <RestaurantShelf
              title={t('home.luxury')}
              subtitle={t('home.luxuryHint')}
              restaurants={highlights.luxury}
            />
          )}
          {restaurant === beforeEvents && events}
        </Column>
      )}
      skeleton={<HomeSkeleton />}
      empty={
        <>
          <NoRestaurants />
          {events}
        </>
      }
    />
  );
}
