import { ticketCount } from '@aaiye/schemas/ticket';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { z } from 'zod';

import { EventAhead } from '@/api/ahead';
import { useEvent } from '@/api/events';
import { EventPage } from '@/components/event/event-page';
import { CoverPageSkeleton } from '@/components/ui/cover-page';
import { QueryScreen } from '@/components/ui/query-screen';

const presetParams = z.object({
  tier: z.string().optional().catch(undefined),
  qty: z.coerce.number().pipe(ticketCount).catch(1),
  usePromo: z.stringbool().catch(false),
});

export default function EventRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen
      query={useEvent(params.id)}
      ahead={<EventAhead />}
      skeleton={<CoverPageSkeleton />}
    >
      {(event) => <EventPage key={event.id} event={event} preset={presetParams.parse(params)} />}
    </QueryScreen>
  );
}
