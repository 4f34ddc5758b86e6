import { staffCanCancel } from '@aaiye/rules/booking';
import { type PartnerBooking } from '@aaiye/schemas/partner';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelForGuest } from '@/api/desk';
import { IconButton } from '@/components/ui/icon-button';
import { QuestionSheet } from '@/components/ui/question-sheet';
import { useNow } from '@/store/clock';

import { guestName, partyLabel } from '../guest-name';

/** Takes back a phone booking or a walk-in. */
export function CancelEntry({ booking }: { booking: PartnerBooking }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const cancel = useCancelForGuest();
  const [isAsking, setIsAsking] = useState(false);
  const { source } = booking;
  if (source === 'app' || !staffCanCancel(booking)) return null;

  const action = t(`desk.cancel.${source}.action`);
  const close = (): void => setIsAsking(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`${action} ${guestName(booking)}`}
        onPress={() => setIsAsking(true)}
      />
      <QuestionSheet
        isOpen={isAsking}
        title={t(`desk.cancel.${source}.title`)}
        message={t(`desk.cancel.${source}.message`, { booking: partyLabel(booking, now) })}
        confirmLabel={t(`desk.cancel.${source}.confirm`)}
        keepLabel={t('desk.cancel.keep')}
        progress={cancel}
        onConfirm={() => cancel.mutate(booking.id, { onSuccess: close })}
        onClose={close}
      />
    </>
  );
}
