import { stringify } from 'csv-stringify/sync';

export type CsvRow = (string | number | null | undefined)[];

/**
 * A file that a spreadsheet opens correctly. Give amounts as numbers: text that starts like a
 * formula, a minus sign included, gets an apostrophe before it.
 */
export function csvFile(name: string, rows: CsvRow[]): File {
  const text = stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Some spreadsheets split on these too, which would let text start a cell of its own.
    quoted_match: /[;\t\r\n]/,
  });
  return new File([text], name, { type: 'text/csv; charset=utf-8' });
}
