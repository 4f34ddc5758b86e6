import {
  type Finding,
  type ImportedCity,
  type ImportReport,
  MAX_IMPORT_COLUMNS,
  type SheetOutline,
} from '@aaiye/schemas/admin/import';

import { groupBy } from '../../core/lists';
import { shorten, tidy } from './cells';
import { countsOf, type ImportPlan } from './plan';
import { type Remark } from './row';
import { type RowPlan } from './row-plan';
import { type Sheet } from './sheet';

// What the console shows of a file, which stays small however long the file is.

const SAMPLES = { each: 3, withinRows: 200 };
const ROWS_NAMED = 50;
const CITIES_NAMED = 200;
const KINDS: Finding['kind'][] = ['refused', 'draft', 'hours', 'listed', 'unchanged'];

export function outlineOf({ name, others = [], header, rows }: Sheet): SheetOutline {
  const top = rows.slice(0, SAMPLES.withinRows).filter(({ fault }) => !fault);
  const columns = header.cells.slice(0, MAX_IMPORT_COLUMNS).map((text, column) => {
    const values = top.map(({ cells }) => shorten(tidy(cells[column] ?? ''))).filter(Boolean);
    return { header: shorten(text), samples: [...new Set(values)].slice(0, SAMPLES.each) };
  });
  return { name, others, headerLine: header.line, rows: rows.length, columns };
}

function findingsOf(kind: Finding['kind'], all: RowPlan[]): Finding[] {
  const usual = { reason: kind === 'listed' ? 'New to Aaiye' : 'Imported before' };
  const remarkOn = (row: RowPlan): Remark =>
    (kind === 'hours' ? row.hoursRemark : row.remark) ?? usual;
  const rows = all.filter((row) => (kind === 'hours' ? row.hoursRemark : row.outcome === kind));
  return [...groupBy(rows, (row) => remarkOn(row).reason)]
    .map(([reason, group]) => ({
      kind,
      reason,
      count: group.length,
      firstRows: group.slice(0, ROWS_NAMED).map((row) => ({
        line: row.line,
        name: shorten(row.name),
        detail: shorten(remarkOn(row).detail ?? ''),
      })),
    }))
    .sort((a, b) => b.count - a.count);
}

function describeCity(city: ImportPlan['cities'][number]): ImportedCity {
  const { listed, drafts } = countsOf(city);
  const { id: cityId, name, change, centre } = city;
  return { cityId, name, isNew: change === 'created', hasCentre: !!centre, listed, drafts };
}

export function reportOf(plan: ImportPlan): ImportReport {
  const cities = plan.cities.toSorted((a, b) => b.rows.length - a.rows.length);
  return {
    counts: countsOf(plan),
    findings: KINDS.flatMap((kind) => findingsOf(kind, plan.rows)),
    cityCount: cities.length,
    cities: cities.slice(0, CITIES_NAMED).map(describeCity),
    rowsToMend: plan.rows.filter(({ toMend }) => toMend).length,
  };
}
