import { adminOfferApi, type OfferRow } from '@aaiye/schemas/admin/offer';
import { BadgePercent } from 'lucide-react';
import { type ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

import { useRows } from '@/api/queries';
import { ChoiceFilter } from '@/components/table/choice-filter';
import { CityFilter } from '@/components/table/city-filter';
import { type Column } from '@/components/table/data-table';
import { ListPage } from '@/components/table/list-page';
import { ArchivedFilter } from '@/components/table/toolbar';
import { useList } from '@/components/table/use-list';
import { formatDate } from '@/lib/dates';

import { OfferScope } from './offer-scope';
import { daysOf, headlineOf, OFFER_TYPES } from './offer-words';
import { RunStatus, RunStatusFilter } from './run-status';

const dateColumn = (heading: string, sort: 'validFrom' | 'validTo'): Column<OfferRow> => ({
  heading,
  sort,
  minor: true,
  cell: (offer) => <span className="whitespace-nowrap">{formatDate(offer[sort])}</span>,
});

const COLUMNS: Column<OfferRow>[] = [
  {
    heading: 'Offer',
    cell: (offer) => (
      <>
        <Link to={offer.id} className="link whitespace-nowrap">
          {headlineOf(offer)}
        </Link>
        <p className="text-ink-soft line-clamp-2 max-w-xs text-[13px] wrap-anywhere">
          {[offer.festivalName, daysOf(offer), offer.description].filter(Boolean).join(' · ')}
        </p>
      </>
    ),
  },
  {
    heading: 'Restaurant',
    sort: 'restaurantName',
    cell: ({ restaurantName, cityName }) => (
      <>
        <p className="min-w-28 wrap-anywhere">{restaurantName}</p>
        <p className="text-ink-soft text-[13px]">{cityName}</p>
      </>
    ),
  },
  dateColumn('First day', 'validFrom'),
  dateColumn('Last day', 'validTo'),
  {
    heading: 'Status',
    cell: ({ status, startsOn, percent, requiresInAppPay, paysInApp }) => (
      <>
        <RunStatus status={status} startsOn={startsOn} />
        {percent !== null && requiresInAppPay && !paysInApp && (
          <p className="text-caution mt-0.5 text-[13px] font-semibold">In-app payment is off</p>
        )}
      </>
    ),
  },
];

export default function OfferList(): ReactNode {
  const list = useList(adminOfferApi.list.query);
  const rows = useRows(adminOfferApi.list, { query: list.query });
  const { search } = useLocation();
  return (
    <ListPage
      title="Offers"
      noun="offer"
      newPath={`new${search}`}
      list={list}
      rows={rows}
      columns={COLUMNS}
      searchLabel="Search offers or restaurants"
      filters={
        <>
          <CityFilter list={list} />
          <ChoiceFilter
            list={list}
            name="type"
            label="Type"
            unset="All types"
            choices={OFFER_TYPES}
          />
          <RunStatusFilter list={list} />
          <ArchivedFilter list={list} />
          <OfferScope list={list} by="festivalId" />
          <OfferScope list={list} by="restaurantId" />
        </>
      }
      empty={{
        icon: BadgePercent,
        title: 'No offers yet',
        hint: 'Add a discount, a buffet deal or a free dish at any restaurant.',
      }}
    />
  );
}
