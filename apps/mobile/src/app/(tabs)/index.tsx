import { type ReactNode } from 'react';

import { HomeHeader } from '@/components/home/home-header';
import { NearYou } from '@/components/home/near-you';
import { Screen } from '@/components/ui/screen';

export default function HomeRoute(): ReactNode {
  return (
    <Screen>
      <HomeHeader />
      <NearYou />
    </Screen>
  );
}
