import { type ReactNode } from 'react';

import { useMembership } from '@/api/membership';
import { Welcome } from '@/components/city/welcome';
import { MembershipPage } from '@/components/membership/membership-page';
import { QueryScreen } from '@/components/ui/query-screen';
import { useCityStore } from '@/store/city';

export default function MembershipRoute(): ReactNode {
  const query = useMembership();
  const { city } = useCityStore();
  // A link can arrive on the first launch, and the benefits are counted for a city.
  if (!city) return <Welcome />;
  return (
    <QueryScreen query={query}>{(overview) => <MembershipPage overview={overview} />}</QueryScreen>
  );
}
