import { type ScheduleImpact } from '@aaiye/schemas/partner';
import { type Schedule } from '@aaiye/schemas/schedule';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { usePreviewSchedule, useSaveSchedule } from '@/api/partner';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { ActionBar } from '@/components/ui/screen';
import { FieldError } from '@/components/ui/text-field';

import { whyUnbookable } from '../why-unbookable';
import { ImpactSheet } from './impact-sheet';

function SavedNotice({ schedule, affected }: ScheduleImpact & { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const obstacle = whyUnbookable(schedule);
  const sentences = [obstacle ?? t('partner.schedule.savedBookable')];
  if (affected.length > 0)
    sentences.push(t('partner.schedule.savedAffected', { count: affected.length }));
  return (
    <Notice
      isNews
      tone={obstacle ? 'caution' : 'good'}
      icon="checkmark-circle"
      title={t('partner.schedule.saved')}
      message={sentences.join(' ')}
    />
  );
}

interface Props {
  restaurantId: string;
  /** Missing while a field is wrong. */
  schedule: Schedule | undefined;
  hasChanges: boolean;
  /** The field that stopped a save, which may be out of sight. */
  wrongField: string | undefined;
  onInvalid: () => void;
  onSaved: (saved: Schedule) => void;
}

/** Saves a schedule, first showing any bookings that it affects, and says how that went. */
export function SaveBar(props: Props): ReactNode {
  const { restaurantId, schedule, hasChanges, wrongField, onInvalid, onSaved } = props;
  const { t } = useTranslation();
  const preview = usePreviewSchedule(restaurantId);
  const save = useSaveSchedule(restaurantId);
  const [isAsking, setIsAsking] = useState(false);

  const commit = (previewed: Schedule): void => {
    setIsAsking(false);
    save.mutate(previewed, { onSuccess: () => onSaved(previewed) });
  };
  const review = (): void => {
    Keyboard.dismiss();
    if (!schedule) return onInvalid();
    save.reset();
    preview.mutate(schedule, {
      onSuccess: ({ affected }) => (affected.length > 0 ? setIsAsking(true) : commit(schedule)),
    });
  };

  return (
    <ActionBar>
      <ErrorNotice error={preview.error ?? save.error} />
      {wrongField && <FieldError message={t('partner.schedule.fixFirst', { field: wrongField })} />}
      {save.isSuccess && !hasChanges && <SavedNotice schedule={save.variables} {...save.data} />}
      <Button
        label={t('partner.schedule.save')}
        disabled={!hasChanges}
        busy={preview.isPending || save.isPending}
        needsNetwork
        onPress={review}
      />
      {preview.isSuccess && (
        <ImpactSheet
          {...preview.data}
          isOpen={isAsking}
          onSave={() => commit(preview.variables)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </ActionBar>
  );
}
