import { formatCount } from '@aaiye/rules/format';
import { type ImportedCity, type ImportReport } from '@aaiye/schemas/admin/import';
import { type ReactNode } from 'react';
import { Link } from 'react-router';

import { type Column, Table } from '@/components/table/data-table';
import { Badge } from '@/components/ui/notice';
import { Panel } from '@/components/ui/page';

const COLUMNS: Column<ImportedCity>[] = [
  {
    heading: 'City',
    cell: ({ name, isNew, hasCentre }) => (
      <span className="flex flex-wrap items-center gap-2">
        <span className="font-semibold">{name}</span>
        {isNew && <Badge tone="good">New</Badge>}
        {!hasCentre && <Badge tone="caution">Needs a centre</Badge>}
      </span>
    ),
  },
  { heading: 'Listed', numeric: true, cell: ({ listed }) => formatCount(listed) },
  { heading: 'Drafts', numeric: true, cell: ({ drafts }) => formatCount(drafts) },
];

function nextSteps({ cityId, name, hasCentre, listed, drafts }: ImportedCity): ReactNode {
  const link = (label: string, to: string): ReactNode => (
    <Link to={to} aria-label={`${label}: ${name}`} className="link">
      {label}
    </Link>
  );
  return (
    <span className="flex flex-wrap gap-x-5 gap-y-1">
      {!hasCentre && link('Set the centre', `/cities/${cityId}`)}
      {listed > 0 && link('Set hours and slots', `/restaurants?cityId=${cityId}&status=unbookable`)}
      {drafts > 0 && link('Finish the drafts', `/restaurants?cityId=${cityId}&status=draft`)}
    </span>
  );
}

export function ReportCities({
  report: { cities, cityCount },
  isDone,
}: {
  report: ImportReport;
  isDone: boolean;
}): ReactNode {
  if (!cityCount) return null;
  return (
    <Panel
      title="Cities"
      hint={
        cityCount > cities.length && `The largest ${cities.length} of ${formatCount(cityCount)}.`
      }
    >
      <Table
        label="Cities"
        columns={isDone ? [...COLUMNS, { heading: 'What next', cell: nextSteps }] : COLUMNS}
        rows={cities}
      />
    </Panel>
  );
}
