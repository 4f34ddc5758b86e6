import { formatTime } from '@aaiye/rules/format';
import {
  isEverOpenAt,
  missingForBookings,
  SLOT_GAPS,
  slotChoices,
  slotsEvery,
  withSlot,
} from '@aaiye/rules/slot-plan';
import { type Time } from '@aaiye/rules/time';
import { openingSpan, type Schedule } from '@aaiye/schemas/schedule';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Fields } from '@/components/form/field';
import { NumberField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/page';

import { SlotAdder } from './slot-adder';

const NEXT_STEPS = {
  hours: 'add opening hours',
  slots: 'choose a slot within the opening hours',
  capacity: 'say how many guests a slot holds',
};

export function CapacityField(): ReactNode {
  return (
    <Fields>
      <NumberField
        name="capacityPerSlot"
        label="Guests per slot"
        hint="The most guests who can book any one time."
      />
    </Fields>
  );
}

export function SlotsPanel(): ReactNode {
  const {
    field: { value: slots, onChange },
  } = useController<Schedule, 'slots'>({ name: 'slots' });
  const capacityPerSlot = useWatch<Schedule, 'capacityPerSlot'>({ name: 'capacityPerSlot' });
  const hours = useWatch<Schedule, 'hours'>({ name: 'hours' }).filter(
    (span) => openingSpan.safeParse(span).success,
  );
  // A slot that is switched off keeps its chip, so that a slip can be undone.
  const [switchedOff, setSwitchedOff] = useState<Time[]>([]);
  const missing = missingForBookings({ hours, slots, capacityPerSlot });

  const toggle = (time: Time): void => {
    setSwitchedOff(withSlot(switchedOff, time));
    onChange(slots.includes(time) ? slots.filter((slot) => slot !== time) : withSlot(slots, time));
  };

  return (
    <Panel
      title="Booking slots"
      hint={`${slots.length || 'None'} chosen. Each is offered on the days when the restaurant is open then.`}
      actions={slots.length > 0 && <Button onClick={() => onChange([])}>Clear slots</Button>}
    >
      <div
        role="group"
        aria-label="Fill the opening hours"
        className="flex flex-wrap gap-x-2 gap-y-1"
      >
        <p className="w-full text-sm font-semibold">Fill the opening hours</p>
        {SLOT_GAPS.map((minutes) => (
          <Button
            key={minutes}
            look="tinted"
            disabled={hours.length === 0}
            onClick={() => onChange(slotsEvery(minutes, hours))}
          >
            Every {minutes} min
          </Button>
        ))}
      </div>
      <div
        role="group"
        aria-label="Slots"
        className="grid grid-cols-[repeat(auto-fill,minmax(5.5rem,1fr))] gap-2 empty:hidden"
      >
        {slotChoices(hours, [...slots, ...switchedOff]).map((time) => (
          <button
            key={time}
            type="button"
            aria-pressed={slots.includes(time)}
            onClick={() => toggle(time)}
            className="bg-well aria-pressed:bg-ink aria-pressed:text-page min-h-11 rounded-full text-sm leading-tight font-semibold hover:brightness-95"
          >
            {formatTime(time)}
            {!isEverOpenAt(hours, time) && (
              <span className="block text-[11px] font-normal">Closed then</span>
            )}
          </button>
        ))}
      </div>
      <SlotAdder onAdd={(time) => onChange(withSlot(slots, time))} />
      <CapacityField />
      {missing && <Notice tone="caution" title={`To take bookings, ${NEXT_STEPS[missing]}.`} />}
    </Panel>
  );
}
