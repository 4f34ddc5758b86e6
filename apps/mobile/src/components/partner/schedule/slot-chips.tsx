import { formatTime } from '@aaiye/rules/format';
import { type OpeningSpan } from '@aaiye/rules/hours';
import { isEverOpenAt, SLOT_GAPS, slotChoices, slotsEvery, withSlot } from '@aaiye/rules/slot-plan';
import { type Time } from '@aaiye/rules/time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';

interface Props {
  hours: OpeningSpan[];
  slots: Time[];
  onChange: (slots: Time[]) => void;
}

export function SlotChips({ hours, slots, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  // A slot that is switched off keeps its chip, so that a slip can be undone.
  const [switchedOff, setSwitchedOff] = useState<Time[]>([]);
  const offered = slotChoices(hours, [...slots, ...switchedOff]);

  const toggle = (time: Time): void => {
    if (!slots.includes(time)) return onChange(withSlot(slots, time));
    setSwitchedOff(withSlot(switchedOff, time));
    onChange(slots.filter((slot) => slot !== time));
  };

  return (
    <Section
      title={t('partner.slotPicker.title')}
      subtitle={t('partner.slotPicker.chosen', { count: slots.length })}
      aside={
        <Button
          compact
          look="link"
          label={t('partner.slotPicker.clear')}
          spokenLabel={t('partner.slotPicker.clearSpoken')}
          disabled={slots.length === 0}
          onPress={() => onChange([])}
        />
      }
    >
      <Section minor title={t('partner.slotPicker.fill')}>
        <Grid columns={3}>
          {SLOT_GAPS.map((count) => (
            <Button
              key={count}
              compact
              look="quiet"
              label={t('partner.slotPicker.every', { count })}
              spokenLabel={t('partner.slotPicker.fillSpoken', { count })}
              disabled={hours.length === 0}
              onPress={() => onChange(slotsEvery(count, hours))}
            />
          ))}
        </Grid>
      </Section>
      <Divider />
      <Grid columns={3}>
        {offered.map((time) => (
          <Chip
            key={time}
            multiple
            label={formatTime(time)}
            detail={isEverOpenAt(hours, time) ? undefined : t('partner.slotPicker.closedThen')}
            selected={slots.includes(time)}
            onPress={() => toggle(time)}
          />
        ))}
      </Grid>
    </Section>
  );
}
