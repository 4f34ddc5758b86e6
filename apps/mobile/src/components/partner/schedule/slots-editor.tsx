import { withSlot } from '@aaiye/rules/slot-plan';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';

import { type Draft, errorOf, finishedSpans, typedCapacity, typedTime } from './draft';
import { SlotChips } from './slot-chips';
import { TimeField } from './time-field';

interface Props {
  draft: Draft;
  showsErrors: boolean;
  onChange: (changes: Partial<Draft>) => void;
  onSetHours: () => void;
}

export function SlotsEditor({ draft, showsErrors, onChange, onSetHours }: Props): ReactNode {
  const { t } = useTranslation();
  const [wasAddRefused, setWasAddRefused] = useState(false);
  const hours = draft.week.flatMap(finishedSpans);
  const hasOtherTime = draft.otherTime.trim() !== '';

  const addOtherTime = (): void => {
    const { data: time } = typedTime.safeParse(draft.otherTime);
    setWasAddRefused(!time);
    if (time) onChange({ slots: withSlot(draft.slots, time), otherTime: '' });
  };

  return (
    <>
      <TextField
        label={t('partner.slotPicker.capacity')}
        hint={t('partner.slotPicker.capacityHint')}
        value={draft.capacity}
        error={showsErrors ? errorOf(typedCapacity, draft.capacity) : undefined}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={(capacity) => onChange({ capacity })}
      />
      {hours.length === 0 && (
        <Notice icon="time" title={t('partner.slotPicker.noHours')}>
          <Button compact label={t('partner.slotPicker.setHours')} onPress={onSetHours} />
        </Notice>
      )}
      <SlotChips hours={hours} slots={draft.slots} onChange={(slots) => onChange({ slots })} />
      <Column gap="sm">
        <TimeField
          label={t('partner.slotPicker.other')}
          placeholder={t('partner.slotPicker.otherExample')}
          value={draft.otherTime}
          showsError={hasOtherTime && (showsErrors || wasAddRefused)}
          onChange={(otherTime) => onChange({ otherTime })}
          onSubmit={addOtherTime}
        />
        <Button
          compact
          look="tinted"
          icon="add"
          label={t('partner.slotPicker.add')}
          disabled={!hasOtherTime}
          onPress={addOtherTime}
        />
      </Column>
    </>
  );
}
