import { type ReactNode } from 'react';

import { EventCollection } from '@/components/event/event-collection';

export default function HostedEventsRoute(): ReactNode {
  return <EventCollection kind="hosted" />;
}
