import { AUTO_CONFIRM_MS, staffChoices } from '@aaiye/rules/booking';
import { formatTime } from '@aaiye/rules/format';
import { dayOf, later, timeOf } from '@aaiye/rules/time';
import { type PartnerBooking } from '@aaiye/schemas/partner';
import { t } from 'i18next';
import { type ReactNode } from 'react';

import { StatusBadge } from '@/components/booking/status-badge';
import { MemberBuffet } from '@/components/membership/member-buffet';
import { KeptOffer } from '@/components/offer/kept-offer';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-growth';
import { useNow } from '@/store/clock';

import { CallButton } from '../call-button';
import { guestName } from '../guest-name';
import { BookingActions } from './booking-actions';
import { CancelEntry } from './cancel-entry';
import { GuestHistory } from './guest-history';

function whatComesNext(booking: PartnerBooking, now: Date): string | undefined {
  if (booking.closureReason) return t(`desk.guest.${booking.source === 'app' ? 'told' : 'tell'}`);
  if (booking.status === 'pending') {
    const time = formatTime(timeOf(later(booking.statusChangedAt, AUTO_CONFIRM_MS)));
    return t('partner.booking.confirmsItself', { time });
  }
  if (booking.status !== 'confirmed' || staffChoices(booking, now).length > 0) return undefined;
  const when = booking.date > dayOf(now) ? 'markOnTheDay' : 'markFrom';
  return t(`partner.booking.${when}`, { time: formatTime(booking.slot) });
}

export function GuestCard({ booking }: { booking: PartnerBooking }): ReactNode {
  const { guest, partySize, offer, note, status } = booking;
  const next = whatComesNext(booking, useNow());
  const isCramped = useIsCramped();

  return (
    <Card>
      <Column gap="md" role="group" aria-label={guestName(booking)}>
        <Row gap="md" align="flex-start" wrap={isCramped}>
          <Column grow gap="xs" style={isCramped && { minWidth: '100%' }}>
            <Text type="lead">{guestName(booking)}</Text>
            <Row gap="sm" wrap>
              <Text type="strong">{t('common.guests', { count: partySize })}</Text>
              <StatusBadge status={status} />
            </Row>
            <GuestHistory booking={booking} />
          </Column>
          <CancelEntry key={booking.id} booking={booking} />
          <CallButton guest={guest} />
        </Row>
        {offer && <KeptOffer offer={offer} reader="staff" />}
        {booking.memberBuffet && <MemberBuffet reader="staff" />}
        {Boolean(note) && (
          <Row gap="sm" align="flex-start">
            <Icon name="chatbubble-ellipses-outline" color="inkSoft" />
            <Text grow>{note}</Text>
          </Row>
        )}
        {next && (
          <Text type="small" color="inkSoft">
            {next}
          </Text>
        )}
        {/* The list recycles its rows, and one booking's progress must not pass to another. */}
        <BookingActions key={booking.id} booking={booking} />
      </Column>
    </Card>
  );
}
