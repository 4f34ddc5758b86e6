import { type RestaurantDetail } from '@aaiye/schemas/restaurant';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUsualPartySize } from '@/api/account';
import { PayBillButton, useTakesPayment } from '@/components/bill/pay-bill-button';
import { QuickBook } from '@/components/booking/quick-book';
import { MenuEntry } from '@/components/menu/menu-entry';
import { OffersSection } from '@/components/offer/offers-section';
import { ReviewsSection } from '@/components/review/reviews-section';
import { Button } from '@/components/ui/button';
import { CoverPage } from '@/components/ui/cover-page';
import { Deferred } from '@/components/ui/deferred';
import { Notice } from '@/components/ui/notice';
import { ActionBar } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';

import { CoverActions } from './cover-actions';
import { LocationCard } from './location-card';
import { Perks } from './perks';
import { PhotoGallery } from './photo-gallery';
import { RestaurantSummary } from './restaurant-summary';
import { WeekHours } from './week-hours';

export function RestaurantPage({ restaurant }: { restaurant: RestaurantDetail }): ReactNode {
  const { t } = useTranslation();
  const usualSize = useUsualPartySize();
  const [chosenSize, setChosenSize] = useState<number>();
  const partySize = chosenSize ?? usualSize;
  const { id, name, hours, takesBookings } = restaurant;
  const takesPayment = useTakesPayment(id);

  return (
    <>
      <CoverPage
        title={name}
        cover={<PhotoGallery restaurant={restaurant} />}
        actions={(look) => <CoverActions restaurant={restaurant} look={look} />}
      >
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
        <Deferred>
          <MenuEntry restaurant={restaurant} />
          <OffersSection offers={restaurant.offers} />
          <Perks restaurant={restaurant} />
          <ReviewsSection restaurant={restaurant} />
          <LocationCard place={restaurant} />
          <WeekHours hours={hours} />
        </Deferred>
      </CoverPage>
      {(takesBookings || takesPayment) && (
        <ActionBar>
          <Row gap="sm" wrap>
            <PayBillButton grow restaurantId={id} look={takesBookings ? 'tinted' : 'primary'} />
            {takesBookings && (
              <Button
                grow
                needsNetwork
                label={t('restaurant.book')}
                onPress={() => router.push(`/restaurant/${id}/book?partySize=${partySize}`)}
              />
            )}
          </Row>
        </ActionBar>
      )}
    </>
  );
}
