import { AUTO_CONFIRM_MS, VISIT_MS } from '@aaiye/rules/booking';
import { later, MINUTE_MS } from '@aaiye/rules/time';
import { type Booking } from '@aaiye/schemas/booking';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useStatusAnnouncement } from '@/lib/use-announcement';
import { useNow } from '@/store/clock';

/** What a booking's status means for the diner. VoiceOver says both as they change. */
export function StatusMeaning({
  booking,
  centered,
}: {
  booking: Booking;
  centered?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isOver = useNow() >= later(booking.startsAt, VISIT_MS);
  const meaning =
    booking.status === 'confirmed' && isOver
      ? t('booking.timePassed')
      : t(`booking.meaning.${booking.status}`, { minutes: AUTO_CONFIRM_MS / MINUTE_MS });
  const words = booking.closureReason ? t(`closed.because.${booking.closureReason}`) : meaning;
  useStatusAnnouncement(`${t(`booking.status.${booking.status}`)}. ${words}`);
  return (
    <Text color="inkSoft" centered={centered}>
      {words}
    </Text>
  );
}
