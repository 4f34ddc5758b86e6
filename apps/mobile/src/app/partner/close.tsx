import { closureTarget } from '@aaiye/schemas/closure';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { ClosingForm } from '@/components/partner/closing/closing-form';
import { WorkplaceScreen } from '@/components/partner/workplace-screen';

export default function CloseRoute(): ReactNode {
  const params = useLocalSearchParams<{ restaurantId?: string }>();
  const target = closureTarget.safeParse(params).data;
  if (!target) return <Redirect href="/partner" />;
  return (
    <WorkplaceScreen restaurantId={params.restaurantId}>
      {({ id }) => <ClosingForm restaurantId={id} target={target} />}
    </WorkplaceScreen>
  );
}
