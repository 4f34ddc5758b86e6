import { setImmediate as nextTurn } from 'node:timers/promises';

import { stringify } from 'csv-stringify/sync';

export type CsvRow = (string | number | null | undefined)[];

const BYTE_ORDER_MARK = '\uFEFF';

function textOf(rows: CsvRow[]): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    escape_formulas: true,
    // Some spreadsheets split on these too, which would let text start a cell of its own.
    quoted_match: /[;\t\r\n]/,
  });
}

function fileOf(name: string, parts: string[]): File {
  return new File([BYTE_ORDER_MARK, ...parts], name, { type: 'text/csv; charset=utf-8' });
}

/**
 * A file that a spreadsheet opens correctly. Give amounts as numbers: text that starts like a
 * formula, a minus sign included, gets an apostrophe before it.
 */
export function csvFile(name: string, rows: CsvRow[]): File {
  return fileOf(name, [textOf(rows)]);
}

/** The same, a batch at a time so that other requests get their turn. */
export async function longCsvFile(name: string, batches: Iterable<CsvRow[]>): Promise<File> {
  const parts: string[] = [];
  for (const rows of batches) parts.push(await nextTurn(textOf(rows)));
  return fileOf(name, parts);
}
