import { type Event } from '@aaiye/schemas/event';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnfinishedPayments } from '@/components/payment/unfinished-payments';
import { OwnTickets } from '@/components/ticket/own-tickets';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { CoverPage } from '@/components/ui/cover-page';
import { ActionBar } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useNow } from '@/store/clock';

import { ClosedNotice } from './closed-notice';
import { EventFacts } from './event-facts';
import { EventMarks } from './event-marks';
import { EventPhoto } from './event-photo';
import { whyClosed } from './event-words';
import { OrderForm, type OrderPreset } from './order-form';
import { TierPicker } from './tier-picker';

export function EventPage({ event, preset }: { event: Event; preset: OrderPreset }): ReactNode {
  const { t } = useTranslation();
  const { id, title, tiers, description } = event;
  const closed = whyClosed(event, useNow());
  const isOver = closed === 'cancelled' || closed === 'started';
  // Chosen once, so that a tier selling out never moves the buyer to a dearer one unasked.
  const [tierName, setTierName] = useState(
    preset.tier ?? tiers.find(({ seatsLeft }) => seatsLeft > 0)?.name,
  );
  const tier = !isOver && (tiers.find(({ name }) => name === tierName) ?? tiers[0]);

  return (
    <>
      <CoverPage title={title} cover={<EventPhoto event={event} size="full" />}>
        <Column gap="md">
          <Row wrap gap="xs">
            <Badge label={t(`event.category.${event.category}`)} />
            <EventMarks event={event} />
          </Row>
          <Text type="title" role="heading">
            {title}
          </Text>
          {isOver && <ClosedNotice why={closed} />}
          <UnfinishedPayments eventId={id} />
          <EventFacts event={event} onlineHint={isOver ? undefined : t('event.onlineHint')} />
          <OwnTickets eventId={id} />
        </Column>
        {tier && (
          <Section title={t('event.tickets')}>
            <TierPicker tiers={tiers} value={tier.name} onChange={setTierName} />
          </Section>
        )}
        {description !== '' && (
          <Section title={t('event.about')}>
            <Text color="inkSoft">{description}</Text>
          </Section>
        )}
      </CoverPage>
      <ActionBar>
        {tier && <OrderForm eventId={id} tier={tier} preset={preset} />}
        {closed && (
          <Button
            look="tinted"
            label={t('event.seeAll')}
            onPress={() => router.dismissTo('/events')}
          />
        )}
      </ActionBar>
    </>
  );
}
