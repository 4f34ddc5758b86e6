import { DEFAULT_PARTY_SIZE } from '@aaiye/rules/booking';
import { type Restaurant } from '@aaiye/schemas/restaurant';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/account';
import { QuickBook } from '@/components/booking/quick-book';
import { Button } from '@/components/ui/button';
import { CoverPage } from '@/components/ui/cover-page';
import { Notice } from '@/components/ui/notice';
import { ActionBar } from '@/components/ui/screen';

import { LocationCard } from './location-card';
import { RestaurantPhoto } from './restaurant-photo';
import { RestaurantSummary } from './restaurant-summary';
import { WeekHours } from './week-hours';

export function RestaurantPage({ restaurant }: { restaurant: Restaurant }): ReactNode {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const [chosenSize, setChosenSize] = useState<number>();
  const partySize = chosenSize ?? me?.usualPartySize ?? DEFAULT_PARTY_SIZE;
  const { id, name, hours, takesBookings } = restaurant;

  return (
    <>
      <CoverPage title={name} cover={<RestaurantPhoto restaurant={restaurant} size="full" />}>
        <RestaurantSummary restaurant={restaurant} />
        {takesBookings ? (
          <QuickBook restaurantId={id} partySize={partySize} onPartySizeChange={setChosenSize} />
        ) : (
          <Notice
            icon="walk"
            title={t('restaurant.noBookings')}
            message={t('restaurant.noBookingsHint')}
          />
        )}
        <LocationCard place={restaurant} />
        <WeekHours hours={hours} />
      </CoverPage>
      {takesBookings && (
        <ActionBar>
          <Button
            label={t('restaurant.book')}
            onPress={() => router.push(`/restaurant/${id}/book?partySize=${partySize}`)}
          />
        </ActionBar>
      )}
    </>
  );
}
