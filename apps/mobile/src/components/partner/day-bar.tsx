import { bookableDates } from '@aaiye/rules/slots';
import { type Day } from '@aaiye/rules/time';
import { type PartnerDay } from '@aaiye/schemas/partner';
import { type UseQueryResult } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRail } from '@/components/booking/date-rail';
import { Divider } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { isGone } from '@/components/ui/query-view';
import { Column } from '@/components/ui/stack';
import { LimitedText } from '@/components/ui/text-growth';
import { useNow } from '@/store/clock';
import { useIsOffline } from '@/store/network';
import { space } from '@/theme';

import { DayTotals } from './bookings/day-totals';

interface Props {
  date: Day;
  days: PartnerDay[] | undefined;
  /** What is shown under the bar. */
  query: UseQueryResult;
  onDateChange: (date: Day) => void;
  onShowPending: (date: Day) => void;
}

/** Chooses the desk's date and sums it up. */
export function DayBar({ date, days, query, onDateChange, onShowPending }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const totalsOf = new Map(days?.map((day) => [day.date, day]));
  // Offline, the app's own banner says so.
  const isStale = !useIsOffline() && query.isRefetchError && !isGone(query.error);

  const alertOf = (day: Day): string | undefined => {
    const count = totalsOf.get(day)?.pending;
    return count ? t('partner.day.toConfirm', { count }) : undefined;
  };

  return (
    <LimitedText>
      <Column gap="sm" pad="lg" style={{ paddingTop: space.md, paddingBottom: space.sm }}>
        <DateRail
          dates={bookableDates(now)}
          value={date}
          onChange={onDateChange}
          alertOf={alertOf}
          isClosed={(day) => Boolean(totalsOf.get(day)?.closed)}
        />
        <DayTotals date={date} days={days} onShowPending={onShowPending} />
        {isStale && (
          <Notice tone="caution" icon="cloud-offline-outline" title={t('partner.day.stale')} />
        )}
      </Column>
      <Divider />
    </LimitedText>
  );
}
