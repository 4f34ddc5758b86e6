import { formatMobile } from '@aaiye/rules/phone';
import { ERASE_AFTER_DAYS } from '@aaiye/rules/privacy';
import { dayOf } from '@aaiye/rules/time';
import { adminDeletionApi, type DeletionRequest } from '@aaiye/schemas/admin/deletion';
import { UserRoundX } from 'lucide-react';
import { type ReactNode } from 'react';
import { Link } from 'react-router';

import { useRows } from '@/api/queries';
import { type Column, DataTable } from '@/components/table/data-table';
import { Badge } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { formatDate, today } from '@/lib/dates';

const dateOf = (instant: string): ReactNode => (
  <span className="whitespace-nowrap">{formatDate(dayOf(new Date(instant)))}</span>
);

const COLUMNS: Column<DeletionRequest>[] = [
  {
    heading: 'Person',
    cell: ({ id, name, phone }) => (
      <>
        <Link to={`/support/people/${id}`} className="link wrap-anywhere">
          {name || 'No name given'}
        </Link>
        <p className="text-ink-soft text-[13px] whitespace-nowrap">{formatMobile(phone)}</p>
      </>
    ),
  },
  { heading: 'Asked on', minor: true, cell: ({ requestedAt }) => dateOf(requestedAt) },
  { heading: 'Erases on', cell: ({ erasesAt }) => dateOf(erasesAt) },
  { heading: 'Due by', cell: ({ dueAt }) => dateOf(dueAt) },
  {
    heading: 'Status',
    cell: ({ erasesAt }) =>
      dayOf(new Date(erasesAt)) < today() ? (
        <Badge tone="caution">Running late</Badge>
      ) : (
        <Badge tone="good">On time</Badge>
      ),
  },
];

export default function DeletionList(): ReactNode {
  const rows = useRows(adminDeletionApi.list, { query: {} });
  return (
    <Page
      title="Deletions"
      hint={`These accounts are already closed. Each is erased by itself ${ERASE_AFTER_DAYS} days after the request, and then leaves this list. If one is running late, tell whoever runs the server.`}
    >
      <DataTable
        label="Open deletion requests"
        columns={COLUMNS}
        rows={rows}
        empty={
          <EmptyState
            icon={UserRoundX}
            title="No open requests"
            hint="People ask in the app, with Delete my data on their profile."
          />
        }
      />
    </Page>
  );
}
