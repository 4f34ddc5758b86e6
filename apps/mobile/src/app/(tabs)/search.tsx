import { type ReactNode } from 'react';

import { SearchPage } from '@/components/search/search-page';
import { Screen } from '@/components/ui/screen';
import { useCity } from '@/store/city';

export default function SearchRoute(): ReactNode {
  const city = useCity();
  return (
    <Screen>
      <SearchPage key={city.id} />
    </Screen>
  );
}
