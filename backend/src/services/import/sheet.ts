import { commonest, highest } from '../../core/lists';
import { headerScore } from './columns';
import { checkRowCount, HEADER_WITHIN, type TableRow, unusableFile } from './table';

export interface Sheet {
  header: TableRow;
  rows: TableRow[];
  /** In a workbook, its name and those of the other sheets that aren't empty. */
  name?: string;
  others?: string[];
}

/** Finds the header, drops any titles above it, and marks the rows that don't fit under it. */
export function findSheet(table: TableRow[]): Sheet {
  const header = highest(table.slice(0, HEADER_WITHIN), ({ cells }) => headerScore(cells));
  if (!header) throw unusableFile('The file is empty.');
  const rows = table.slice(table.indexOf(header) + 1);
  checkRowCount(rows.length);

  const headers = header.cells;
  // Some programs end every row with a separator. In one row alone, it means shifted cells.
  const width = Math.max(headers.length, commonest(rows.map(({ cells }) => cells.length)) ?? 0);
  function faultIn(cells: string[]): string | undefined {
    if (cells.length > width || cells.slice(headers.length).some(Boolean)) {
      return 'More cells than the header has; put quotes around text that holds the separator';
    }
    if (headers.every((text, column) => cells[column] === text)) return 'Repeats the header';
  }
  function checked(row: TableRow): TableRow {
    const fault = !row.fault && faultIn(row.cells);
    return fault ? { ...row, fault, written: row.cells.join(' | ') } : row;
  }
  return { header, rows: rows.map(checked) };
}
