import { formatDay } from '@aaiye/rules/format';
import { type Day } from '@aaiye/rules/time';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { ChoiceRail } from '@/components/ui/choice-rail';
import { nameOfDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

interface Props {
  dates: Day[];
  value: Day;
  onChange: (date: Day) => void;
  /** What awaits on a date. Its chip is tinted, and a screen reader says the words. */
  alertOf?: (date: Day) => string | undefined;
  isClosed?: (date: Day) => boolean;
}

/** A row of dates that keeps the chosen one in view. */
export function DateRail({ dates, value, onChange, alertOf, isClosed }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <ChoiceRail label={t('booking.form.date')} choices={dates} value={value}>
      {(date) => (
        <Chip
          label={nameOfDay(date, now, 'EEE')}
          detail={dotted(formatDay(date, 'd MMM'), isClosed?.(date) && t('closed.label'))}
          look={alertOf?.(date) ? 'tinted' : 'plain'}
          spokenLabel={dotted(
            `${nameOfDay(date, now, 'EEE')}, ${formatDay(date, 'd MMM')}`,
            isClosed?.(date) && t('closed.label'),
            alertOf?.(date),
          )}
          selected={date === value}
          onPress={() => onChange(date)}
        />
      )}
    </ChoiceRail>
  );
}
