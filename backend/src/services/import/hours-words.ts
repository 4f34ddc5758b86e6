import { type OpeningSpan } from '@aaiye/rules/hours';
import { type Time, timeAt } from '@aaiye/rules/time';

// The two things that opening hours are written with: lists of days, and spans of time.

export type Span = Pick<OpeningSpan, 'open' | 'close'>;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const DAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const DAY = String.raw`(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:days?)?\b`;
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const TIME = String.raw`\d{1,2}(?:[:.]\d\d(?::00)?)?(?: ?[ap]m)?`;
const SPAN = `(?:${TIME}-${TIME}|all-hours)`;

const listOf = (item: string): string => `${item}(?:[ ,;&/]+${item})*`;
export const DAY_LIST = listOf(DAY_RANGE);
export const SPAN_LIST = listOf(SPAN);

/** One spelling for each thing that people write in several ways. */
export function plainHours(text: string): string {
  return text
    .toLowerCase()
    .replace(/([ap])\.m\b\.?/g, '$1m')
    .replace(/(?:12([:.]\d\d)? ?)?noon/g, '12$1pm')
    .replace(/(?:12([:.]\d\d)? ?)?midnight/g, '12$1am')
    .replace(/\b24 ?(hours|hrs|[x×/] ?7)/g, 'all-hours')
    .replace(/\b(daily|every ?day|all days)\b/g, 'sun-sat')
    .replace(/\b(open|from|on|hrs)\b/g, '')
    .replace(/\band\b/g, '&')
    .replace(/ ?([-–—−]|\b(to|till|until)\b) ?/g, '-');
}

/** A range may pass the end of the week, as Fri-Mon does. */
export function readDays(list: string): number[] {
  return [...list.matchAll(new RegExp(DAY_RANGE, 'g'))].flatMap(([range]) => {
    const [from = 0, to = from] = range.split('-').map((day) => DAY_NAMES.indexOf(day.slice(0, 3)));
    return EVERY_DAY.filter((day) => (day - from + 7) % 7 <= (to - from + 7) % 7);
  });
}

function readTime(text: string): Time | undefined {
  const [hour = 0, minute = 0] = text.match(/\d+/g)?.map(Number) ?? [];
  if (minute > 59) return undefined;
  if (text.endsWith('m')) {
    const afternoon = text.endsWith('pm') ? 12 : 0;
    return hour <= 12 ? timeAt(((hour % 12) + afternoon) * 60 + minute) : undefined;
  }
  return hour < 24 || (hour === 24 && !minute) ? timeAt(hour * 60 + minute) : undefined;
}

const ONLY_ON_24_HOUR_CLOCK = /(?<![\d:.])(00|1[3-9]|2[0-4])[:.]\d\d/;

function readSpan(text: string, list: string): Span | undefined {
  if (text === 'all-hours') return { open: '00:00', close: '00:00' };
  const ends = text.split('-');
  const [open, close] = ends.map(readTime);
  // "11am-11am" is more often a slip for 11pm than a day and a night.
  if (!open || !close || (open === close && open !== '00:00')) return undefined;
  const isOn24HourClock =
    ends.every((end) => /[:.]\d\d$/.test(end)) &&
    (ONLY_ON_24_HOUR_CLOCK.test(list) || (open < close ? /^0/ : /-0[0-4]/).test(text));
  return isOn24HourClock || ends.every((end) => end.endsWith('m')) ? { open, close } : undefined;
}

/** Nothing, if any time is impossible or could be either morning or evening. */
export function readSpans(list: string): Span[] | undefined {
  const spans = [...list.matchAll(new RegExp(SPAN, 'g'))].map(([span]) => readSpan(span, list));
  return spans.every((span) => span !== undefined) ? spans : undefined;
}
