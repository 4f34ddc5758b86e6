import { type EventSummary } from '@aaiye/schemas/event';
import { type ReactNode } from 'react';

import { EventPhoto } from '@/components/event/event-photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface Props {
  event: EventSummary;
  /** The lines under the title. */
  children: ReactNode;
}

/** The head of a ticket: its event's picture and title. */
export function TicketRow({ event, children }: Props): ReactNode {
  return (
    <Row gap="md">
      <EventPhoto event={event} size="thumb" />
      <Column grow gap="xs" align="flex-start">
        <Text type="lead" numberOfLines={3}>
          {event.title}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
