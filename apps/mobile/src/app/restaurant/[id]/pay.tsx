import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BillAhead } from '@/api/ahead';
import { useRestaurantOrItsCard } from '@/api/restaurants';
import { SignedInOnly } from '@/components/account/signed-in-only';
import { BillPage, BillSkeleton } from '@/components/bill/bill-page';
import { QueryScreen } from '@/components/ui/query-screen';

const presetParams = z.object({
  amount: z.string().catch(''),
  covered: z.string().catch(''),
  offerId: z.string().nullable().catch(null),
  usePromo: z.stringbool().catch(false),
});

export default function BillRoute(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly isScreen icon="receipt-outline" message={t('bill.guestHint')}>
      <QueryScreen
        query={useRestaurantOrItsCard(params.id)}
        title={t('bill.title')}
        skeleton={<BillSkeleton />}
        ahead={<BillAhead id={params.id} />}
      >
        {(restaurant) => <BillPage restaurant={restaurant} preset={presetParams.parse(params)} />}
      </QueryScreen>
    </SignedInOnly>
  );
}
