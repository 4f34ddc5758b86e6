import { DEFAULT_PARTY_SIZE } from '@aaiye/rules/booking';
import { formatTime } from '@aaiye/rules/format';
import { type WantedTable } from '@aaiye/rules/free-table';
import { dayOf } from '@aaiye/rules/time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRail } from '@/components/booking/date-rail';
import { PartySize } from '@/components/booking/party-size';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChoiceRail } from '@/components/ui/choice-rail';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useNow } from '@/store/clock';

import { datesFrom, stillToCome, tableLabel, timesOn } from './choices';

const DINNER = { time: '20:00', partySize: DEFAULT_PARTY_SIZE };

interface Props {
  initial: WantedTable | undefined;
  onSubmit: (table: WantedTable) => void;
}

export function TableForm({ initial, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [draft, setDraft] = useState(initial ?? { date: dayOf(now), ...DINNER });
  const table = stillToCome(draft, now);
  const times = timesOn(table.date, now);

  return (
    <>
      <PartySize
        value={table.partySize}
        onChange={(partySize) => setDraft({ ...draft, partySize })}
      />
      <Section minor title={t('booking.form.date')}>
        <DateRail
          dates={datesFrom(now)}
          value={table.date}
          onChange={(date) => setDraft({ ...draft, date })}
        />
      </Section>
      <Section minor title={t('booking.form.time')}>
        {/* Today has fewer times, so the chosen one has to be found afresh. */}
        <ChoiceRail
          key={times[0]}
          label={t('booking.form.time')}
          choices={times}
          value={table.time}
        >
          {(time) => (
            <Chip
              label={formatTime(time)}
              selected={time === table.time}
              onPress={() => setDraft({ ...draft, time })}
            />
          )}
        </ChoiceRail>
      </Section>
      <Column gap="sm">
        <Text type="strong" centered aria-live="polite">
          {tableLabel(table, now)}
        </Text>
        <Button label={t('search.table.submit')} needsNetwork onPress={() => onSubmit(table)} />
      </Column>
    </>
  );
}
