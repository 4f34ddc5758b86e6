import { formatCount } from '@aaiye/rules/format';
import { adminEventApi, type EventRow } from '@aaiye/schemas/admin/event';
import { Plus, Ticket } from 'lucide-react';
import { type ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

import { useRows } from '@/api/queries';
import { ChoiceFilter } from '@/components/table/choice-filter';
import { CityFilter } from '@/components/table/city-filter';
import { type Column, DataTable } from '@/components/table/data-table';
import { ArchivedFilter, Toolbar } from '@/components/table/toolbar';
import { useList } from '@/components/table/use-list';
import { ButtonLink } from '@/components/ui/button';
import { Badge } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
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
    cell: ({ id, title, category, memberOnly }) => (
      <>
        <Link to={id} className="link wrap-anywhere">
          {title}
        </Link>
        <p className="text-ink-soft text-[13px]">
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
  const { search } = useLocation();
  return (
    <Page
      title="Events"
      actions={
        <ButtonLink to="new" look="primary" icon={Plus}>
          New event
        </ButtonLink>
      }
    >
      <Toolbar list={list} label="Search events or venues">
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
      </Toolbar>
      <DataTable
        label="Events"
        columns={COLUMNS}
        rows={rows}
        list={list}
        empty={
          <EmptyState
            icon={Ticket}
            title={search ? 'No event matches' : 'No events coming up'}
            hint={
              list.query.when
                ? 'Add one, and its tickets go on sale at once.'
                : 'Add one, or change “Coming up” to see those that have ended.'
            }
          />
        }
      />
    </Page>
  );
}
