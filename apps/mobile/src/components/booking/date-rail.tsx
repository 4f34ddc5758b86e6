import { formatDay } from '@aaiye/rules/format';
import { type Day } from '@aaiye/rules/time';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Rail } from '@/components/ui/rail';
import { dayLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';
import { sizes } from '@/theme';

interface Props {
  dates: Day[];
  value: Day;
  onChange: (date: Day) => void;
  /** What awaits on a date. Its chip is tinted, and a screen reader says the words. */
  alertOf?: (date: Day) => string | undefined;
}

/** A row of dates that keeps the chosen one in view. */
export function DateRail({ dates, value, onChange, alertOf }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const rail = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Day, number>());

  const reveal = (x: number = 0): void =>
    rail.current?.scrollTo({ x: Math.max(0, x - 3 * sizes.target) });
  useEffect(() => {
    reveal(offsets.current.get(value));
  }, [value]);

  return (
    <Rail ref={rail} role="radiogroup" aria-label={t('booking.form.date')}>
      {dates.map((date) => (
        <View
          key={date}
          onLayout={({ nativeEvent: { layout } }) => {
            offsets.current.set(date, layout.x);
            if (date === value) reveal(layout.x);
          }}
        >
          <Chip
            label={dayLabel(date, now, 'EEE')}
            detail={formatDay(date, 'd MMM')}
            look={alertOf?.(date) ? 'tinted' : 'plain'}
            spokenLabel={dotted(
              `${dayLabel(date, now, 'EEE')}, ${formatDay(date, 'd MMM')}`,
              alertOf?.(date),
            )}
            selected={date === value}
            onPress={() => onChange(date)}
          />
        </View>
      ))}
    </Rail>
  );
}
