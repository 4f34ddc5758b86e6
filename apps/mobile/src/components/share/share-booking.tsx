import { dinerCanCancel } from '@aaiye/rules/booking';
import { type Booking } from '@aaiye/schemas/booking';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { useServices } from '@/services';
import { useNow } from '@/store/clock';

import { calendarEvent } from './calendar-event';
import { useHandOff } from './use-hand-off';
import { bookingText } from './words';

/** Sends a visit that is still to come to the calendar, or to the rest of the party. */
export function ShareBooking({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { addToCalendar, share } = useServices();
  const { mutate: handOff, error } = useHandOff();
  if (!dinerCanCancel(booking, useNow())) return null;
  return (
    <>
      <Row gap="sm" wrap>
        <Button
          compact
          grow
          look="link"
          icon="calendar-outline"
          label={t('share.calendar')}
          onPress={() => handOff(() => addToCalendar(calendarEvent(booking)))}
        />
        <Button
          compact
          grow
          look="link"
          icon="share-outline"
          label={t('share.action')}
          spokenLabel={t('share.booking')}
          onPress={() => handOff(() => share(bookingText(booking)))}
        />
      </Row>
      <ErrorNotice error={error} />
    </>
  );
}
