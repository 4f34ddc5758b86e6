import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipAhead } from '@/api/ahead';
import { useMembership } from '@/api/membership';
import { Welcome } from '@/components/city/welcome';
import { MembershipPage } from '@/components/membership/membership-page';
import { QueryScreen } from '@/components/ui/query-screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useCityStore } from '@/store/city';
import { sizes } from '@/theme';

export default function MembershipRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useMembership();
  const { city } = useCityStore();
  // A link can arrive on the first launch, and the benefits are counted for a city.
  if (!city) return <Welcome />;
  return (
    <QueryScreen
      query={query}
      ahead={<MembershipAhead />}
      title={t('membership.header')}
      skeleton={<ListSkeleton rows={3} lead={sizes.tile} />}
    >
      {(overview) => <MembershipPage overview={overview} />}
    </QueryScreen>
  );
}
