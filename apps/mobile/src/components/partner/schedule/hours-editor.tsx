import { MONDAY_FIRST } from '@aaiye/rules/time';
import { type ReactNode } from 'react';

import { Column } from '@/components/ui/stack';

import { DayHours } from './day-hours';
import { type Draft } from './draft';

interface Props {
  week: Draft['week'];
  expandedDay: number | undefined;
  showsErrors: boolean;
  onExpand: (weekday: number | undefined) => void;
  onChange: (week: Draft['week']) => void;
}

export function HoursEditor({
  week,
  expandedDay,
  showsErrors,
  onExpand,
  onChange,
}: Props): ReactNode {
  return (
    <Column>
      {MONDAY_FIRST.map((weekday) => {
        const spans = week[weekday] ?? [];
        return (
          <DayHours
            key={weekday}
            weekday={weekday}
            spans={spans}
            isExpanded={weekday === expandedDay}
            showsErrors={showsErrors}
            onToggle={() => onExpand(weekday === expandedDay ? undefined : weekday)}
            onChange={(changed) =>
              onChange(week.map((each, day) => (day === weekday ? changed : each)))
            }
            onCopyToAll={() => {
              onChange(week.map(() => spans));
              onExpand(undefined);
            }}
          />
        );
      })}
    </Column>
  );
}
