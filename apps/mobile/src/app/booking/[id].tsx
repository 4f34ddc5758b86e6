import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooking } from '@/api/bookings';
import { SignedInOnly } from '@/components/account/signed-in-only';
import { BookingPage } from '@/components/booking/booking-page';
import { QueryScreen } from '@/components/ui/query-screen';
import { SlipSkeleton } from '@/components/ui/skeleton';
import { sizes } from '@/theme';

export default function BookingRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly isScreen icon="calendar-outline" message={t('booking.list.guestHint')}>
      <QueryScreen
        query={useBooking(id)}
        title={t('booking.title')}
        skeleton={<SlipSkeleton mark={sizes.emblem} />}
      >
        {(booking) => <BookingPage booking={booking} />}
      </QueryScreen>
    </SignedInOnly>
  );
}
