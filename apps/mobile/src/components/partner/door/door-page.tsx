import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoor } from '@/api/door';
import { QueryScreen } from '@/components/ui/query-screen';
import { Header } from '@/components/ui/screen';
import { Bone, Skeleton } from '@/components/ui/skeleton';
import { momentLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

import { Checkpoint } from './checkpoint';

export function DoorPage({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <QueryScreen
      query={useDoor(eventId)}
      title={t('door.title')}
      skeleton={
        <Skeleton>
          <Bone />
          <Bone aspectRatio={1} />
        </Skeleton>
      }
    >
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
