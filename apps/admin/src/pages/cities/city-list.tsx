import { formatCount } from '@aaiye/rules/format';
import { adminCityApi, type CityRow } from '@aaiye/schemas/admin/city';
import { MapPin } from 'lucide-react';
import { type ReactNode } from 'react';
import { Link } from 'react-router';

import { useRows } from '@/api/queries';
import { type Column } from '@/components/table/data-table';
import { ListPage } from '@/components/table/list-page';
import { useList } from '@/components/table/use-list';
import { Badge } from '@/components/ui/notice';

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
    <ListPage
      title="Cities"
      noun="city"
      list={list}
      rows={rows}
      columns={COLUMNS}
      searchLabel="Search cities"
      empty={{
        icon: MapPin,
        title: 'No cities yet',
        hint: 'Add a city, and then its restaurants. An import makes its cities by itself.',
      }}
    />
  );
}
