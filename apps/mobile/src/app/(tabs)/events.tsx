import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventBrowser } from '@/components/event/event-browser';
import { Button } from '@/components/ui/button';
import { Header, Screen } from '@/components/ui/screen';
import { useCity } from '@/store/city';

export default function EventsRoute(): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  return (
    <Screen>
      <Header isRoot title={t('event.title')} subtitle={city.name}>
        <Button
          compact
          look="quiet"
          icon="qr-code-outline"
          label={t('ticket.mine')}
          onPress={() => router.push('/tickets')}
        />
      </Header>
      <EventBrowser key={city.id} />
    </Screen>
  );
}
