import { type Time, timeAt } from './time';

const NAMED = /^(?:12(?:[:.]00)?\s*)?(noon|midnight)$/;
const CLOCK = /^(\d{1,2})(?:[:.\s]?([0-5]\d))?\s*(?:([ap])\.?\s?(?:m\.?)?)?$/;

/** Every time that typed text could mean: one for "7.30pm" or "1930", and two for "7:30". */
export function readingsOfTime(typed: string): Time[] {
  const text = typed.trim().toLowerCase();
  const name = NAMED.exec(text)?.[1];
  if (name) return [name === 'noon' ? '12:00' : '00:00'];

  const [, hours, minutes = '0', half] = CLOCK.exec(text) ?? [];
  if (!hours) return [];
  const hour = Number(hours);
  const minute = Number(minutes);
  if (hour > 23) return hour === 24 && minute === 0 && !half ? ['00:00'] : [];

  const candidates = hour >= 1 && hour <= 12 ? [hour % 12, (hour % 12) + 12] : [hour];
  return candidates
    .filter((each) => !half || half === (each < 12 ? 'a' : 'p'))
    .map((each) => timeAt(each * 60 + minute));
}
