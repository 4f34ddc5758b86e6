import { formatTime } from '@aaiye/rules/format';
import { wantedAt, type WantedTable } from '@aaiye/rules/free-table';
import { bookableDates, tradingDay } from '@aaiye/rules/slots';
import { type Day, dayOf, NIGHT_ENDS, type Time, timeAt } from '@aaiye/rules/time';
import { t } from 'i18next';

import { nameOfDay } from '@/lib/dates';

const EVENING: Time = '18:00';
/** From 7 am to 2 am. */
const HALF_HOURS = Array.from({ length: 39 }, (_, step) => timeAt(7 * 60 + step * 30));

export function timesOn(date: Day, now: Date): Time[] {
  return HALF_HOURS.filter((time) => wantedAt({ date, time }) > now);
}

export function datesFrom(now: Date): Day[] {
  return bookableDates(now).filter((date) => date >= dayOf(now) || timesOn(date, now).length > 0);
}

/** The table itself or, if its time has gone, the first that hasn't. */
export function stillToCome(table: WantedTable, now: Date): WantedTable {
  const date = datesFrom(now).includes(table.date) ? table.date : dayOf(now);
  const times = timesOn(date, now);
  return {
    ...table,
    date,
    time: times.find((time) => time === table.time) ?? times[0] ?? table.time,
  };
}

/** "Tonight, 8 pm, 4 guests" */
export function tableLabel(table: WantedTable, now: Date): string {
  const { date, time, partySize } = table;
  const thisNight = tradingDay(now);
  const isTonight = date === thisNight && (time >= EVENING || time < NIGHT_ENDS);
  return t('search.table.wanted', {
    day: isTonight ? t('search.table.tonight') : nameOfDay(dayOf(wantedAt(table)), now),
    time: formatTime(time).replace(':00', ''),
    guests: t('common.guests', { count: partySize }),
  });
}
