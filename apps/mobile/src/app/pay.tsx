import { Redirect } from 'expo-router';
import { type ReactNode } from 'react';

import { PayPicker } from '@/components/bill/pay-picker';
import { Screen } from '@/components/ui/screen';
import { useCityStore } from '@/store/city';

export default function PayRoute(): ReactNode {
  if (!useCityStore().city) return <Redirect href="/" />;
  return (
    <Screen>
      <PayPicker />
    </Screen>
  );
}
