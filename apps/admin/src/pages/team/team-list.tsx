import { formatMobile } from '@aaiye/rules/phone';
import { teamApi, type TeamMember } from '@aaiye/schemas/admin/team';
import { UsersRound } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';

import { useRows } from '@/api/queries';
import { type Column } from '@/components/table/data-table';
import { ListPage } from '@/components/table/list-page';
import { useList } from '@/components/table/use-list';
import { Badge } from '@/components/ui/notice';

const NAMED_RESTAURANTS = 2;

function workplacesOf({ restaurants }: TeamMember): string {
  const named = restaurants.slice(0, NAMED_RESTAURANTS).map(({ name }) => name);
  const others = restaurants.length - named.length;
  return named.join(', ') + (others ? ` and ${others} more` : '');
}

const COLUMNS: Column<TeamMember>[] = [
  {
    heading: 'Name',
    sort: 'name',
    cell: ({ id, name }) => (
      <Link to={id} className="link">
        {name || 'No name yet'}
      </Link>
    ),
  },
  {
    heading: 'Mobile',
    sort: 'phone',
    cell: ({ phone }) => (
      <span className="whitespace-nowrap tabular-nums">{formatMobile(phone)}</span>
    ),
  },
  {
    heading: 'Role',
    sort: 'admin',
    cell: ({ admin, restaurants, doors }) => (
      <div className="flex flex-wrap gap-1">
        {admin && <Badge tone="gold">Admin</Badge>}
        {restaurants.length > 0 && <Badge>Staff</Badge>}
        {doors > 0 && <Badge>Door staff</Badge>}
      </div>
    ),
  },
  { heading: 'Restaurants', cell: workplacesOf },
];

export default function TeamList(): ReactNode {
  const list = useList(teamApi.search.query);
  // Kept out of the address, since it may be a phone number.
  const [q, setQ] = useState('');
  const rows = useRows(teamApi.search, { query: list.query, body: { q } });
  return (
    <ListPage
      title="Staff and admins"
      noun="team member"
      list={{
        query: { ...list.query, q },
        set: (changes) => ('q' in changes ? setQ(String(changes.q)) : list.set(changes)),
      }}
      rows={rows}
      columns={COLUMNS}
      searchLabel="Search by name, number or restaurant"
      empty={{ icon: UsersRound, title: 'Nobody yet', hint: 'Add them by their mobile number.' }}
    />
  );
}
