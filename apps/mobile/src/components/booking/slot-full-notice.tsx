import { formatTime } from '@aaiye/rules/format';
import { type Time } from '@aaiye/rules/time';
import { type BookingRequest } from '@aaiye/schemas/booking';
import { type Slot } from '@aaiye/schemas/slot';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Grid } from '@/components/ui/grid';
import { Notice } from '@/components/ui/notice';

const OFFERED = 3;

type Wanted = Pick<BookingRequest, 'slot' | 'partySize'>;

function nearestFree(slots: Slot[], refused: Wanted): Slot[] {
  const wanted = Date.parse(slots.find(({ slot }) => slot === refused.slot)?.startsAt ?? '');
  const gap = ({ startsAt }: Slot): number => Math.abs(Date.parse(startsAt) - wanted);
  return slots
    .filter(({ seatsLeft }) => seatsLeft >= refused.partySize)
    .sort((a, b) => gap(a) - gap(b))
    .slice(0, OFFERED)
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
}

interface Props {
  slots: Slot[];
  refused: Wanted;
  onChoose: (slot: Time) => void;
}

export function SlotFullNotice({ slots, refused, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const others = nearestFree(slots, refused);
  return (
    <Notice
      tone="bad"
      icon="alert-circle"
      title={t('booking.full.title')}
      message={t(others.length > 0 ? 'booking.full.nearest' : 'booking.full.otherDay')}
    >
      {others.length > 0 && (
        <Grid columns={OFFERED}>
          {others.map(({ slot }) => (
            <Chip key={slot} label={formatTime(slot)} onPress={() => onChoose(slot)} />
          ))}
        </Grid>
      )}
    </Notice>
  );
}
