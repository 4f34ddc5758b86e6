import { type Event } from '@aaiye/schemas/event';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Beside } from '@/components/ui/beside';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText, useIsCramped } from '@/components/ui/text-growth';
import { momentLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';

import { EventMarks } from './event-marks';
import { EventPhoto } from './event-photo';
import { placeLabel, saleLabel, whyClosed } from './event-words';

export function EventCard({ event }: { event: Event }): ReactNode {
  const now = useNow();
  const isCramped = useIsCramped();
  return (
    <Card flush onPress={() => router.push(`/event/${event.id}`)}>
      <EventPhoto event={event} size="card" />
      <Column gap="xs" pad="lg">
        <Text type="smallStrong" color="action">
          {momentLabel(event.startsAt, now)}
        </Text>
        <Text type="heading" numberOfLines={isCramped ? 4 : 2}>
          {event.title}
        </Text>
        <Beside
          aside={
            <Text type="rounded" color={whyClosed(event, now) ? 'bad' : 'ink'}>
              {saleLabel(event, now)}
            </Text>
          }
        >
          <Text type="small" color="inkSoft" numberOfLines={isCramped ? 2 : 1}>
            {placeLabel(event)}
          </Text>
        </Beside>
      </Column>
      <Row wrap gap="xs" pad="md" style={styles.marks}>
        <LimitedText>
          <EventMarks event={event} />
        </LimitedText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', top: 0, left: 0, right: 0 },
});
