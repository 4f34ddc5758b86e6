import { isCover } from '@aaiye/rules/booking';
import { type DayCovers, type SlotCovers } from '@aaiye/schemas/desk';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartnerBookings } from '@/api/partner';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sittingLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';
import { sizes } from '@/theme';

import { GuestCard } from '../bookings/guest-card';
import { ClosedNotice } from '../closing/closed-notice';
import { loadOf } from './slot-words';

interface Props {
  restaurantId: string;
  slot: SlotCovers;
  day: DayCovers;
  onClose: () => void;
}

/** Who is in a slot, and what staff can do with it. */
export function SlotSheet({ restaurantId, slot, day, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = usePartnerBookings(restaurantId, slot.date);
  const closure = day.closure ?? slot.block;

  const open = (pathname: '/partner/phone-booking' | '/partner/close'): void => {
    onClose();
    router.push({ pathname, params: { restaurantId, date: slot.date, slot: slot.slot } });
  };

  return (
    <Sheet isOpen title={sittingLabel(slot, now)} onClose={onClose}>
      <Column gap="md">
        <Text type="strong">{loadOf(slot, day)}</Text>
        {slot.covers === 0 ? (
          <Text color="inkSoft">{t('desk.covers.nobody')}</Text>
        ) : (
          <QueryView isPart query={query} skeleton={<RowsSkeleton height={sizes.target} />}>
            {(bookings) =>
              bookings
                .filter((booking) => booking.startsAt === slot.startsAt && isCover(booking))
                .map((booking) => <GuestCard key={booking.id} booking={booking} />)
            }
          </QueryView>
        )}
      </Column>
      {closure && <ClosedNotice closure={closure} />}
      {!closure && new Date(slot.startsAt) > now && (
        <Column gap="sm">
          {slot.covers < day.capacityPerSlot && (
            <Button
              look="tinted"
              icon="call-outline"
              label={t('desk.phone.title')}
              onPress={() => open('/partner/phone-booking')}
            />
          )}
          <Button
            look="quiet"
            icon="lock-closed-outline"
            label={t('desk.closure.slot.action')}
            onPress={() => open('/partner/close')}
          />
        </Column>
      )}
    </Sheet>
  );
}
