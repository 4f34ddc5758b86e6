import { dinerCanCancel } from '@aaiye/rules/booking';
import { type Booking } from '@aaiye/schemas/booking';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatures } from '@/api/features';
import { useRestaurant } from '@/api/restaurants';
import { PayBillButton } from '@/components/bill/pay-bill-button';
import { MemberBuffet } from '@/components/membership/member-buffet';
import { KeptOffer } from '@/components/offer/kept-offer';
import { RestaurantRow } from '@/components/restaurant/restaurant-row';
import { OwnReview } from '@/components/review/own-review';
import { ShareBooking } from '@/components/share/share-booking';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { ActionBar, Body, Header } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { afterMidnightNote, dateBehindName, sittingLabel } from '@/lib/dates';
import { openDirections } from '@/lib/directions';
import { useNow } from '@/store/clock';

import { BookAgain } from './book-again';
import { CancelBooking } from './cancel-booking';
import { PushesOffBanner } from './pushes-off-banner';
import { STATUS_LOOKS } from './status-badge';
import { StatusMeaning } from './status-meaning';

export function BookingPage({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { payments } = useFeatures();
  const now = useNow();
  const { status, restaurant, restaurantId, date, partySize, offer, note } = booking;
  const isToCome = dinerCanCancel(booking, now);
  // Fetched ahead, since every way on from here is about the restaurant.
  useRestaurant(restaurantId);

  return (
    <>
      <Header title={t('booking.title')} subtitle={restaurant.name} />
      <Body>
        <PushesOffBanner />
        <Column align="center" gap="sm" pad="sm" role="status" aria-live="polite">
          <Emblem {...STATUS_LOOKS[status]} />
          <Text type="title" role="heading">
            {t(`booking.status.${status}`)}
          </Text>
          <StatusMeaning centered booking={booking} />
        </Column>
        <Column gap="md">
          {payments && (status === 'confirmed' || status === 'seated') && (
            <PayBillButton
              restaurantId={restaurantId}
              look={status === 'seated' ? 'primary' : 'tinted'}
            />
          )}
          {status === 'completed' && <OwnReview restaurantId={restaurantId} />}
          <Card>
            <ListRow
              icon="calendar-outline"
              title={sittingLabel(booking, now)}
              detail={afterMidnightNote(booking) ?? dateBehindName(date, now)}
            />
            <Divider />
            <ListRow icon="people-outline" title={t('common.guests', { count: partySize })} />
            {offer && (
              <>
                <Divider />
                <KeptOffer offer={offer} reader="diner" />
              </>
            )}
            {booking.memberBuffet && (
              <>
                <Divider />
                <MemberBuffet reader="diner" />
              </>
            )}
            {note && (
              <>
                <Divider />
                <ListRow icon="chatbubble-outline" title={t('booking.yourNote')} detail={note} />
              </>
            )}
          </Card>
          {isToCome && (
            <Button
              compact
              look="quiet"
              icon="navigate-outline"
              label={t('restaurant.directions')}
              onPress={() => openDirections(restaurant)}
            />
          )}
          <ShareBooking booking={booking} />
          <RestaurantRow
            restaurant={restaurant}
            onPress={() => router.push(`/restaurant/${restaurantId}`)}
          >
            <Text type="small" color="inkSoft">
              {restaurant.address}
            </Text>
          </RestaurantRow>
        </Column>
      </Body>
      {isToCome && (
        <ActionBar>
          <Row gap="sm" wrap>
            <Button
              compact
              grow
              needsNetwork
              look="quiet"
              label={t('booking.change.action')}
              onPress={() => router.push(`/booking/change?id=${booking.id}`)}
            />
            <CancelBooking booking={booking} />
          </Row>
        </ActionBar>
      )}
      <BookAgain booking={booking} />
    </>
  );
}
