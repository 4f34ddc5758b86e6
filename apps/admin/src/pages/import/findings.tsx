import { formatCount } from '@aaiye/rules/format';
import { type Finding } from '@aaiye/schemas/admin/import';
import { ChevronDown } from 'lucide-react';
import { type ReactNode } from 'react';

import { type Column, Table } from '@/components/table/data-table';
import { Badge } from '@/components/ui/notice';

type Row = Finding['firstRows'][number];

const KINDS: Record<Finding['kind'], ReactNode> = {
  refused: <Badge tone="bad">Refused</Badge>,
  draft: <Badge tone="caution">Draft</Badge>,
  hours: <Badge tone="caution">No hours</Badge>,
  listed: <Badge tone="good">Listed</Badge>,
  unchanged: <Badge>Unchanged</Badge>,
};

const COLUMNS: Column<Row>[] = [
  { heading: 'Line', cell: ({ line }) => <span className="tabular-nums">{line}</span> },
  { heading: 'Restaurant', cell: ({ name }) => name },
];
const DETAIL: Column<Row> = { heading: 'In the file', cell: ({ detail }) => detail };

/** One reason, which opens to show its rows. */
export function FindingRows({ kind, reason, count, firstRows }: Finding): ReactNode {
  const columns = firstRows.some(({ name, detail }) => detail && detail !== name)
    ? [...COLUMNS, DETAIL]
    : COLUMNS;
  const needsMending = kind !== 'listed' && kind !== 'unchanged';
  return (
    <details className="group border-t">
      <summary className="hover:bg-well/50 flex min-h-12 cursor-pointer items-center gap-3 py-2">
        <span className="w-24 shrink-0">{KINDS[kind]}</span>
        <span className="flex-1">{reason}</span>
        <span className="font-semibold tabular-nums">{formatCount(count)}</span>
        <ChevronDown size={18} className="text-ink-soft shrink-0 group-open:rotate-180" />
      </summary>
      <div className="flex flex-col gap-2 pb-4 text-sm *:max-h-80">
        <Table label={reason} columns={columns} rows={firstRows} />
        {count > firstRows.length && (
          <p className="text-ink-soft">
            The first {firstRows.length} of {formatCount(count)}.
            {needsMending && ' Download the rows to mend to see them all.'}
          </p>
        )}
      </div>
    </details>
  );
}
