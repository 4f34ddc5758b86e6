import { type Day } from '@aaiye/rules/time';
import { type OfferRow } from '@aaiye/schemas/admin/offer';
import { type ReactNode } from 'react';

import { ChoiceFilter } from '@/components/table/choice-filter';
import { type List } from '@/components/table/use-list';
import { Badge, type Tone } from '@/components/ui/notice';
import { formatDate } from '@/lib/dates';

type Status = OfferRow['status'];

const BADGES: Record<Exclude<Status, 'coming'>, [string, Tone]> = {
  running: ['Running', 'good'],
  ended: ['Ended', 'neutral'],
  archived: ['Archived', 'neutral'],
  never: ['No day to run on', 'bad'],
  restaurantHidden: ['Restaurant not live', 'caution'],
  festivalArchived: ['Festival archived', 'caution'],
};

export function RunStatus({ status, startsOn }: { status: Status; startsOn: Day }): ReactNode {
  if (status === 'coming') return <Badge tone="gold">Starts {formatDate(startsOn)}</Badge>;
  const [words, tone] = BADGES[status];
  return <Badge tone={tone}>{words}</Badge>;
}

export function RunStatusFilter({ list }: { list: List<{ status?: string }> }): ReactNode {
  return (
    <ChoiceFilter
      list={list}
      name="status"
      label="Status"
      unset="Any status"
      choices={{ running: 'Running', coming: 'Yet to start', ended: 'Ended' }}
    />
  );
}
