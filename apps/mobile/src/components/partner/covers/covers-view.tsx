import { type Day, dayOf } from '@aaiye/rules/time';
import { type ReactNode } from 'react';

import { DeskDayAhead } from '@/api/ahead';
import { useDayCovers } from '@/api/desk';
import { usePartnerDays } from '@/api/partner';
import { QueryView } from '@/components/ui/query-view';
import { Body } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { useNow } from '@/store/clock';
import { sizes } from '@/theme';

import { DayBar } from '../day-bar';
import { DayChart } from './day-chart';

interface Props {
  restaurantId: string;
  /** Left out, it is today. */
  date: Day | undefined;
  onDateChange: (date: Day) => void;
  onShowBookings: (date: Day) => void;
}

export function CoversView(props: Props): ReactNode {
  const { restaurantId, onDateChange, onShowBookings } = props;
  const now = useNow();
  const date = props.date ?? dayOf(now);
  const { data: days } = usePartnerDays(restaurantId);
  const query = useDayCovers(restaurantId, date);

  return (
    <>
      <DayBar
        date={date}
        days={days}
        query={query}
        onDateChange={onDateChange}
        onShowPending={onShowBookings}
      />
      <Body key={`${restaurantId} ${date}`}>
        <QueryView
          isPart
          query={query}
          ahead={<DeskDayAhead id={restaurantId} date={date} />}
          skeleton={<RowsSkeleton height={sizes.target} />}
        >
          {(day) => <DayChart restaurantId={restaurantId} date={date} day={day} />}
        </QueryView>
      </Body>
    </>
  );
}
