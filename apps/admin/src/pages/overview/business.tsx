import { formatDay, formatPaise } from '@aaiye/rules/format';
import { CASHBACK_LIFE_DAYS } from '@aaiye/rules/payment';
import { type Figures, type Overview } from '@aaiye/schemas/admin/overview';
import { type ReactNode } from 'react';

import { Total, Totals } from '@/components/report/total';
import { type Column, Table } from '@/components/table/data-table';

import { DayChart } from './day-chart';
import { MEASURES } from './measures';

const FIGURE_COLUMNS = MEASURES.map(({ label, field, format }): Column<Figures> => ({
  heading: label,
  numeric: true,
  cell: (row) => format(row[field]),
}));

const CITY_COLUMNS: Column<Overview['cities'][number]>[] = [
  { heading: 'City', cell: ({ name }) => <span className="font-semibold">{name}</span> },
  ...FIGURE_COLUMNS,
];

const DAY_COLUMNS: Column<Overview['days'][number]>[] = [
  {
    heading: 'Day',
    cell: ({ day }) => <span className="whitespace-nowrap">{formatDay(day)}</span>,
  },
  ...FIGURE_COLUMNS,
];

export function Business({ totals, days, cities, outstandingCredit }: Overview): ReactNode {
  return (
    <>
      <Totals>
        {MEASURES.map((measure) => (
          <Total
            key={measure.field}
            label={measure.label}
            value={measure.format(totals[measure.field])}
            hint={measure.hint(totals)}
          >
            <DayChart days={days} measure={measure} />
          </Total>
        ))}
        <Total
          main
          label="Outstanding promo credit"
          value={formatPaise(outstandingCredit)}
          hint="Today, in every city"
        >
          <p className="text-ink-soft mt-3 text-sm">
            Diners can still spend this on bills and tickets, and we fund it. Cashback lapses{' '}
            {CASHBACK_LIFE_DAYS} days after it is earned.
          </p>
        </Total>
      </Totals>
      {cities.length > 0 && (
        <div className="flex flex-col gap-3 max-lg:text-[13px]">
          <h2 className="font-rounded text-lg font-bold tracking-tight">By city</h2>
          <Table label="By city" columns={CITY_COLUMNS} rows={cities} />
          <details>
            <summary className="link w-fit cursor-pointer py-3">Each day as a table</summary>
            <Table label="By day" columns={DAY_COLUMNS} rows={days} />
          </details>
        </div>
      )}
    </>
  );
}
