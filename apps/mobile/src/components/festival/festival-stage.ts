import { type Day } from '@aaiye/rules/time';
import { type Festival } from '@aaiye/schemas/festival';

export type Stage = 'coming' | 'running' | 'lastDay' | 'ended';

export function stageOf({ startDate, endDate }: Festival, today: Day): Stage {
  if (today < startDate) return 'coming';
  if (today > endDate) return 'ended';
  return today === endDate ? 'lastDay' : 'running';
}
