import { type ReactNode } from 'react';

import { useDoor } from '@/api/door';
import { QueryScreen } from '@/components/ui/query-screen';
import { Header } from '@/components/ui/screen';
import { momentLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

import { Checkpoint } from './checkpoint';

export function DoorPage({ eventId }: { eventId: string }): ReactNode {
  const now = useNow();
  return (
    <QueryScreen query={useDoor(eventId)}>
      {(event) => (
        <>
          <Header
            title={event.title}
            subtitle={dotted(momentLabel(event.startsAt, now), event.venue)}
          />
          <Checkpoint event={event} />
        </>
      )}
    </QueryScreen>
  );
}
