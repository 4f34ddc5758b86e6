import { formatTime } from '@aaiye/rules/format';
import { timeAt } from '@aaiye/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readHours } from './hours';

/** Each span with the days that have it: `{ '09:00-17:00': '12345' }`. */
function daysBySpan(text) {
  const days = {};
  for (const { day, open, close } of readHours(text).value) {
    days[`${open}-${close}`] = `${days[`${open}-${close}`] ?? ''}${day}`;
  }
  return days;
}
const ALL = '0123456';

test.each([
  ['', {}],
  ['12noon – 3pm, 7:15pm – 12midnight (Mon-Sun)', { '12:00-15:00': ALL, '19:15-00:00': ALL }],
  ['Closed (Mon),1pm – 12:30am (Tue-Sun)', { '13:00-00:30': '023456' }],
  ['8am – 4pm (Tue, Thu), 24 Hours (Fri-Mon)', { '08:00-16:00': '24', '00:00-00:00': '0156' }],
  ['Open 24x7', { '00:00-00:00': ALL }],
  ['Monday to Friday: 9.30 A.M. to 5 P.M.; Sat & Sun closed', { '09:30-17:00': '12345' }],
  ['11:00-12:30 and 18:00-01:00 daily', { '11:00-12:30': ALL, '18:00-01:00': ALL }],
  ['noon till midnight (Tuesday closed)', { '12:00-00:00': '013456' }],
  ['9am-5pm, closed on Sundays', { '09:00-17:00': '123456' }],
])('reads "%s"', (text, expected) => expect(daysBySpan(text)).toEqual(expected));

test.each([
  ['9am – 5pm (Mon, Tue)...', 'cut off'],
  ['9am – 5pm (Mon, Tue', 'cut off'],
  ['7 - 11pm', 'am or pm'],
  ['9:00-5:00', 'am or pm'],
  ['10:00-11:00', 'am or pm'],
  ['11am-11am', 'am or pm'],
  ['18:00-25:00', 'unclear'],
  ['9am – 5pm (Mon-Fri), (Sat)', 'which days'],
  ['9am – 5pm (Sat, Sun), Closed', 'which days'],
  ['9am – 5pm (Mon-Sun), Closed (Mon)', 'which days'],
  ['9am – 5pm except holidays', "can't be read"],
  ['Closed', "can't be read"],
])('does not guess at "%s"', (text, problem) => expect(readHours(text).problem).toContain(problem));

test('every span that the app shows reads back', () => {
  const times = fc.uniqueArray(fc.nat(1439).map(timeAt), { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(times, ([open, close]) => {
      const { value } = readHours(`${formatTime(open)} – ${formatTime(close)} (Wed)`);
      expect(value).toEqual([{ day: 3, open, close }]);
    }),
  );
});
