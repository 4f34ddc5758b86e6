import { type ReactNode } from 'react';

import { useMe } from '@/api/account';
import { NameStep } from '@/components/account/name-step';
import { QueryScreen } from '@/components/ui/query-screen';
import { leaveScreen } from '@/lib/navigation';

export default function NameRoute(): ReactNode {
  return (
    <QueryScreen query={useMe()}>
      {({ name }) => <NameStep name={name} onSaved={leaveScreen} />}
    </QueryScreen>
  );
}
