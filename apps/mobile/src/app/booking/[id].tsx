import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooking } from '@/api/bookings';
import { SignedInOnly } from '@/components/account/signed-in-only';
import { BookingPage } from '@/components/booking/booking-page';
import { QueryScreen } from '@/components/ui/query-screen';

export default function BookingRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly isScreen icon="calendar-outline" message={t('booking.list.guestHint')}>
      <QueryScreen query={useBooking(id)}>
        {(booking) => <BookingPage booking={booking} />}
      </QueryScreen>
    </SignedInOnly>
  );
}
