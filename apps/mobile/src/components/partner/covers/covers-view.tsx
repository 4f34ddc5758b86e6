import { bookableDates } from '@aaiye/rules/slots';
import { type Day, dayOf } from '@aaiye/rules/time';
import { type ReactNode } from 'react';

import { DeskDayAhead } from '@/api/ahead';
import { useDayCovers } from '@/api/desk';
import { usePartnerDays } from '@/api/partner';
import { DateRail } from '@/components/booking/date-rail';
import { Divider } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Body } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { LimitedText } from '@/components/ui/text-growth';
import { useNow } from '@/store/clock';
import { sizes, space } from '@/theme';

import { DayTotals } from '../bookings/day-totals';
import { StaleNotice } from '../stale-notice';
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
      <LimitedText>
        <Column gap="sm" pad="lg" style={{ paddingBottom: space.sm }}>
          <DateRail dates={bookableDates(now)} value={date} onChange={onDateChange} />
          <DayTotals date={date} days={days} onShowPending={onShowBookings} />
          <StaleNotice query={query} />
        </Column>
      </LimitedText>
      <Divider />
      <Body key={`${restaurantId} ${date}`}>
        <QueryView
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
