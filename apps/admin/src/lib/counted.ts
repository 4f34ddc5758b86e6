import { formatCount } from '@aaiye/rules/format';

/** "1 ticket", "1,200 tickets" */
export function counted(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
