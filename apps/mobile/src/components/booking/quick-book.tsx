import { formatTime } from '@aaiye/rules/format';
import { isWaitlistOpen } from '@aaiye/rules/waitlist';
import { bookingRequest } from '@aaiye/schemas/booking';
import { type Slot } from '@aaiye/schemas/slot';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNeedsSignIn } from '@/api/account';
import { useBookingAt, useBookTable } from '@/api/bookings';
import { useNextFreeSlots } from '@/api/slots';
import { useJoinWaitlist } from '@/api/waitlist';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Rail } from '@/components/ui/rail';
import { arrivalDay, nameOfDay, sittingLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';
import { useIsOffline } from '@/store/network';

import { HeldTable } from './held-table';
import { PartySize } from './party-size';
import { showWait } from './show-wait';
import { TimesSkeleton } from './skeletons';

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
  const join = useJoinWaitlist();
  const [tried, setTried] = useState<Slot & { partySize: number }>();
  const earlier = useBookingAt(restaurantId);

  const take = (chosen: Slot): void => {
    const { date, slot } = chosen;
    setTried({ ...chosen, partySize });
    join.reset();
    // A guest gets the form, filled in, which is still there after they sign in.
    if (needsSignIn)
      router.push(
        `/restaurant/${restaurantId}/book?date=${date}&slot=${slot}&partySize=${partySize}`,
      );
    else book.mutate({ restaurantId, date, slot, partySize });
  };

  const hint = needsSignIn ? 'guestHint' : 'hint';
  const times = !isOffline && (
    <PartySize
      title={t('booking.quick.title', { count: partySize })}
      subtitle={t(`booking.quick.${book.isPending ? 'taking' : hint}`)}
      value={partySize}
      onChange={onPartySizeChange}
    >
      <QueryView isPart query={freeSlots} skeleton={<TimesSkeleton count={3} />}>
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
                  detail={nameOfDay(arrivalDay(slot), now)}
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
        >
          {tried && isWaitlistOpen(tried.startsAt, now) && (
            <Button
              compact
              needsNetwork
              label={t('waitlist.join')}
              busy={join.isPending}
              onPress={() =>
                join.mutate(bookingRequest.parse({ ...tried, restaurantId }), {
                  onSuccess: showWait,
                })
              }
            />
          )}
          <ErrorNotice error={join.error} />
        </Notice>
      ) : (
        <ErrorNotice error={book.error} />
      )}
    </PartySize>
  );

  if (book.data && !needsSignIn) return <HeldTable known={book.data} whenLost={times} />;
  return (
    <>
      {earlier && <HeldTable known={earlier} />}
      {times}
    </>
  );
}
