import { type Day, dayOf } from '@aaiye/rules/time';
import { type PartnerRestaurant } from '@aaiye/schemas/partner';
import { type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { DeskDayAhead } from '@/api/ahead';
import { usePartnerBookings, usePartnerDays } from '@/api/partner';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { isGone, QueryView } from '@/components/ui/query-view';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { useNow } from '@/store/clock';

import { DayBar } from '../day-bar';
import { type DeskRow, deskRowsOf } from './desk-rows';
import { NoBookings } from './no-bookings';
import { SlotList } from './slot-list';

interface Props {
  restaurant: PartnerRestaurant;
  /** Left out, it is today. */
  date: Day | undefined;
  onDateChange: (date: Day) => void;
}

export function BookingsView({ restaurant, date: chosenDate, onDateChange }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const date = chosenDate ?? dayOf(now);
  const list = useRef<FlashListRef<DeskRow>>(null);
  const { data: days } = usePartnerDays(restaurant.id);
  const query = usePartnerBookings(restaurant.id, date);

  const bookings = isGone(query.error) ? undefined : query.data;
  const rows = deskRowsOf(bookings ?? [], now);
  const lastNight = days?.find((day) => day.date < dayOf(now) && day.active > 0);

  const showPending = (day: Day): void => {
    const index = rows.findIndex(({ booking }) => booking.status === 'pending');
    if (day !== date) onDateChange(day);
    else if (index >= 0) void list.current?.scrollToIndex({ index });
  };

  return (
    <>
      <DayBar
        date={date}
        days={days}
        query={query}
        onDateChange={onDateChange}
        onShowPending={showPending}
      />
      <SlotList
        key={`${restaurant.id} ${date}`}
        ref={list}
        rows={rows}
        capacity={restaurant.capacityPerSlot}
        notice={
          lastNight &&
          date === dayOf(now) && (
            <Notice
              tone="caution"
              icon="moon"
              title={t('partner.day.lastNight', { count: lastNight.active })}
            >
              <Button
                compact
                label={t('partner.day.showLastNight')}
                onPress={() => onDateChange(lastNight.date)}
              />
            </Notice>
          )
        }
        placeholder={
          <QueryView
            isPart
            query={query}
            ahead={<DeskDayAhead id={restaurant.id} date={date} />}
            skeleton={<RowsSkeleton />}
          >
            {() => <NoBookings restaurant={restaurant} date={date} />}
          </QueryView>
        }
      />
    </>
  );
}
