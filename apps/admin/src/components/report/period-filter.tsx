import { CalendarRange } from 'lucide-react';
import { type ReactNode, useId } from 'react';

import { type List } from '@/components/table/use-list';
import { EmptyState } from '@/components/ui/states';

import { type PeriodChoice, PRESETS, readPeriod } from './periods';

interface Props {
  list: List<PeriodChoice>;
}

function DayInput({ list, end, label }: Props & { end: 'from' | 'to'; label: string }): ReactNode {
  const noteId = useId();
  const issue = readPeriod(list.query).error?.issues[0];
  const isWrong = issue?.path[0] === end;
  return (
    <div className="relative">
      <label className="flex items-center gap-2">
        <span className="text-sm font-semibold">{label}</span>
        <input
          type="date"
          max="2999-12-31"
          defaultValue={list.query[end]}
          onChange={(event) => list.set({ [end]: event.target.value })}
          aria-invalid={isWrong}
          aria-describedby={noteId}
          className="control w-40 rounded-full"
        />
      </label>
      <p
        id={noteId}
        aria-live="polite"
        className="text-bad absolute right-0 text-[13px] font-semibold whitespace-nowrap"
      >
        {isWrong && (issue.code === 'custom' ? issue.message : 'Enter a whole date')}
      </p>
    </div>
  );
}

export function PeriodFilter({ list }: Props): ReactNode {
  function choose(period: string): void {
    const dates = period in PRESETS ? undefined : readPeriod(list.query).data;
    list.set({ period, from: dates?.from, to: dates?.to });
  }
  return (
    <div className="flex flex-wrap gap-3">
      <select
        aria-label="Period"
        value={list.query.period}
        onChange={(event) => choose(event.target.value)}
        className="control w-44 rounded-full"
      >
        {Object.entries(PRESETS).map(([value, { label }]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
        <option value="dates">Choose dates</option>
      </select>
      {list.query.period === 'dates' && (
        <div className="flex flex-wrap gap-x-3 gap-y-5">
          <DayInput list={list} end="from" label="From" />
          <DayInput list={list} end="to" label="To" />
        </div>
      )}
    </div>
  );
}

export function NoPeriod(): ReactNode {
  return (
    <EmptyState
      icon={CalendarRange}
      title="Choose the first and last day"
      hint="Both are included, and they can be up to a year apart."
    />
  );
}
