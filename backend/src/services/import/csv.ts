import { CsvError, type Options, parse } from 'csv-parse/sync';

import { highest } from '../../core/lists';
import { headerScore } from './columns';
import { checkRowCount, HEADER_WITHIN, type TableRow } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const STRAY_QUOTE = 'A quotation mark is out of place';

function separatorOf(lines: string[]): string {
  const top = lines.filter((line) => line.trim()).slice(0, HEADER_WITHIN);
  const scoreOf = (separator: string): number =>
    Math.max(...top.map((line) => headerScore(line.split(separator))));
  return highest(SEPARATORS, scoreOf) ?? ',';
}

/** The parser's complaint, if it has one. Records before it have gone to `on_record`. */
function tryParse(input: Buffer | string, options: Options): CsvError | undefined {
  try {
    parse(input, options);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return error;
  }
}

/** Two stray quotes are valid CSV: one cell that holds all the rows between them. */
function areWholeRows(lines: string[], separator: string, width: number): boolean {
  const widthOf = (line: string): number => line.replace(/"[^"]*"/g, '').split(separator).length;
  return width > 2 && lines.every((line) => !line.trim() || widthOf(line) === width);
}

/** Bytes that aren't UTF-8 arrive in their cell as U+FFFD. A malformed line spoils only itself. */
export function readCsv(bytes: Uint8Array): TableRow[] {
  const lines = new TextDecoder().decode(bytes).split(/\r\n|\r|\n/);
  const source = Buffer.from(lines.join('\n'));
  const separator = separatorOf(lines);
  const rows: TableRow[] = [];
  let linesRead = 0;
  let bytesRead = 0;

  function take(lineCount: number, cells: string[], fault?: string): void {
    if (fault || cells.some((cell) => cell.trim()))
      rows.push({ line: linesRead + 1, cells, fault, written: fault && lines[linesRead] });
    checkRowCount(rows.length - HEADER_WITHIN);
    bytesRead += Buffer.byteLength(lines.slice(linesRead, linesRead + lineCount).join('\n')) + 1;
    linesRead += lineCount;
  }

  function takeRecord(cells: string[]): undefined {
    const spanned = lines.slice(linesRead, linesRead + cells.join().split('\n').length);
    if (
      spanned.length > 1 &&
      areWholeRows(spanned, separator, rows.at(-1)?.cells.length || cells.length)
    ) {
      take(1, [], STRAY_QUOTE);
      for (const line of spanned.slice(1, -1)) take(1, line.replaceAll('""', '').split(separator));
      take(1, [], STRAY_QUOTE);
    } else {
      take(spanned.length, cells);
    }
  }

  const options: Options = {
    delimiter: separator,
    record_delimiter: '\n',
    relax_column_count: true,
    trim: true,
    on_record: takeRecord,
  };
  // The parser stops at a malformed line, so it is started again on the next.
  for (;;) {
    const error = tryParse(source.subarray(bytesRead), options);
    if (!error) return rows;
    // A quote inside an unquoted cell, as in 12" Pizza, is only text.
    const isRead =
      error.code === 'INVALID_OPENING_QUOTE' &&
      !tryParse(lines[linesRead] ?? '', { ...options, relax_quotes: true });
    if (!isRead) take(1, [], STRAY_QUOTE);
  }
}
