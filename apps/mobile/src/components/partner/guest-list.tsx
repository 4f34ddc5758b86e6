import { formatTime } from '@aaiye/rules/format';
import { type PartnerBooking } from '@aaiye/schemas/partner';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { dotted } from '@/lib/text';

import { CallButton } from './call-button';
import { guestName } from './guest-name';

/** Parties in brief, each with a way to call. */
export function GuestList({ bookings }: { bookings: PartnerBooking[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" role="list">
      {bookings.map((booking) => (
        <Row key={booking.id} gap="md" role="listitem">
          <Column grow>
            <Text type="strong">{guestName(booking)}</Text>
            <Text type="small" color="inkSoft">
              {dotted(
                formatTime(booking.slot),
                t('common.guests', { count: booking.partySize }),
                booking.source === 'phone' && !booking.guest.phone && t('desk.closure.noNumber'),
              )}
            </Text>
            {Boolean(booking.note) && (
              <Text type="small" color="inkSoft">
                {booking.note}
              </Text>
            )}
          </Column>
          <CallButton guest={booking.guest} />
        </Row>
      ))}
    </Column>
  );
}
