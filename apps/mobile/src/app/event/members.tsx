import { type ReactNode } from 'react';

import { EventCollection } from '@/components/event/event-collection';

export default function MemberEventsRoute(): ReactNode {
  return <EventCollection kind="memberOnly" />;
}
