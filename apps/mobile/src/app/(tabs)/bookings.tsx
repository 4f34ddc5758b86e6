import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { MyBookings } from '@/components/booking/my-bookings';
import { Header, Screen } from '@/components/ui/screen';

export default function BookingsRoute(): ReactNode {
  const { t } = useTranslation();
  // Each new wait starts the list afresh, on Upcoming and at its top.
  const { joined } = useLocalSearchParams<{ joined?: string }>();
  return (
    <Screen>
      <Header isRoot title={t('booking.list.title')} />
      <SignedInOnly icon="calendar-outline" message={t('booking.list.guestHint')}>
        <MyBookings key={joined} />
      </SignedInOnly>
    </Screen>
  );
}
