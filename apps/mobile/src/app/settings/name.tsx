import { type ReactNode } from 'react';

import { useMe } from '@/api/account';
import { NameStep } from '@/components/account/name-step';
import { QueryScreen } from '@/components/ui/query-screen';
import { goBack } from '@/lib/navigation';

export default function NameRoute(): ReactNode {
  const me = useMe();
  if (!me.data) return <QueryScreen query={me}>{() => null}</QueryScreen>;
  return <NameStep name={me.data.name} onSaved={goBack} />;
}
