import { formatPaise } from '@aaiye/rules/format';
import { formatShortCode } from '@aaiye/rules/short-code';
import { adminStatementApi, type StatementLine } from '@aaiye/schemas/admin/statement';
import { type InputOf } from '@aaiye/schemas/endpoint';
import { ReceiptIndianRupee } from 'lucide-react';
import { type ReactNode } from 'react';

import { useRows } from '@/api/queries';
import { type Column, DataTable } from '@/components/table/data-table';
import { Badge } from '@/components/ui/notice';
import { EmptyState } from '@/components/ui/states';
import { formatMoment } from '@/lib/dates';

function Receipt({ kind, receiptCode, refundReason }: StatementLine): ReactNode {
  return (
    <>
      <span className="mr-2 font-semibold whitespace-nowrap">{formatShortCode(receiptCode)}</span>{' '}
      {kind === 'refund' && <Badge tone="bad">Refund</Badge>}
      <p className="text-ink-soft max-w-56 text-[13px] wrap-anywhere">{refundReason}</p>
    </>
  );
}

const PART = { numeric: true, minor: true };

const COLUMNS: Column<StatementLine>[] = [
  { heading: 'When', cell: ({ at }) => formatMoment(at) },
  { heading: 'Receipt', cell: (line) => <Receipt {...line} /> },
  { ...PART, heading: 'Bill', cell: ({ billAmount }) => formatPaise(billAmount) },
  { ...PART, heading: 'Discount', cell: ({ discount }) => formatPaise(discount) },
  { ...PART, heading: 'Paid by diner', cell: ({ payable }) => formatPaise(payable) },
  { ...PART, heading: 'Promo credit', cell: ({ promoUsed }) => formatPaise(promoUsed) },
  {
    heading: 'Owed',
    numeric: true,
    cell: ({ owed }) => <span className="font-semibold">{formatPaise(owed)}</span>,
  },
];

export function StatementLines(input: InputOf<typeof adminStatementApi.lines>): ReactNode {
  return (
    <DataTable
      label="Payments and refunds"
      columns={COLUMNS}
      rows={useRows(adminStatementApi.lines, input)}
      empty={
        <EmptyState
          icon={ReceiptIndianRupee}
          title="Nothing to settle"
          hint="No bill was paid or refunded here on these days. Try another period."
        />
      }
    />
  );
}
