import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type EventFilter, useEvents } from '@/api/events';
import { RestaurantCardsSkeleton } from '@/components/restaurant/restaurant-card';
import { type ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';

import { EventCard } from './event-card';

interface Props {
  filter: EventFilter;
  header?: ReactNode;
  /** Where to look instead. */
  whenEmpty: ButtonProps;
}

export function EventList({ filter, header, whenEmpty }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useEvents(filter)}
      header={header}
      renderItem={(event) => <EventCard event={event} />}
      skeleton={<RestaurantCardsSkeleton />}
      empty={
        <EmptyState
          icon="ticket-outline"
          title={t('event.none')}
          message={t('event.noneHint')}
          action={{ look: 'tinted', ...whenEmpty }}
        />
      }
    />
  );
}
