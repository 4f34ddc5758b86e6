import { formatCount } from '@aaiye/rules/format';
import { adminCityApi, type CityRow } from '@aaiye/schemas/admin/city';
import { MapPin, Plus } from 'lucide-react';
import { type ReactNode } from 'react';
import { Link } from 'react-router';

import { useRows } from '@/api/queries';
import { type Column, DataTable } from '@/components/table/data-table';
import { Toolbar } from '@/components/table/toolbar';
import { useList } from '@/components/table/use-list';
import { ButtonLink } from '@/components/ui/button';
import { Badge } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';

function statusOf({ active, lat }: CityRow): ReactNode {
  if (!active) return <Badge>Archived</Badge>;
  return lat === null ? (
    <Badge tone="caution">Needs a centre</Badge>
  ) : (
    <Badge tone="good">Live</Badge>
  );
}

const COLUMNS: Column<CityRow>[] = [
  {
    heading: 'City',
    sort: 'name',
    cell: ({ id, name }) => (
      <Link to={id} className="link">
        {name}
      </Link>
    ),
  },
  {
    heading: 'Centre',
    minor: true,
    cell: ({ lat, lng }) => lat !== null && `${lat.toFixed(4)}, ${lng?.toFixed(4)}`,
  },
  { heading: 'Status', cell: statusOf },
  {
    heading: 'Restaurants',
    sort: 'restaurants',
    numeric: true,
    cell: ({ restaurants }) => formatCount(restaurants),
  },
];

export default function CityList(): ReactNode {
  const list = useList(adminCityApi.list.query);
  const rows = useRows(adminCityApi.list, { query: list.query });
  return (
    <Page
      title="Cities"
      actions={
        <ButtonLink to="new" look="primary" icon={Plus}>
          New city
        </ButtonLink>
      }
    >
      <Toolbar list={list} label="Search cities" />
      <DataTable
        label="Cities"
        columns={COLUMNS}
        rows={rows}
        list={list}
        empty={
          <EmptyState
            icon={MapPin}
            title={list.query.q ? 'No city matches' : 'No cities yet'}
            hint="Add a city, and then its restaurants. An import makes its cities by itself."
          />
        }
      />
    </Page>
  );
}
