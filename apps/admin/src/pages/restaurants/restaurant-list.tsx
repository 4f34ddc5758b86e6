import { formatCount } from '@aaiye/rules/format';
import { adminRestaurantApi } from '@aaiye/schemas/admin/restaurant';
import { type RestaurantChoice } from '@aaiye/schemas/admin/schedule';
import { Clock, FileSpreadsheet, Plus, UtensilsCrossed } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useNavigate } from 'react-router';

import { useRows } from '@/api/queries';
import { CityFilter } from '@/components/table/city-filter';
import { DataTable } from '@/components/table/data-table';
import { Toolbar } from '@/components/table/toolbar';
import { useList } from '@/components/table/use-list';
import { Button, ButtonLink } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';

import { COLUMNS, tickColumn } from './columns';
import { STATUSES } from './statuses';

export default function RestaurantList(): ReactNode {
  const navigate = useNavigate();
  const list = useList(adminRestaurantApi.list.query);
  const rows = useRows(adminRestaurantApi.list, { query: list.query });
  // Ticks outlast a search, so that restaurants can be gathered from several.
  const [ticked, setTicked] = useState<string[]>([]);

  const { q, cityId, status } = list.query;
  const isNarrowed = Boolean(q || cityId || status);
  const shown = rows.data?.map(({ id }) => id) ?? [];
  const hasTicks = ticked.length > 0;
  const choice: RestaurantChoice = hasTicks ? { ids: ticked } : { filter: { q, cityId, status } };

  return (
    <Page
      title="Restaurants"
      actions={
        <>
          <ButtonLink to="/import" icon={FileSpreadsheet} className="max-lg:hidden">
            Import a sheet
          </ButtonLink>
          <ButtonLink to="new" look="primary" icon={Plus}>
            New restaurant
          </ButtonLink>
        </>
      }
    >
      <Toolbar list={list} label="Search by name or locality">
        <CityFilter list={list} />
        <select
          aria-label="Status"
          value={status ?? ''}
          onChange={(event) => list.set({ status: event.target.value })}
          className="control w-44 rounded-full"
        >
          <option value="">All but archived</option>
          {Object.entries(STATUSES).map(([value, { label }]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </Toolbar>
      {(hasTicks || shown.length > 0) && (
        <div className="bg-page sticky top-0 z-10 -my-2 flex items-center gap-2 py-2">
          <p role="status" className="text-ink-soft flex-1">
            {hasTicks ? `${formatCount(ticked.length)} ticked` : 'Tick rows to change only some.'}
          </p>
          {hasTicks && <Button onClick={() => setTicked([])}>Untick all</Button>}
          <Button
            look="tinted"
            icon={Clock}
            onClick={() => navigate('schedules', { state: choice })}
          >
            Set hours and slots for {hasTicks ? 'these' : 'all that match'}
          </Button>
        </div>
      )}
      <div className="[&_th:first-child]:w-10">
        <DataTable
          label="Restaurants"
          columns={[tickColumn(shown, ticked, setTicked), ...COLUMNS]}
          rows={rows}
          list={list}
          empty={
            <EmptyState
              icon={UtensilsCrossed}
              title={isNarrowed ? 'No restaurant matches' : 'No restaurants yet'}
              hint={
                isNarrowed
                  ? 'Try fewer words, or another city or status.'
                  : 'Add one, or import a whole city from a spreadsheet.'
              }
            />
          }
        />
      </div>
    </Page>
  );
}
