import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isOpenAt, nextChangeAfter } from './hours';
import { instantAt, minutesOf, timeAt } from './time';

const march = (dayAndTime) => new Date(`2027-03-${dayAndTime.replace(' ', 'T')}+05:30`);

test.each([
  ['Friday 01:00', '12 01:00', false],
  ['Friday 17:59', '12 17:59', false],
  ['Friday 18:00', '12 18:00', true],
  ['Saturday 01:00', '13 01:00', true],
  ['Saturday 02:00', '13 02:00', false],
  ['Saturday 19:00', '13 19:00', false],
])('open only on Friday from 18:00 to 02:00, at %s', (_, when, isOpen) => {
  expect(isOpenAt([{ day: 5, open: '18:00', close: '02:00' }], march(when))).toBe(isOpen);
});

test('a day with two spans is shut between them', () => {
  const hours = [
    { day: 5, open: '12:00', close: '15:00' },
    { day: 5, open: '19:00', close: '23:00' },
  ];
  const answers = ['12 14:59', '12 15:00', '12 19:00'].map((when) => isOpenAt(hours, march(when)));
  expect(answers).toEqual([true, false, true]);
});

test('closing at the opening time means 24 hours, from Saturday into Sunday too', () => {
  const hours = [{ day: 6, open: '06:00', close: '06:00' }];
  expect(isOpenAt(hours, march('14 05:59'))).toBe(true);
  expect(isOpenAt(hours, march('14 06:00'))).toBe(false);
});

test('any hours agree with walking the clock from each opening to its closing', () => {
  const SUNDAY = '2027-03-07';
  const WEEK = 7 * 1440;
  const times = fc.nat(23).map((hour) => timeAt(hour * 60));
  const spans = fc.array(fc.record({ day: fc.nat(6), open: times, close: times }));
  const week = Array.from({ length: WEEK / 60 }, (_, hour) => hour * 60);
  fc.assert(
    fc.property(spans, (hours) => {
      const walked = new Set();
      for (const { day, open, close } of hours) {
        let minute = day * 1440 + minutesOf(open);
        do {
          walked.add(minute % WEEK);
          minute += 60;
        } while (timeAt(minute) !== close);
      }
      const open = week.filter((minute) => isOpenAt(hours, instantAt(SUNDAY, minute)));
      expect(open).toEqual(week.filter((minute) => walked.has(minute)));
    }),
  );
});

test.each([
  ['closes after midnight', [[5, '18:00', '02:00']], '12 23:00', '13 02:00'],
  ['opens again in a week', [[5, '12:00', '15:00']], '12 15:00', '19 12:00'],
  [
    'runs on into the next span',
    [
      [5, '18:00', '00:00'],
      [6, '00:00', '03:00'],
    ],
    '12 19:00',
    '13 03:00',
  ],
])('the next change of a place that %s', (_, spans, when, change) => {
  const hours = spans.map(([day, open, close]) => ({ day, open, close }));
  expect(nextChangeAfter(hours, march(when))).toEqual(march(change));
});

test('a place that never closes, or never opens, has no next change', () => {
  const always = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '06:00', close: '06:00' }));
  expect(nextChangeAfter(always, march('12 10:00'))).toBeNull();
  expect(nextChangeAfter([], march('12 10:00'))).toBeNull();
});
