import { formatCount } from '@aaiye/rules/format';
import { adminEventApi, type EventRow } from '@aaiye/schemas/admin/event';
import { Ticket } from 'lucide-react';
import { type ReactNode } from 'react';
import { Link } from 'react-router';

import { useRows } from '@/api/queries';
import { ChoiceFilter } from '@/components/table/choice-filter';
import { CityFilter } from '@/components/table/city-filter';
import { type Column } from '@/components/table/data-table';
import { ListPage } from '@/components/table/list-page';
import { ArchivedFilter } from '@/components/table/toolbar';
import { useList } from '@/components/table/use-list';
import { Badge } from '@/components/ui/notice';
import { formatMoment } from '@/lib/dates';

import { CATEGORIES } from './categories';

const STATUSES: Record<EventRow['status'], ReactNode> = {
  onSale: <Badge tone="good">On sale</Badge>,
  soldOut: <Badge tone="gold">Sold out</Badge>,
  started: <Badge tone="caution">Started</Badge>,
  ended: <Badge>Ended</Badge>,
  cancelled: <Badge tone="bad">Cancelled</Badge>,
  archived: <Badge>Archived</Badge>,
};

const total = ({ tiers }: EventRow, of: 'sold' | 'seats'): string =>
  formatCount(tiers.reduce((sum, tier) => sum + tier[of], 0));

const COLUMNS: Column<EventRow>[] = [
  {
    heading: 'Event',
    sort: 'title',
    cell: ({ id, title, cityName, category, memberOnly }) => (
      <>
        <Link to={id} className="link wrap-anywhere">
          {title}
        </Link>
        <p className="text-ink-soft text-[13px]">
          <span className="lg:hidden">{cityName} · </span>
          {CATEGORIES[category]}
          {memberOnly && ' · Members only'}
        </p>
      </>
    ),
  },
  {
    heading: 'Where',
    minor: true,
    cell: ({ cityName, venue, onlineOnly }) => (
      <>
        {cityName}
        <p className="text-ink-soft max-w-48 truncate text-[13px]">
          {onlineOnly ? 'Online' : venue}
        </p>
      </>
    ),
  },
  {
    heading: 'Starts',
    sort: 'startsAt',
    cell: ({ startsAt }) => (
      <p className="max-lg:w-24 lg:whitespace-nowrap">{formatMoment(startsAt)}</p>
    ),
  },
  { heading: 'Status', cell: ({ status }) => STATUSES[status] },
  {
    heading: 'Sold',
    numeric: true,
    cell: (event) => `${total(event, 'sold')} of ${total(event, 'seats')}`,
  },
];

export default function EventList(): ReactNode {
  const list = useList(adminEventApi.list.query);
  const rows = useRows(adminEventApi.list, { query: list.query });
  return (
    <ListPage
      title="Events"
      noun="event"
      list={list}
      rows={rows}
      columns={COLUMNS}
      searchLabel="Search events or venues"
      filters={
        <>
          <CityFilter list={list} />
          <ChoiceFilter
            list={list}
            name="category"
            label="Category"
            unset="All categories"
            choices={CATEGORIES}
          />
          <ChoiceFilter
            list={list}
            name="when"
            label="When"
            unset="Coming up"
            choices={{ past: 'Ended', any: 'Any date' }}
          />
          <ArchivedFilter list={list} />
        </>
      }
      empty={{
        icon: Ticket,
        title: 'No events coming up',
        hint: 'Add one, or change “Coming up” to see those that have ended.',
      }}
    />
  );
}
