import { adminFestivalApi, type FestivalRow } from '@aaiye/schemas/admin/festival';
import { PartyPopper, Plus } from 'lucide-react';
import { type ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

import { useRows } from '@/api/queries';
import { type Column, DataTable } from '@/components/table/data-table';
import { ArchivedFilter, Toolbar } from '@/components/table/toolbar';
import { useList } from '@/components/table/use-list';
import { ButtonLink } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { counted } from '@/lib/counted';
import { formatDate } from '@/lib/dates';
import { RunStatus, RunStatusFilter } from '@/pages/offers/run-status';

const COLUMNS: Column<FestivalRow>[] = [
  {
    heading: 'Festival',
    sort: 'name',
    cell: ({ id, name }) => (
      <Link to={id} className="link wrap-anywhere">
        {name}
      </Link>
    ),
  },
  {
    heading: 'First day',
    sort: 'startDate',
    cell: ({ startDate }) => <span className="whitespace-nowrap">{formatDate(startDate)}</span>,
  },
  { heading: 'Last day', minor: true, cell: ({ endDate }) => formatDate(endDate) },
  {
    heading: 'Status',
    cell: ({ status, startDate }) => <RunStatus status={status} startsOn={startDate} />,
  },
  {
    heading: 'Offers',
    numeric: true,
    cell: ({ id, offers }) => (
      <Link to={`/offers?festivalId=${id}`} className="link">
        {counted(offers, 'offer')}
      </Link>
    ),
  },
];

export default function FestivalList(): ReactNode {
  const list = useList(adminFestivalApi.list.query);
  const rows = useRows(adminFestivalApi.list, { query: list.query });
  const { search } = useLocation();
  return (
    <Page
      title="Festivals"
      actions={
        <ButtonLink to="new" look="primary" icon={Plus}>
          New festival
        </ButtonLink>
      }
    >
      <Toolbar list={list} label="Search festivals">
        <RunStatusFilter list={list} />
        <ArchivedFilter list={list} />
      </Toolbar>
      <DataTable
        label="Festivals"
        columns={COLUMNS}
        rows={rows}
        list={list}
        empty={
          <EmptyState
            icon={PartyPopper}
            title={search ? 'No festival matches' : 'No festivals yet'}
            hint="A festival gathers bigger deals under a banner on Home. Add one, and then its offers."
          />
        }
      />
    </Page>
  );
}
