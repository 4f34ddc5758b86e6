import { type PartnerRestaurant } from '@aaiye/schemas/partner';
import { type Schedule } from '@aaiye/schemas/schedule';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Body, Header } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { UnsavedGuard } from '@/components/ui/unsaved-guard';
import { space } from '@/theme';

import {
  type Draft,
  draftOf,
  errorOf,
  finishedSpans,
  matches,
  scheduleDraft,
  typedCapacity,
} from './draft';
import { HoursEditor } from './hours-editor';
import { SaveBar } from './save-bar';
import { SlotsEditor } from './slots-editor';

type Part = 'slots' | 'hours';
const PARTS: Part[] = ['slots', 'hours'];
const MONDAY = 1;

export function ScheduleEditor({ restaurant }: { restaurant: PartnerRestaurant }): ReactNode {
  const { t } = useTranslation();
  const needsHours = restaurant.hours.length === 0;
  const [part, setPart] = useState<Part>(needsHours ? 'hours' : 'slots');
  const [expandedDay, setExpandedDay] = useState<number | undefined>(
    needsHours ? MONDAY : undefined,
  );
  const [showsErrors, setShowsErrors] = useState(false);
  // Only what was touched is held here, so that the rest follows a colleague's changes.
  const [edits, setEdits] = useState<Partial<Draft>>({});

  const draft = { ...draftOf(restaurant), ...edits };
  const hasChanges = !matches(draft, restaurant);
  const edit = (changes: Partial<Draft>): void => setEdits((before) => ({ ...before, ...changes }));

  const { data: schedule } = scheduleDraft.safeParse(draft);
  const wrongDay = draft.week.findIndex(
    (spans, day) => finishedSpans(spans, day).length < spans.length,
  );
  const nameWrongField = (): string => {
    if (wrongDay >= 0) return t('partner.schedule.parts.hours');
    return t(`partner.slotPicker.${errorOf(typedCapacity, draft.capacity) ? 'capacity' : 'other'}`);
  };

  const revealErrors = (): void => {
    setShowsErrors(true);
    setPart(wrongDay >= 0 ? 'hours' : 'slots');
    if (wrongDay >= 0) setExpandedDay(wrongDay);
  };
  const settle = (saved: Schedule): void => {
    setShowsErrors(false);
    // Whatever was changed while the save was on its way is still unsaved.
    setEdits((latest) => (matches({ ...draftOf(saved), ...latest }, saved) ? {} : latest));
  };

  return (
    <>
      <Header title={t('partner.schedule.title')} subtitle={restaurant.name} />
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <Segments
          options={PARTS.map((value) => ({ value, label: t(`partner.schedule.parts.${value}`) }))}
          value={part}
          onChange={setPart}
        />
      </View>
      <Body key={part}>
        {part === 'slots' ? (
          <SlotsEditor
            draft={draft}
            showsErrors={showsErrors}
            onChange={edit}
            onSetHours={() => setPart('hours')}
          />
        ) : (
          <HoursEditor
            week={draft.week}
            expandedDay={expandedDay}
            showsErrors={showsErrors}
            onExpand={setExpandedDay}
            onChange={(week) => edit({ week })}
          />
        )}
      </Body>
      <SaveBar
        restaurantId={restaurant.id}
        schedule={schedule}
        hasChanges={hasChanges}
        wrongField={showsErrors && !schedule ? nameWrongField() : undefined}
        onInvalid={revealErrors}
        onSaved={settle}
      />
      <UnsavedGuard hasChanges={hasChanges} />
    </>
  );
}
