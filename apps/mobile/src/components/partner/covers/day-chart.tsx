import { type Day } from '@aaiye/rules/time';
import { type DayCovers, type SlotCovers } from '@aaiye/schemas/desk';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { useNow } from '@/store/clock';

import { isOver } from '../bookings/desk-rows';
import { ClosedNotice } from '../closing/closed-notice';
import { GuestsToCall } from '../closing/guests-to-call';
import { openSchedule } from '../open-schedule';
import { SlotBar } from './slot-bar';
import { SlotSheet } from './slot-sheet';

interface Props {
  restaurantId: string;
  date: Day;
  day: DayCovers;
}

/** A bar for each slot of a date. As in the list of bookings, slots that are over go last. */
export function DayChart({ restaurantId, date, day }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [openStart, setOpenStart] = useState<string>();
  const opened = day.slots.find(({ startsAt }) => startsAt === openStart);
  const shown = day.slots.filter(({ covers }) => !day.closure || covers > 0);
  const current = shown.filter((slot) => !isOver(slot, now));
  const earlier = shown.filter((slot) => isOver(slot, now));
  const canClose = !day.closure && day.slots.some(({ startsAt }) => new Date(startsAt) > now);

  const barsOf = (slots: SlotCovers[]): ReactNode => (
    <Column>
      {slots.map((slot) => (
        <SlotBar
          key={slot.startsAt}
          slot={slot}
          day={day}
          onPress={() => setOpenStart(slot.startsAt)}
        />
      ))}
    </Column>
  );

  return (
    <>
      {day.closure && <ClosedNotice closure={day.closure} />}
      <GuestsToCall restaurantId={restaurantId} date={date} />
      {day.slots.length === 0 && (
        <EmptyState
          icon="time-outline"
          title={t('desk.covers.noSlots')}
          message={t('desk.covers.noSlotsHint')}
          action={{ label: t('partner.day.setUp'), onPress: () => openSchedule(restaurantId) }}
        />
      )}
      {current.length > 0 && barsOf(current)}
      {canClose && (
        <Button
          look="quiet"
          icon="lock-closed-outline"
          label={t('desk.closure.date.action')}
          onPress={() =>
            router.push({ pathname: '/partner/close', params: { restaurantId, date } })
          }
        />
      )}
      {earlier.length > 0 && (
        <Section minor title={t('partner.day.earlier')}>
          {barsOf(earlier)}
        </Section>
      )}
      {opened && (
        <SlotSheet
          restaurantId={restaurantId}
          slot={opened}
          day={day}
          onClose={() => setOpenStart(undefined)}
        />
      )}
    </>
  );
}
