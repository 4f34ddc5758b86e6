import { expect, test } from 'vitest';

import { formatTime } from './format';
import { MINUTES_PER_DAY, timeAt } from './time';
import { readingsOfTime } from './typed-time';

test.each([
  ['7pm', '19:00'],
  [' 7.30 P.M. ', '19:30'],
  ['730p', '19:30'],
  ['7 30 am', '07:30'],
  ['7:30\u202fPM', '19:30'],
  ['19:30', '19:30'],
  ['1930', '19:30'],
  ['19:30 pm', '19:30'],
  ['12 am', '00:00'],
  ['12:15pm', '12:15'],
  ['0:30', '00:30'],
  ['24:00', '00:00'],
  ['12 noon', '12:00'],
  ['Midnight', '00:00'],
])('%j is %s', (typed, time) => {
  expect(readingsOfTime(typed)).toEqual([time]);
});

test.each([
  ['7', ['07:00', '19:00']],
  ['07:30', ['07:30', '19:30']],
  ['12:00', ['00:00', '12:00']],
])('%j could be either half of the day', (typed, times) => {
  expect(readingsOfTime(typed)).toEqual(times);
});

test.each(['', 'dinner', '25:00', '24:30', '7:60 pm', '7.5', '19:30 am', '0 pm', '7-11 pm'])(
  '%j is not a time',
  (typed) => {
    expect(readingsOfTime(typed)).toEqual([]);
  },
);

test('every time reads back as it is shown', () => {
  const times = Array.from({ length: MINUTES_PER_DAY }, (_, minute) => timeAt(minute));
  expect(times.flatMap((time) => readingsOfTime(formatTime(time)))).toEqual(times);
});
