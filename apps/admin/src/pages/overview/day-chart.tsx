import { formatDay } from '@aaiye/rules/format';
import { type Overview } from '@aaiye/schemas/admin/overview';
import { type ReactNode } from 'react';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';

import { type Measure } from './measures';

const AXIS = { tick: { fill: 'var(--inkSoft)' }, tickLine: false, axisLine: false };

export function DayChart({
  days,
  measure,
}: {
  days: Overview['days'];
  measure: Measure;
}): ReactNode {
  if (days.every((day) => day[measure.field] === 0)) {
    return (
      <p className="rounded-field bg-well text-ink-soft mt-3 grid h-36 place-items-center text-sm">
        None in this period
      </p>
    );
  }
  return (
    <BarChart
      responsive
      data={days}
      aria-label={`${measure.label} by day. The arrow keys read each day`}
      margin={{ top: 8 }}
      barCategoryGap="12%"
      className="mt-3 h-36 w-full text-xs"
    >
      <CartesianGrid vertical={false} stroke="var(--line)" />
      <XAxis
        {...AXIS}
        dataKey="day"
        height={22}
        minTickGap={24}
        tickFormatter={(day) => formatDay(day, 'd MMM')}
      />
      <YAxis
        {...AXIS}
        width="auto"
        tickCount={3}
        allowDecimals={false}
        tickFormatter={measure.abbreviate}
      />
      <Tooltip
        cursor={{ fill: 'var(--line)', stroke: 'none' }}
        isAnimationActive={false}
        content={({ label, payload: [point] }) => (
          <p role="status" className="rounded-tag bg-ink text-page px-3 py-1.5">
            {point && (
              <>
                {formatDay(String(label))}: <b>{measure.format(Number(point.value))}</b>
              </>
            )}
          </p>
        )}
      />
      <Bar
        dataKey={measure.field}
        fill="var(--action)"
        maxBarSize={28}
        radius={[3, 3, 0, 0]}
        isAnimationActive={false}
      />
    </BarChart>
  );
}
