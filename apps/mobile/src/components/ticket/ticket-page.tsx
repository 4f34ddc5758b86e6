import { type Ticket } from '@aaiye/schemas/ticket';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedNotice } from '@/components/event/closed-notice';
import { EventFacts } from '@/components/event/event-facts';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ActionBar, Body, Header } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText } from '@/components/ui/text-growth';

import { PERFORATED, Perforation } from './perforation';
import { TicketBadge } from './ticket-badge';
import { TicketCode } from './ticket-code';
import { TicketRow } from './ticket-row';

export function TicketPage({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const { event, qty, tier, joinUrl, status } = ticket;
  const awaitsLink = !joinUrl && status === 'valid';
  return (
    <>
      <Header title={t('ticket.title')} />
      <Body>
        {event.cancelledAt && <ClosedNotice why="cancelled" />}
        <Card style={PERFORATED}>
          {/* The code must be in sight at the door, without scrolling. */}
          <LimitedText>
            <TicketRow event={event}>
              <Row wrap gap="sm" style={{ alignSelf: 'stretch' }}>
                <Text type="strong">{t('ticket.line', { qty, tier })}</Text>
                <TicketBadge ticket={ticket} />
              </Row>
            </TicketRow>
          </LimitedText>
          <Perforation />
          <TicketCode ticket={ticket} />
          <Perforation />
          <EventFacts event={event} onlineHint={awaitsLink ? t('ticket.noLink') : undefined} />
        </Card>
        <Column gap="sm">
          {joinUrl && (
            <Section minor title={t('ticket.link')}>
              <Text selectable>{joinUrl}</Text>
            </Section>
          )}
          <ListRow
            icon="receipt-outline"
            title={t(status === 'refunded' ? 'ticket.viewRefund' : 'payment.viewReceipt')}
            onPress={() => router.push(`/payment/${ticket.paymentId}`)}
          />
        </Column>
      </Body>
      {joinUrl && (
        <ActionBar>
          <Button icon="videocam" label={t('ticket.join')} onPress={() => openURL(joinUrl)} />
        </ActionBar>
      )}
    </>
  );
}
