import { type OpeningSpan } from '@aaiye/rules/hours';
import { schedule } from '@aaiye/schemas/schedule';

import { type Reading } from './cells';
import {
  DAY_LIST,
  EVERY_DAY,
  plainHours,
  readDays,
  readSpans,
  type Span,
  SPAN_LIST,
} from './hours-words';

const CUT_OFF = { problem: 'The hours are cut off' };
const UNREADABLE = { problem: "The hours can't be read" };
const UNCLEAR_TIME = { problem: 'A time in the hours is unclear; give each am or pm' };
const UNCLEAR_DAYS = { problem: "It isn't clear which hours go with which days" };

const MAX_LENGTH = 1000;
const PHRASE = new RegExp(`(${DAY_LIST})|(${SPAN_LIST})|closed`, 'g');

/** Days, or the times that go with them. "Closed" has an empty list of spans. */
interface Phrase {
  days?: number[];
  spans?: Span[];
}

/** Times with no days hold all week, or all week but for a day off: "9am-5pm, closed Monday". */
function withImpliedDays(phrases: Phrase[], text: string): Phrase[] {
  const [first, ...rest] = phrases;
  if (!first?.spans) return phrases;
  const daysOff = rest.flatMap(({ days = [] }) => days);
  const hasDayOff =
    rest.length === 2 && daysOff.length <= 2 && /[a-z] closed|closed\W+[a-z]/.test(text);
  if (rest.length && !hasDayOff) return phrases;
  return [first, { days: EVERY_DAY.filter((day) => !daysOff.includes(day)) }, ...rest];
}

/** Pairs each list of days with the times beside it. A day that isn't named is closed. */
function weekOf(phrases: Phrase[]): Reading<OpeningSpan[]> {
  const week = new Map<number, Span[]>();
  for (let index = 0; index < phrases.length; index += 2) {
    const { days, spans } = { ...phrases[index], ...phrases[index + 1] };
    if (!days || !spans || days.some((day) => week.has(day))) return UNCLEAR_DAYS;
    for (const day of days) week.set(day, spans);
  }
  const value = EVERY_DAY.flatMap((day) => (week.get(day) ?? []).map((span) => ({ day, ...span })));
  return value.length && schedule.shape.hours.safeParse(value).success ? { value } : UNREADABLE;
}

/** Opening hours as people write them. Every word must be understood, or none is used. */
export function readHours(cell: string): Reading<OpeningSpan[]> {
  if (!cell) return { value: [] };
  if (/\.\.\.|…/.test(cell)) return CUT_OFF;
  if (cell.length > MAX_LENGTH) return UNREADABLE;
  if (cell.lastIndexOf('(') > cell.lastIndexOf(')')) return CUT_OFF;
  const text = plainHours(cell);
  if (/[^-\s,;:.&|/()]/.test(text.replace(PHRASE, ''))) return UNREADABLE;

  const phrases = [...text.matchAll(PHRASE)].map(([, days, spans = '']): Phrase =>
    days ? { days: readDays(days) } : { spans: readSpans(spans) },
  );
  if (phrases.some(({ days, spans }) => !days && !spans)) return UNCLEAR_TIME;
  return weekOf(withImpliedDays(phrases, text));
}
