import { formatCount } from '@aaiye/rules/format';
import { adminRestaurantApi } from '@aaiye/schemas/admin/restaurant';
import { type RestaurantChoice } from '@aaiye/schemas/admin/schedule';
import { Clock, FileSpreadsheet, UtensilsCrossed } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useNavigate } from 'react-router';

import { useRows } from '@/api/queries';
import { ChoiceFilter } from '@/components/table/choice-filter';
import { CityFilter } from '@/components/table/city-filter';
import { ListPage } from '@/components/table/list-page';
import { useList } from '@/components/table/use-list';
import { Button, ButtonLink } from '@/components/ui/button';

import { COLUMNS, tickColumn } from './columns';
import { STATUSES } from './statuses';

const STATUS_CHOICES = Object.fromEntries(
  Object.entries(STATUSES).map(([status, { label }]) => [status, label]),
);

export default function RestaurantList(): ReactNode {
  const navigate = useNavigate();
  const list = useList(adminRestaurantApi.list.query);
  const rows = useRows(adminRestaurantApi.list, { query: list.query });
  // Ticks outlast a search, so that restaurants can be gathered from several.
  const [ticked, setTicked] = useState<string[]>([]);

  const { q, cityId, status } = list.query;
  const shown = rows.data?.map(({ id }) => id) ?? [];
  const hasTicks = ticked.length > 0;
  const choice: RestaurantChoice = hasTicks ? { ids: ticked } : { filter: { q, cityId, status } };

  return (
    <ListPage
      title="Restaurants"
      noun="restaurant"
      actions={
        <ButtonLink to="/import" icon={FileSpreadsheet} className="max-lg:hidden">
          Import a sheet
        </ButtonLink>
      }
      list={list}
      rows={rows}
      columns={[tickColumn(shown, ticked, setTicked), ...COLUMNS]}
      searchLabel="Search by name or locality"
      filters={
        <>
          <CityFilter list={list} />
          <ChoiceFilter
            list={list}
            name="status"
            label="Status"
            unset="All but archived"
            choices={STATUS_CHOICES}
          />
        </>
      }
      empty={{
        icon: UtensilsCrossed,
        title: 'No restaurants yet',
        hint: 'Add one, or import a whole city from a spreadsheet.',
      }}
    >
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
    </ListPage>
  );
}
