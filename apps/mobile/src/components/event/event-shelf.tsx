import { type Event } from '@aaiye/schemas/event';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Rail } from '@/components/ui/rail';
import { Section } from '@/components/ui/section';
import { Tile } from '@/components/ui/tile';
import { momentLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';

import { EventPhoto } from './event-photo';

/** Home's glimpse of what is on, or nothing if nothing is. */
export function EventShelf({ events }: { events: Event[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (events.length === 0) return null;
  return (
    <Section
      title={t('event.teaser')}
      subtitle={t('event.teaserHint')}
      aside={
        <Button
          compact
          flush
          look="link"
          label={t('home.seeAll')}
          spokenLabel={t('event.seeAll')}
          onPress={() => router.navigate('/events')}
        />
      }
    >
      <Rail role="group" aria-label={t('event.teaser')}>
        {events.map((event) => (
          <Tile
            key={event.id}
            title={event.title}
            detail={momentLabel(event.startsAt, now)}
            onPress={() => router.push(`/event/${event.id}`)}
          >
            <EventPhoto event={event} size="card" />
          </Tile>
        ))}
      </Rail>
    </Section>
  );
}
