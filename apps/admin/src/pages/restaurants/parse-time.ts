import { type Time } from '@aaiye/rules/time';
import { readingsOfTime } from '@aaiye/rules/typed-time';

export function parseTime(typed: string): Time | { problem: string } {
  const [time, other] = readingsOfTime(typed);
  if (other) return { problem: 'Add am or pm' };
  return time ?? { problem: 'Type a time like 7:30 pm' };
}
