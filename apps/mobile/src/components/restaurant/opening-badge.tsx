import { formatDay, formatTime } from '@aaiye/rules/format';
import { isOpenAt, nextChangeAfter } from '@aaiye/rules/hours';
import { isClosedOn, type Timetable, tradingDay } from '@aaiye/rules/slots';
import { DAY_MS, dayOf, later, timeOf } from '@aaiye/rules/time';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { nameOfDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

/** "Open until 11 pm", or when it next opens. Nothing if the hours aren't known. */
export function OpeningBadge({ hours, closures }: Omit<Timetable, 'slots'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isOpen = isOpenAt(hours, now);
  const change = nextChangeAfter(hours, now);
  const closedDay = tradingDay(isOpen ? now : (change ?? now));
  if (isClosedOn({ closures }, closedDay))
    return <Badge tone="caution" label={dotted(t('closed.label'), nameOfDay(closedDay, now))} />;
  if (!change) return isOpen && <Badge tone="good" label={t('restaurant.allDay')} />;

  // "Until 1 am" needs no day, but "Opens 1 pm" would be read as today.
  const needsDay = isOpen ? change >= later(now, DAY_MS) : dayOf(change) !== dayOf(now);
  const time = formatTime(timeOf(change)).replace(':00', '');
  const when = needsDay ? `${formatDay(dayOf(change), 'EEE')}, ${time}` : time;
  return (
    <Badge
      tone={isOpen ? 'good' : 'caution'}
      label={t(isOpen ? 'restaurant.openUntil' : 'restaurant.opens', { when })}
    />
  );
}
