import { formatDay } from '@aaiye/rules/format';
import { type OpeningSpan } from '@aaiye/rules/hours';
import { addDays, dayOf, weekdayOf } from '@aaiye/rules/time';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Beside } from '@/components/ui/beside';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { hoursLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';

/** The seven days from today. */
export function WeekHours({ hours }: { hours: OpeningSpan[] }): ReactNode {
  const { t } = useTranslation();
  const today = dayOf(useNow());
  if (hours.length === 0) return null;

  return (
    <Section title={t('restaurant.hours')}>
      <Column gap="sm">
        {Array.from({ length: 7 }, (_, ahead) => {
          const day = addDays(today, ahead);
          const look =
            ahead === 0 ? ({ type: 'strong' } as const) : ({ color: 'inkSoft' } as const);
          return (
            <Beside
              key={day}
              align="flex-start"
              style={{ rowGap: 0 }}
              aside={
                <Text {...look} style={{ textAlign: 'right' }}>
                  {hoursLabel(hours, weekdayOf(day))}
                </Text>
              }
            >
              <Text {...look}>{ahead === 0 ? t('common.today') : formatDay(day, 'EEEE')}</Text>
            </Beside>
          );
        })}
      </Column>
    </Section>
  );
}
