import { type Event } from '@aaiye/schemas/event';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

export function EventMarks({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {event.memberOnly && <Badge tone="gold" icon="diamond" label={t('event.membersOnly')} />}
      {event.hosted && <Badge tone="action" icon="sparkles" label={t('event.hosted.title')} />}
    </>
  );
}
