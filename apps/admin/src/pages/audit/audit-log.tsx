import { auditApi, type AuditEntry } from '@aaiye/schemas/admin/audit';
import { ScrollText, X } from 'lucide-react';
import { type ReactNode } from 'react';
import { Link } from 'react-router';

import { useRows } from '@/api/queries';
import { type Column, DataTable } from '@/components/table/data-table';
import { useList } from '@/components/table/use-list';
import { ButtonLink } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { formatMoment } from '@/lib/dates';

import { EntryRecords } from './entry-records';

const COLUMNS: Column<AuditEntry>[] = [
  {
    heading: 'Who and when',
    cell: ({ admin, createdAt }) => (
      <div className="w-40 wrap-anywhere">
        {admin ? (
          <Link to={`?adminId=${admin.id}`} title="Show only their changes" className="link">
            {admin.name}
          </Link>
        ) : (
          <p className="font-semibold">A server command</p>
        )}
        <p className="text-ink-soft text-sm">{formatMoment(createdAt)}</p>
      </div>
    ),
  },
  {
    heading: 'What changed',
    cell: (entry) => (
      <div className="wrap-anywhere">
        <p className="font-semibold">{entry.what}</p>
        <EntryRecords entry={entry} />
      </div>
    ),
  },
];

export default function AuditLog(): ReactNode {
  const { query } = useList(auditApi.list.query);
  const rows = useRows(auditApi.list, { query });
  return (
    <Page
      title="Audit log"
      hint={`Everything that ${query.adminId ? 'this admin has' : 'admins have'} changed, newest first.`}
      actions={
        query.adminId && (
          <ButtonLink to="/audit" look="tinted" icon={X}>
            Show everyone
          </ButtonLink>
        )
      }
    >
      <div className="[&_td]:align-top [&_td:first-child]:w-0">
        <DataTable
          label="Audit log"
          columns={COLUMNS}
          rows={rows}
          empty={<EmptyState icon={ScrollText} title="Nothing has been changed yet" />}
        />
      </div>
    </Page>
  );
}
