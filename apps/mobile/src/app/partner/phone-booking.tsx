import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { PhoneBookingForm } from '@/components/partner/entry/phone-booking-form';
import { WorkplaceScreen } from '@/components/partner/workplace-screen';

export default function PhoneBookingRoute(): ReactNode {
  const { restaurantId, ...preset } = useLocalSearchParams<{
    restaurantId?: string;
    date?: string;
    slot?: string;
  }>();
  return (
    <WorkplaceScreen restaurantId={restaurantId}>
      {(restaurant) => <PhoneBookingForm restaurant={restaurant} preset={preset} />}
    </WorkplaceScreen>
  );
}
