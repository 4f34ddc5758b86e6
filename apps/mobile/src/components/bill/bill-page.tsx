import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillAhead } from '@/api/ahead';
import { useFeatures } from '@/api/features';
import { useBillTerms } from '@/api/payments';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Body, Header } from '@/components/ui/screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { leaveScreen } from '@/lib/navigation';
import { sizes } from '@/theme';

import { BillForm } from './bill-form';
import { type Draft } from './preview';

export function BillSkeleton(): ReactNode {
  return <ListSkeleton rows={2} lead={sizes.emblem} />;
}

export function BillPage({
  restaurant,
  preset,
}: {
  restaurant: Restaurant;
  preset: Draft;
}): ReactNode {
  const { t } = useTranslation();
  const { paymentsOff } = useFeatures();
  const terms = useBillTerms(restaurant.id);
  return (
    <>
      <Header title={t('bill.title')} subtitle={restaurant.name} />
      {!paymentsOff && terms.data?.paysInApp ? (
        <BillForm restaurant={restaurant} terms={terms.data} preset={preset} />
      ) : (
        <Body>
          <QueryView
            query={terms}
            ahead={<BillAhead id={restaurant.id} />}
            skeleton={<BillSkeleton />}
          >
            {() => (
              <EmptyState
                icon="cash-outline"
                title={t('restaurant.perks.paysAtTable')}
                message={t('restaurant.perks.paysAtTableHint')}
                action={{ label: t('common.close'), look: 'quiet', onPress: leaveScreen }}
              />
            )}
          </QueryView>
        </Body>
      )}
    </>
  );
}
