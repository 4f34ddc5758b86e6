import { type NotificationSettings } from '@aaiye/schemas/notifications';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/account';
import { useNotificationSettings } from '@/api/contact';
import { PushesOffBanner } from '@/components/booking/pushes-off-banner';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Body, Header, Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import { TopicSwitch } from './topic-switch';

function Switches({ settings }: { settings: NotificationSettings }): ReactNode {
  const { t } = useTranslation();
  const { data: me } = useMe();
  return (
    <>
      <Section minor title={t('notifications.byPush')}>
        <Column gap="md">
          <TopicSwitch topic="bookings" icon="calendar-outline" settings={settings} />
          <TopicSwitch topic="reminders" icon="alarm-outline" settings={settings} />
          <TopicSwitch topic="payments" icon="card-outline" settings={settings} />
          <TopicSwitch topic="reviewReplies" icon="chatbubble-outline" settings={settings} />
        </Column>
      </Section>
      {Boolean(me?.restaurantIds.length) && (
        <Section minor title={t('notifications.forStaff')}>
          <Column gap="md">
            <TopicSwitch topic="partnerBookings" icon="storefront-outline" settings={settings} />
            <TopicSwitch topic="partnerPayments" icon="cash-outline" settings={settings} />
          </Column>
        </Section>
      )}
      <Section minor title={t('notifications.byMail')}>
        {me?.email ? (
          <TopicSwitch topic="mailedReceipts" icon="mail-outline" settings={settings} />
        ) : (
          <ListRow
            icon="mail-outline"
            title={t('email.addTitle')}
            detail={t('email.rowHint')}
            onPress={() => router.push('/settings/email')}
          />
        )}
      </Section>
      <Text type="small" color="inkSoft">
        {t('notifications.always')}
      </Text>
    </>
  );
}

export function NotificationsPage(): ReactNode {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  return (
    <Screen>
      <Header title={t('notifications.title')} />
      <Body>
        <PushesOffBanner />
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {(settings) => <Switches settings={settings} />}
        </QueryView>
      </Body>
    </Screen>
  );
}
