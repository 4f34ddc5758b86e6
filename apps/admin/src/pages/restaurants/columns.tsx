import { formatRupees } from '@aaiye/rules/format';
import { type RestaurantRow } from '@aaiye/schemas/admin/restaurant';
import { Link } from 'react-router';

import { type Column } from '@/components/table/data-table';
import { Badge } from '@/components/ui/notice';

import { STATUSES, statusOf } from './statuses';

export const COLUMNS: Column<RestaurantRow>[] = [
  {
    heading: 'Restaurant',
    sort: 'name',
    cell: ({ id, name, locality, cityName }) => (
      <div className="wrap-anywhere">
        <Link to={id} className="link">
          {name}
        </Link>
        <p className="text-ink-soft text-[13px]">
          {[locality, cityName].filter(Boolean).join(', ')}
        </p>
      </div>
    ),
  },
  {
    heading: 'Cuisines',
    minor: true,
    cell: ({ cuisines }) => <p className="line-clamp-2 max-w-64">{cuisines.join(', ')}</p>,
  },
  {
    heading: 'Status',
    cell: (row) => {
      const { label, tone } = STATUSES[statusOf(row)];
      return <Badge tone={tone}>{label}</Badge>;
    },
  },
  {
    heading: 'For two',
    sort: 'costForTwo',
    numeric: true,
    cell: ({ costForTwo }) => (costForTwo > 0 ? formatRupees(costForTwo) : '–'),
  },
];

export function tickColumn(
  shown: string[],
  ticked: string[],
  onChange: (ticked: string[]) => void,
): Column<RestaurantRow> {
  const tick = (ids: string[], isOn: boolean): void =>
    onChange([...ticked.filter((id) => !ids.includes(id)), ...(isOn ? ids : [])]);
  return {
    heading: (
      <input
        type="checkbox"
        aria-label="Tick all shown"
        className="block size-5"
        checked={shown.every((id) => ticked.includes(id))}
        onChange={({ target }) => tick(shown, target.checked)}
      />
    ),
    cell: ({ id, name }) => (
      <input
        type="checkbox"
        aria-label={`Tick ${name}`}
        className="block size-5"
        checked={ticked.includes(id)}
        onChange={({ target }) => tick([id], target.checked)}
      />
    ),
  };
}
