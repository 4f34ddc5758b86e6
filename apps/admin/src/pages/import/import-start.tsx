import { adminImportApi, type UploadRow } from '@aaiye/schemas/admin/import';
import { type ReactNode } from 'react';
import { Link } from 'react-router';

import { useAnswer } from '@/api/queries';
import { type Column, Table } from '@/components/table/data-table';
import { Badge } from '@/components/ui/notice';
import { Page, Panel } from '@/components/ui/page';
import { QueryView } from '@/components/ui/states';
import { formatMoment } from '@/lib/dates';

import { FileDrop } from './file-drop';
import { isWorking, POLL_MS } from './progress';

const STATUSES: Record<UploadRow['status'], ReactNode> = {
  checking: <Badge>Being checked</Badge>,
  ready: <Badge tone="caution">Not imported yet</Badge>,
  importing: <Badge>Importing</Badge>,
  done: <Badge tone="good">Imported</Badge>,
  failed: <Badge tone="bad">Refused</Badge>,
};

const COLUMNS: Column<UploadRow>[] = [
  {
    heading: 'File',
    cell: ({ id, fileName }) => (
      <Link to={id} className="link wrap-anywhere">
        {fileName}
      </Link>
    ),
  },
  { heading: 'Uploaded', cell: ({ createdAt }) => formatMoment(createdAt) },
  { heading: 'Status', cell: ({ status }) => STATUSES[status] },
];

export default function ImportStart(): ReactNode {
  const latest = useAnswer(
    adminImportApi.list,
    {},
    {
      refetchInterval: ({ state }) => state.data?.items.some(isWorking) && POLL_MS,
    },
  );
  return (
    <Page
      title="Import"
      hint="Add restaurants from a spreadsheet. You see what will happen before anything is saved."
    >
      <FileDrop />
      <QueryView query={latest}>
        {({ items }) =>
          items.length > 0 && (
            <Panel title="Recent files" hint="Each is kept for a day.">
              <Table label="Recent files" columns={COLUMNS} rows={items} />
            </Panel>
          )
        }
      </QueryView>
    </Page>
  );
}
