import { rangeOf } from '@aaiye/rules/hours';
import { type Time, timeAt } from '@aaiye/rules/time';
import { type Schedule } from '@aaiye/schemas/schedule';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const NOT_MONDAY = [0, 2, 3, 4, 5, 6];
const SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4];
const FRIDAY_AND_SATURDAY = [5, 6];

const SLOT_MINUTES = 30;
const LAST_SEATING_MINUTES = 60;

function timetable(
  ...openings: [days: number[], open: Time, close: Time][]
): Pick<Schedule, 'hours' | 'slots'> {
  const hours = openings.flatMap(([days, open, close]) =>
    days.map((day) => ({ day, open, close })),
  );
  const slots = hours.map(rangeOf).flatMap(({ from, to }) => {
    const length = (to - LAST_SEATING_MINUTES - from) / SLOT_MINUTES + 1;
    return Array.from({ length }, (_, index) => timeAt(from + index * SLOT_MINUTES));
  });
  return { hours, slots: [...new Set(slots)] };
}

export const TIMETABLES = {
  allDay: timetable([EVERY_DAY, '11:30', '23:30']),
  noonTillLate: timetable([EVERY_DAY, '12:00', '01:30']),
  lunchAndDinner: timetable([EVERY_DAY, '12:00', '15:30'], [EVERY_DAY, '19:00', '23:30']),
  closedMondays: timetable([NOT_MONDAY, '12:30', '15:30'], [NOT_MONDAY, '19:00', '23:00']),
  fromBreakfast: timetable([EVERY_DAY, '07:30', '22:30']),
  daytime: timetable([NOT_MONDAY, '09:00', '21:00']),
  evenings: timetable(
    [SUNDAY_TO_THURSDAY, '17:00', '00:30'],
    [FRIDAY_AND_SATURDAY, '17:00', '01:30'],
  ),
  roundTheClock: timetable([EVERY_DAY, '00:00', '00:00']),
};
