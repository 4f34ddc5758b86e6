import { formatDay } from '@aaiye/rules/format';
import { type Festival } from '@aaiye/schemas/festival';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

export function FestivalBanner({ festival }: { festival: Festival }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      picture={festival.bannerImage}
      eyebrow={t('home.festivalUntil', { day: formatDay(festival.endDate, 'd MMM') })}
      title={festival.name}
      action={t('home.seeDeals')}
      onPress={() => router.push(`/festival/${festival.id}`)}
    />
  );
}
