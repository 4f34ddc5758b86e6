import { dinerCanCancel } from '@aaiye/rules/booking';
import { type Booking } from '@aaiye/schemas/booking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelBooking } from '@/api/bookings';
import { Button } from '@/components/ui/button';
import { QuestionSheet } from '@/components/ui/question-sheet';
import { visitLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';

/** The cancel button and its question, for as long as the booking can be cancelled. */
export function CancelBooking({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const cancel = useCancelBooking();
  const [isAsking, setIsAsking] = useState(false);
  if (!dinerCanCancel(booking, now)) return null;

  return (
    <>
      <Button
        look="danger"
        needsNetwork
        compact
        grow
        label={t('booking.cancel.action')}
        onPress={() => {
          cancel.reset();
          setIsAsking(true);
        }}
      />
      <QuestionSheet
        isOpen={isAsking}
        title={t('booking.cancel.title')}
        message={t('booking.cancel.message', {
          restaurant: booking.restaurant.name,
          visit: visitLabel(booking, now),
        })}
        confirmLabel={t('booking.cancel.confirm')}
        keepLabel={t('booking.cancel.keep')}
        progress={cancel}
        onConfirm={() => cancel.mutate(booking.id)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
