import { VISIT_MS } from '@aaiye/rules/booking';
import { later } from '@aaiye/rules/time';
import { type Booking } from '@aaiye/schemas/booking';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ActionBar } from '@/components/ui/screen';
import { useNow } from '@/store/clock';

/** The way from a past booking to a new one for the same party. */
export function BookAgain({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { status, restaurantId, startsAt, slot, partySize } = booking;
  const isHeld = status === 'pending' || status === 'confirmed';
  if (status === 'seated' || (isHeld && now < later(startsAt, VISIT_MS))) return null;

  const form = `/restaurant/${restaurantId}/book?partySize=${partySize}` as const;
  return (
    <ActionBar>
      {now < new Date(startsAt) ? (
        <Button label={t('booking.findAnotherTime')} onPress={() => router.replace(form)} />
      ) : (
        <Button label={t('booking.again')} onPress={() => router.push(`${form}&slot=${slot}`)} />
      )}
    </ActionBar>
  );
}
