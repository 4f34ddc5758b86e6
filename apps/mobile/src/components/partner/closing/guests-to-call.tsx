import { type Day } from '@aaiye/rules/time';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartnerBookings } from '@/api/partner';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useNow } from '@/store/clock';

import { GuestList } from '../guest-list';

/** Phone guests whom a closure cancelled, listed until their time has come. */
export function GuestsToCall({
  restaurantId,
  date,
}: {
  restaurantId: string;
  date: Day;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const untold = usePartnerBookings(restaurantId, date).data?.filter(
    ({ source, closureReason, startsAt }) =>
      source === 'phone' && closureReason && new Date(startsAt) > now,
  );
  if (!untold?.length) return null;
  return (
    <Card>
      <Section title={t('desk.closure.toCall')} subtitle={t('desk.closure.toCallHint')}>
        <GuestList bookings={untold} />
      </Section>
    </Card>
  );
}
