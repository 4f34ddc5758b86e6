import { formatDay, formatTime } from '@aaiye/rules/format';
import { dayOf, timeOf } from '@aaiye/rules/time';
import { type EventSummary } from '@aaiye/schemas/event';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { openDirections } from '@/lib/directions';

import { placeLabel } from './event-words';

interface Props {
  event: EventSummary;
  /** What to say of joining, if it is online. */
  onlineHint?: string;
}

function Place({ event, onlineHint }: Props): ReactNode {
  const { t } = useTranslation();
  const { lat, lng, venue } = event;
  const title = placeLabel(event);
  const destination = lat !== null && lng !== null ? { lat, lng } : venue;
  if (event.onlineOnly)
    return <ListRow icon="videocam-outline" title={title} detail={onlineHint} />;
  if (!destination) return <ListRow icon="location-outline" title={title} />;
  return (
    <ListRow
      icon="location-outline"
      title={title}
      detail={t('restaurant.directions')}
      aside={<Icon name="navigate" color="action" />}
      onPress={() => openDirections(destination)}
    />
  );
}

/** When and where. */
export function EventFacts(props: Props): ReactNode {
  const startsAt = new Date(props.event.startsAt);
  return (
    <Column gap="sm">
      <ListRow
        icon="calendar-outline"
        title={formatDay(dayOf(startsAt), 'EEEE, d MMMM yyyy')}
        detail={formatTime(timeOf(startsAt))}
      />
      <Place {...props} />
    </Column>
  );
}
