import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { ChangeBooking } from '@/components/booking/change-booking';

export default function ChangeBookingRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly isScreen icon="calendar-outline" message={t('booking.list.guestHint')}>
      <ChangeBooking id={id} />
    </SignedInOnly>
  );
}
