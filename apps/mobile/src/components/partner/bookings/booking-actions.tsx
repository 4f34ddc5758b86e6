import { staffChoices, type StaffStatus } from '@aaiye/rules/booking';
import { type PartnerBooking } from '@aaiye/schemas/partner';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkBooking } from '@/api/partner';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { QuestionSheet } from '@/components/ui/question-sheet';
import { Row } from '@/components/ui/stack';
import { useNow } from '@/store/clock';

import { guestName, partyLabel } from '../guest-name';

const LOOKS = {
  confirmed: 'primary',
  rejected: 'quiet',
  seated: 'tinted',
  noShow: 'quiet',
} as const;

/** What staff may do with a booking now, and why their last try failed. */
export function BookingActions({ booking }: { booking: PartnerBooking }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const mark = useMarkBooking(booking);
  const [isAsking, setIsAsking] = useState(false);
  const { status } = booking;
  const choices = staffChoices(booking, now);

  const labelOf = (choice: StaffStatus): string =>
    t(status === 'noShow' ? 'partner.booking.seatAfterAll' : `partner.booking.actions.${choice}`);

  return (
    <>
      {/* A lost answer, or a colleague who tapped first, still leaves it as the host wanted. */}
      {mark.variables !== status && <ErrorNotice error={mark.error} />}
      {choices.length > 0 && (
        <Row gap="sm" wrap>
          {choices.map((choice) => (
            <Button
              key={choice}
              grow
              compact={status === 'noShow'}
              look={LOOKS[choice]}
              label={labelOf(choice)}
              spokenLabel={`${labelOf(choice)} ${guestName(booking)}`}
              busy={mark.isPending && mark.variables === choice}
              needsNetwork
              disabled={mark.isPending && mark.variables !== choice}
              onPress={() => (choice === 'rejected' ? setIsAsking(true) : mark.mutate(choice))}
            />
          ))}
        </Row>
      )}
      <QuestionSheet
        isOpen={isAsking}
        title={t('partner.reject.title')}
        message={t('partner.reject.message', { booking: partyLabel(booking, now) })}
        confirmLabel={t('partner.reject.confirm')}
        keepLabel={t('partner.reject.keep')}
        onConfirm={() => {
          setIsAsking(false);
          mark.mutate('rejected');
        }}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
