import { MAX_PARTY_SIZE } from '@aaiye/rules/booking';
import { formatTime } from '@aaiye/rules/format';
import { type Slot } from '@aaiye/schemas/slot';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNeedsSignIn } from '@/api/account';
import { useBookings, useBookTable } from '@/api/bookings';
import { itemsOf } from '@/api/paging';
import { useNextFreeSlots } from '@/api/slots';
import { Chip } from '@/components/ui/chip';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Rail } from '@/components/ui/rail';
import { Section } from '@/components/ui/section';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Stepper } from '@/components/ui/stepper';
import { arrivalDay, dayLabel, sittingLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';
import { useIsOffline } from '@/store/network';
import { sizes } from '@/theme';

import { HeldTable } from './held-table';

interface Props {
  restaurantId: string;
  partySize: number;
  onPartySizeChange: (size: number) => void;
}

/** The next free times. One tap books, and the booking takes their place. */
export function QuickBook({ restaurantId, partySize, onPartySizeChange }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isOffline = useIsOffline();
  const needsSignIn = useNeedsSignIn();
  const freeSlots = useNextFreeSlots(restaurantId, partySize);
  const book = useBookTable();
  const earlier = itemsOf(useBookings('upcoming').data).find(
    (booking) => booking.restaurantId === restaurantId,
  );

  const take = ({ date, slot }: Slot): void => {
    // A guest gets the form, filled in, which is still there after they sign in.
    if (needsSignIn)
      router.push(
        `/restaurant/${restaurantId}/book?date=${date}&slot=${slot}&partySize=${partySize}`,
      );
    else book.mutate({ restaurantId, date, slot, partySize });
  };

  const times = !isOffline && (
    <Section
      title={t('booking.quick.title', { count: partySize })}
      subtitle={t(needsSignIn ? 'booking.quick.guestHint' : 'booking.quick.hint')}
      aside={
        <Stepper
          label={t('booking.form.party')}
          value={partySize}
          max={MAX_PARTY_SIZE}
          onChange={onPartySizeChange}
        />
      }
    >
      <QueryView query={freeSlots} skeleton={<RowsSkeleton rows={1} height={sizes.control} />}>
        {(slots) =>
          slots.length === 0 ? (
            <Notice
              title={t('booking.quick.none', { count: partySize })}
              message={t('booking.quick.noneHint')}
            />
          ) : (
            <Rail>
              {slots.map((slot) => (
                <Chip
                  key={slot.startsAt}
                  look="tinted"
                  label={formatTime(slot.slot)}
                  detail={dayLabel(arrivalDay(slot), now)}
                  spokenLabel={t('booking.quick.bookAt', { when: sittingLabel(slot, now) })}
                  disabled={book.isPending}
                  onPress={() => take(slot)}
                />
              ))}
            </Rail>
          )
        }
      </QueryView>
      {book.error?.code === 'slot_full' ? (
        <Notice
          tone="bad"
          icon="alert-circle"
          title={t('booking.full.title')}
          message={t('booking.full.otherTimes')}
        />
      ) : (
        <ErrorNotice error={book.error} />
      )}
    </Section>
  );

  if (book.data && !needsSignIn) return <HeldTable known={book.data} whenLost={times} />;
  return (
    <>
      {earlier && <HeldTable known={earlier} />}
      {times}
    </>
  );
}
