import { formatCount } from '@aaiye/rules/format';

import { Refusal } from '../../core/errors';

/** A row that isn't empty, from a file of any format. */
export interface TableRow {
  /** The line of the file on which it starts, counted from 1. */
  line: number;
  cells: string[];
  /** Why it couldn't be divided into cells. */
  fault?: string;
}

const MAX_MEGABYTES = 20;
export const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const MAX_ROWS = 100_000;
/** The header is among the first so many rows. */
export const HEADER_WITHIN = 50;

export function unusableFile(message: string): Refusal {
  return new Refusal(400, 'unusable_file', message);
}

export function checkSize(bytes: number): void {
  if (bytes <= MAX_BYTES) return;
  throw unusableFile(`The file is larger than ${MAX_MEGABYTES} MB. Import it in parts.`);
}

export function checkRowCount(count: number): void {
  if (count <= MAX_ROWS) return;
  throw unusableFile(`The file has more than ${formatCount(MAX_ROWS)} rows. Import it in parts.`);
}
