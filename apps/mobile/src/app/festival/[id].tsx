import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FestivalAhead } from '@/api/ahead';
import { useFestival } from '@/api/offers';
import { Welcome } from '@/components/city/welcome';
import { DealsSkeleton, FestivalPage } from '@/components/festival/festival-page';
import { QueryScreen } from '@/components/ui/query-screen';
import { useCityStore } from '@/store/city';

export default function FestivalRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFestival(id);
  const { city } = useCityStore();
  // A link can arrive on the first launch, and the deals are a city's.
  if (!city) return <Welcome />;
  return (
    <QueryScreen
      query={query}
      title={t('festival.title')}
      skeleton={<DealsSkeleton />}
      ahead={<FestivalAhead id={id} cityId={city.id} />}
    >
      {(festival) => <FestivalPage festival={festival} />}
    </QueryScreen>
  );
}
