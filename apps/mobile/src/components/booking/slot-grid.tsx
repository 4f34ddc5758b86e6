import { formatTime } from '@aaiye/rules/format';
import { type Time } from '@aaiye/rules/time';
import { type Slot } from '@aaiye/schemas/slot';
import { t } from 'i18next';
import { type ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Grid } from '@/components/ui/grid';
import { ScrolledTo } from '@/components/ui/scrolled-to';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { afterMidnightNote } from '@/lib/dates';

const FEW_SEATS = 6;
const MEAL_STARTS = [
  ['18:30', 'dinner'],
  ['16:00', 'evening'],
  ['11:30', 'lunch'],
  ['05:00', 'breakfast'],
] as const;

function headingOf(slot: Slot): string {
  const meal = MEAL_STARTS.find(([start]) => slot.slot >= start)?.[1] ?? 'night';
  return afterMidnightNote(slot) ?? t(`booking.form.meals.${meal}`);
}

function scarcityOf({ seatsLeft }: Slot, partySize: number): string | undefined {
  if (seatsLeft === 0) return t('booking.form.full');
  const isScarce = seatsLeft <= FEW_SEATS || seatsLeft < partySize;
  return isScarce ? t('booking.form.seatsLeft', { count: seatsLeft }) : undefined;
}

interface Props {
  slots: Slot[];
  partySize: number;
  canChoose: (slot: Slot) => boolean;
  value: Time | undefined;
  /** A time chosen before this screen, which may be far down the day. */
  opensOn?: Time;
  onChange: (slot: Time) => void;
}

/** A day's slots, meal by meal. Those short of seats say so. */
export function SlotGrid(props: Props): ReactNode {
  const { slots, partySize, canChoose, value, opensOn, onChange } = props;
  const chipFor = (slot: Slot): ReactNode => (
    <Chip
      key={slot.slot}
      label={formatTime(slot.slot)}
      detail={scarcityOf(slot, partySize)}
      selected={slot.slot === value}
      look={slot.seatsLeft < partySize ? 'faint' : 'plain'}
      disabled={!canChoose(slot)}
      onPress={() => onChange(slot.slot)}
    />
  );

  return (
    <Column gap="lg" role="radiogroup" aria-label={t('booking.form.time')}>
      {[...new Set(slots.map(headingOf))].map((heading) => (
        <Section key={heading} minor title={heading}>
          <Grid columns={3}>
            {slots
              .filter((slot) => headingOf(slot) === heading)
              .map((slot) =>
                slot.slot === opensOn ? (
                  <ScrolledTo key={slot.slot}>{chipFor(slot)}</ScrolledTo>
                ) : (
                  chipFor(slot)
                ),
              )}
          </Grid>
        </Section>
      ))}
    </Column>
  );
}
