import { Redirect, router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoors } from '@/api/door';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryScreen } from '@/components/ui/query-screen';
import { Body, Header } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { momentLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

import { Headcount } from './headcount';

/** The doors that the person keeps. With just one there is nothing to choose. */
export function DoorPicker(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useDoors();
  const [first, second] = query.data ?? [];
  if (first && !second && !query.isFetching) return <Redirect href={`/partner/door/${first.id}`} />;

  return (
    <QueryScreen query={query} title={t('door.title')}>
      {(events) => (
        <>
          <Header title={t('door.title')} />
          <Body>
            <Column gap="md">
              {events.length > 0 ? (
                <Text color="inkSoft">{t('door.choose')}</Text>
              ) : (
                <EmptyState
                  icon="scan"
                  title={t('door.none')}
                  message={t('door.noneHint')}
                  action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
                />
              )}
              {events.map((event) => (
                <Card key={event.id} onPress={() => router.push(`/partner/door/${event.id}`)}>
                  <Column gap="xxs">
                    <Text type="heading">{event.title}</Text>
                    <Text type="small" color="inkSoft">
                      {dotted(momentLabel(event.startsAt, now), event.venue)}
                    </Text>
                  </Column>
                  <Headcount event={event} />
                </Card>
              ))}
            </Column>
          </Body>
        </>
      )}
    </QueryScreen>
  );
}
