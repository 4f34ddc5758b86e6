import { adminFestivalApi, type FestivalRow } from '@aaiye/schemas/admin/festival';
import { PartyPopper } from 'lucide-react';
import { type ReactNode } from 'react';
import { Link } from 'react-router';

import { useRows } from '@/api/queries';
import { type Column } from '@/components/table/data-table';
import { ListPage } from '@/components/table/list-page';
import { ArchivedFilter } from '@/components/table/toolbar';
import { useList } from '@/components/table/use-list';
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
  return (
    <ListPage
      title="Festivals"
      noun="festival"
      list={list}
      rows={rows}
      columns={COLUMNS}
      searchLabel="Search festivals"
      filters={
        <>
          <RunStatusFilter list={list} />
          <ArchivedFilter list={list} />
        </>
      }
      empty={{
        icon: PartyPopper,
        title: 'No festivals yet',
        hint: 'A festival gathers bigger deals under a banner on Home. Add one, and then its offers.',
      }}
    />
  );
}
