import { type Booking } from '@aaiye/schemas/booking';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooking } from '@/api/bookings';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { afterMidnightNote, sittingLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';
import { TONES } from '@/theme/tones';

import { CancelBooking } from './cancel-booking';
import { STATUS_LOOKS } from './status-badge';
import { StatusMeaning } from './status-meaning';

interface Props {
  known: Booking;
  /** Shown below once the table is lost, as the way to another. */
  whenLost?: ReactNode;
}

/** The diner's table, on its restaurant's page. It follows the booking's status. */
export function HeldTable({ known, whenLost }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { data: booking = known } = useBooking(known.id);
  const { id, status, partySize } = booking;
  const look = STATUS_LOOKS[status];

  return (
    <>
      <Card>
        <Row gap="md" role="status" aria-live="polite">
          <Emblem small {...look} />
          <Column grow>
            <Text type="lead">{sittingLabel(booking, now)}</Text>
            <Text type="smallStrong" color={TONES[look.tone].ink}>
              {dotted(
                t(`booking.status.${status}`),
                t('common.guests', { count: partySize }),
                afterMidnightNote(booking),
              )}
            </Text>
          </Column>
        </Row>
        <StatusMeaning booking={booking} />
        <Row gap="sm" wrap>
          <Button
            compact
            grow
            look="quiet"
            label={t('booking.quick.view')}
            onPress={() => router.push(`/booking/${id}`)}
          />
          <CancelBooking booking={booking} />
        </Row>
      </Card>
      {(status === 'cancelled' || status === 'rejected') && whenLost}
    </>
  );
}
