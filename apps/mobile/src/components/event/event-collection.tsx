import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components/ui/screen';

import { EventList } from './event-list';

export function EventCollection({ kind }: { kind: 'hosted' | 'memberOnly' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t(`event.${kind}.title`)} subtitle={t(`event.${kind}.hint`)} />
      <EventList
        filter={{ [kind]: true }}
        whenEmpty={{ label: t('event.seeAll'), onPress: () => router.dismissTo('/events') }}
      />
    </Screen>
  );
}
