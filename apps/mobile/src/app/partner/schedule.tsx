import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { ScheduleEditor } from '@/components/partner/schedule/schedule-editor';
import { WorkplaceScreen } from '@/components/partner/workplace-screen';

export default function ScheduleRoute(): ReactNode {
  const { restaurantId } = useLocalSearchParams<{ restaurantId?: string }>();
  return (
    <WorkplaceScreen restaurantId={restaurantId}>
      {(restaurant) => <ScheduleEditor key={restaurant.id} restaurant={restaurant} />}
    </WorkplaceScreen>
  );
}
