import { formatCount } from '@aaiye/rules/format';
import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@aaiye/schemas/admin/import';

import { Refusal } from '../../core/errors';

/** A row that isn't empty, from a file of any format. */
export interface TableRow {
  /** The line of the file on which it starts, counted from 1. */
  line: number;
  cells: string[];
  /** Why it couldn't be divided into cells. */
  fault?: string;
  /** The text of a row with a fault. */
  written?: string;
}

/** The header is among the first so many rows. */
export const HEADER_WITHIN = 50;

export const WRONG_FORMAT =
  "The file can't be read. Save it as CSV UTF-8, or as an .xlsx workbook with no password.";

export function unusableFile(message: string): Refusal {
  return new Refusal(400, 'unusable_file', message);
}

export function checkSize(bytes: number): void {
  if (bytes <= MAX_IMPORT_BYTES) return;
  throw unusableFile(IMPORT_TOO_LARGE);
}

export function checkRowCount(count: number): void {
  if (count <= MAX_IMPORT_ROWS) return;
  throw unusableFile(
    `The file has more than ${formatCount(MAX_IMPORT_ROWS)} rows. Import it in parts.`,
  );
}
