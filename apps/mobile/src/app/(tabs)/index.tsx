import { type ReactNode } from 'react';

import { useHome } from '@/api/home';
import { HomeFeed } from '@/components/home/home-feed';
import { HomeHeader } from '@/components/home/home-header';
import { Screen } from '@/components/ui/screen';
import { useCity } from '@/store/city';
import { usePositionIn } from '@/store/position';

export default function HomeRoute(): ReactNode {
  const city = useCity();
  // With no position the server sorts by rating.
  const query = useHome({ cityId: city.id, ...usePositionIn(city) });
  return (
    <Screen>
      <HomeHeader cuisines={query.data?.pages[0]?.highlights?.trendingCuisines ?? []} />
      <HomeFeed key={city.id} query={query} />
    </Screen>
  );
}
