import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatures } from '@/api/features';
import { useRestaurantOrItsCard } from '@/api/restaurants';
import { Button, type ButtonProps } from '@/components/ui/button';

export function useTakesPayment(restaurantId: string): boolean {
  const { data } = useRestaurantOrItsCard(restaurantId);
  return useFeatures().payments && Boolean(data?.paysInApp);
}

type Props = Pick<ButtonProps, 'look' | 'grow'> & { restaurantId: string };

/** Nothing, where the bill can't be paid in the app. */
export function PayBillButton({ restaurantId, ...button }: Props): ReactNode {
  const { t } = useTranslation();
  if (!useTakesPayment(restaurantId)) return null;
  return (
    <Button
      {...button}
      needsNetwork
      label={t('bill.title')}
      onPress={() => router.push(`/restaurant/${restaurantId}/pay`)}
    />
  );
}
