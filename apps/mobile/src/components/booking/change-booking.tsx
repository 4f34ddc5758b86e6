import { type Booking, bookingRequest } from '@aaiye/schemas/booking';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingFormAhead } from '@/api/ahead';
import { useBooking } from '@/api/bookings';
import { useRestaurant } from '@/api/restaurants';
import { QueryScreen } from '@/components/ui/query-screen';

import { BookingForm } from './booking-form';
import { BookingFormSkeleton } from './skeletons';

function FilledForm({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const preset = bookingRequest.parse(booking);
  return (
    <QueryScreen
      query={useRestaurant(booking.restaurantId)}
      title={t('booking.change.title')}
      skeleton={<BookingFormSkeleton />}
      ahead={<BookingFormAhead id={booking.restaurantId} date={booking.date} />}
    >
      {(restaurant) => <BookingForm restaurant={restaurant} preset={preset} changing={booking} />}
    </QueryScreen>
  );
}

export function ChangeBooking({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const booking = useBooking(id);
  // Not nested, or the screen's insets would be applied twice.
  if (booking.data) return <FilledForm booking={booking.data} />;
  return (
    <QueryScreen
      query={booking}
      title={t('booking.change.title')}
      skeleton={<BookingFormSkeleton />}
    >
      {() => null}
    </QueryScreen>
  );
}
