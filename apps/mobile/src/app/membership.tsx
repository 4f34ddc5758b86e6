import { type ReactNode } from 'react';

import { useMembership } from '@/api/membership';
import { MembershipPage } from '@/components/membership/membership-page';
import { QueryScreen } from '@/components/ui/query-screen';

export default function MembershipRoute(): ReactNode {
  return (
    <QueryScreen query={useMembership()}>
      {(overview) => <MembershipPage overview={overview} />}
    </QueryScreen>
  );
}
