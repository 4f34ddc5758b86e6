import { formatDay } from '@aaiye/rules/format';
import { dayOf } from '@aaiye/rules/time';
import { type Festival } from '@aaiye/schemas/festival';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFestivalDeals } from '@/api/offers';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Body, Header } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { useCity } from '@/store/city';
import { useNow } from '@/store/clock';
import { sizes } from '@/theme';

import { DealCard } from './deal-card';
import { FestivalHero } from './festival-hero';
import { stageOf } from './festival-stage';

export function DealsSkeleton(): ReactNode {
  return <RowsSkeleton rows={3} height={sizes.emblem * 2} />;
}

export function FestivalPage({ festival }: { festival: Festival }): ReactNode {
  const { t } = useTranslation();
  const { id: cityId, name: city } = useCity();
  const deals = useFestivalDeals(festival.id, cityId);
  const stage = stageOf(festival, dayOf(useNow()));
  const hasNoDeals = deals.data?.pages[0]?.items.length === 0;

  const banner = <FestivalHero festival={festival} stage={stage} />;
  const noDeals = (
    <EmptyState
      icon="sparkles"
      title={stage === 'ended' ? t('festival.ended') : t('festival.noDeals', { city })}
      message={t('festival.noDealsHint')}
      action={{ label: t('festival.seeRestaurants'), onPress: () => router.dismissTo('/') }}
    />
  );

  return (
    <>
      <Header title={t('festival.title')} />
      {stage === 'ended' ? (
        <Body>
          {banner}
          {noDeals}
        </Body>
      ) : (
        <PagedList
          query={deals}
          header={
            <Column gap="xl">
              {banner}
              {stage === 'coming' && (
                <Notice
                  tone="caution"
                  icon="time"
                  title={t('festival.coming', { day: formatDay(festival.startDate) })}
                  message={t('festival.comingHint')}
                />
              )}
              {!hasNoDeals && (
                <Section title={t('festival.deals', { city })} subtitle={t('festival.dealsHint')} />
              )}
            </Column>
          }
          renderItem={(deal) => <DealCard deal={deal} />}
          skeleton={<DealsSkeleton />}
          empty={noDeals}
        />
      )}
    </>
  );
}
