import { formatCount } from '@aaiye/rules/format';
import { type ColumnMatch, FIELD_LABELS, FIELDS } from '@aaiye/schemas/admin/import';

import { groupBy } from '../core/lists';
import { shorten } from '../services/import/cells';
import { countsOf, type ImportPlan } from '../services/import/plan';
import { type Remark } from '../services/import/row';
import { type Outcome, type RowPlan } from '../services/import/row-plan';
import { type Sheet } from '../services/import/sheet';
import { type TableRow } from '../services/import/table';

/** A reason with more rows than this shows a few of them, and then only line numbers. */
const NAMED_UP_TO = 20;
const EXAMPLES = 3;

type Finding = Pick<RowPlan, 'line' | 'name'> & Remark;

/** A file's text, kept short and unable to send commands to the terminal. */
function printable(text: string): string {
  return shorten(text).replace(/\p{Cc}/gu, ' ');
}

function wrap(text: string, indent: string): string[] {
  return (text.match(/\S.{0,90}(?:,(?= )|$)|\S+/g) ?? []).map((line) => indent + line);
}

function section(title: string, lines: string[]): string[] {
  return lines.length ? [[title, ...lines].join('\n')] : [];
}

/** "2-5, 9" */
function lineRanges(findings: Finding[]): string {
  const ranges: { from: number; to: number }[] = [];
  for (const { line } of findings) {
    const last = ranges.at(-1);
    if (last?.to === line - 1) last.to = line;
    else ranges.push({ from: line, to: line });
  }
  return ranges.map(({ from, to }) => (from === to ? from : `${from}-${to}`)).join(', ');
}

function describeFinding({ line, name, detail = '' }: Finding): string {
  const parts = [...new Set([name, detail])].filter(Boolean).map(printable);
  return [`    line ${line}`, ...parts].join(': ');
}

function byReason(rows: RowPlan[], kind: 'remark' | 'hoursRemark'): string[] {
  const findings = rows.flatMap(({ line, name, [kind]: remark }) =>
    remark ? { line, name, ...remark } : [],
  );
  return [...groupBy(findings, ({ reason }) => reason)].flatMap(([reason, group]) => {
    const named = group.length > NAMED_UP_TO ? group.slice(0, EXAMPLES) : group;
    const others = group.slice(named.length);
    return [
      `  ${reason} (${formatCount(group.length)})`,
      ...named.map(describeFinding),
      ...(others.length ? wrap(`and lines ${lineRanges(others)}`, '    ') : []),
    ];
  });
}

function describeColumns({ cells }: TableRow, columns: ColumnMatch): string[] {
  const used = Object.values(columns);
  const unused = cells.filter((text, column) => text && !used.includes(column)).map(printable);
  return [
    ...FIELDS.flatMap((field) => {
      const header = cells[columns[field] ?? -1];
      return header ? `  ${FIELD_LABELS[field].padEnd(13)}from "${printable(header)}"` : [];
    }),
    ...(unused.length ? wrap(`Not imported: ${unused.join(', ')}`, '  ') : []),
  ];
}

function describeCities({ cities }: ImportPlan): string[] {
  const namesOf = (change: string): string[] => {
    const changed = cities.filter((city) => city.change === change);
    const names = changed.map(
      (city) => `${printable(city.name)} (${formatCount(city.rows.length)})`,
    );
    return wrap(names.sort().join(', '), '  ');
  };
  const hidden = cities.filter(({ centre }) => !centre).map(({ name }) => `  ${printable(name)}`);
  return [
    ...section('New cities', namesOf('created')),
    ...section('Cities that now have a centre', namesOf('centred')),
    ...section('Cities hidden from diners until they are given a centre in the console', hidden),
  ];
}

function summary(saved: ImportPlan): string[] {
  const { rows, listed, drafts, unchanged, refused } = countsOf(saved);
  const withoutHours = saved.rows.filter((row) => row.hoursRemark).length;
  const line = (count: number, what: string): string =>
    `${formatCount(count).padStart(10)}  ${what}`;
  return section(`Rows read: ${formatCount(rows)}`, [
    line(listed, 'listed'),
    line(drafts, 'saved as drafts'),
    line(unchanged, 'unchanged, as they are here already'),
    line(refused, 'refused'),
    ...(withoutHours
      ? [`Of those saved, ${formatCount(withoutHours)} had hours that were left out.`]
      : []),
  ]);
}

/** The totals come last, where they stay in view however long the rest is. */
export function importReport(
  { header, name, others = [] }: Sheet,
  columns: ColumnMatch,
  saved: ImportPlan,
): string {
  const remarksOn = (outcome: Outcome): string[] =>
    byReason(
      saved.rows.filter((row) => row.outcome === outcome),
      'remark',
    );
  return [
    ...section(
      `Only the sheet "${printable(name ?? '')}" was read. Left out:`,
      wrap(others.map(printable).join(', '), '  '),
    ),
    ...section(`Columns (header on line ${header.line})`, describeColumns(header, columns)),
    ...section('Refused', remarksOn('refused')),
    ...section('Drafts, hidden from diners until they have a position', remarksOn('draft')),
    ...section('Mended', remarksOn('listed')),
    ...section('Unchanged', remarksOn('unchanged')),
    ...section('Saved without their hours', byReason(saved.rows, 'hoursRemark')),
    ...describeCities(saved),
    ...summary(saved),
  ].join('\n\n');
}
