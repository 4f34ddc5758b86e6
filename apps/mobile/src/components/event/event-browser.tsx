import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvents } from '@/api/events';
import { itemsOf } from '@/api/paging';
import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { Rail } from '@/components/ui/rail';
import { Column } from '@/components/ui/stack';
import { LimitedText } from '@/components/ui/text-growth';
import { space } from '@/theme';

import { EventList } from './event-list';

const TABS = ['all', 'trending', 'online', 'comedy', 'music', 'performance', 'workshop'] as const;

export function EventBrowser(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('all');
  // The last one's picture, so that the banner doesn't repeat the card just under it.
  const hosted = itemsOf(useEvents({ hosted: true }).data).at(-1);

  const banner = hosted && (
    <Banner
      picture={hosted.picture}
      eyebrow={t('event.hosted.hint')}
      title={t('event.hosted.title')}
      action={t('event.hosted.action')}
      onPress={() => router.push('/event/presents')}
    />
  );

  return (
    <>
      <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
        <LimitedText>
          <Rail role="radiogroup" aria-label={t('event.categories')}>
            {TABS.map((name) => (
              <Chip
                key={name}
                label={t(`event.tabs.${name}`)}
                selected={name === tab}
                onPress={() => setTab(name)}
              />
            ))}
          </Rail>
        </LimitedText>
      </Column>
      {tab === 'all' ? (
        <EventList
          filter={{}}
          header={banner}
          whenEmpty={{ label: t('home.otherCity'), onPress: () => router.push('/city') }}
        />
      ) : (
        <EventList
          key={tab}
          filter={{ category: tab }}
          whenEmpty={{ label: t('event.seeAll'), onPress: () => setTab('all') }}
        />
      )}
    </>
  );
}
