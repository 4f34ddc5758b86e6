import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { Refusal } from '../../core/errors';
import { highest } from '../../core/lists';
import { matchColumns } from './columns';
import { findSheet, type Sheet } from './sheet';
import { HEADER_WITHIN, type TableRow, unusableFile, WRONG_FORMAT } from './table';

const MAX_UNPACKED_MEGABYTES = 100;
const MAX_CELLS = 10_000_000;

/** The unzipper gives each part only the room that it claims, so a false claim gains nothing. */
function checkUnpackedSize(bytes: Buffer): void {
  let total = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (/\.(xml|rels)$/.test(name)) total += originalSize;
      return false;
    },
  });
  if (total <= MAX_UNPACKED_MEGABYTES * 1024 * 1024) return;
  throw unusableFile(
    `The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save the list as CSV UTF-8, or import it in parts.`,
  );
}

/** The cells from A1 to a sheet's last row and column. */
function areaOf(xml: Uint8Array): number {
  const text = Buffer.from(xml.buffer, xml.byteOffset, xml.length).toString('latin1');
  let [height, width] = [0, 1];
  for (const [, letters = '', row] of text.matchAll(/\sr=["']([A-Z]*)(\d+)[^<>]*(?<!\/)>/g)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    [height, width] = [Math.max(height, Number(row)), Math.max(width, column)];
  }
  return height * width;
}

/** The reader fills in every empty cell, so one stray value far away would use up the memory. */
function checkArea(bytes: Buffer): void {
  const parts = Object.values(unzipSync(bytes, { filter: ({ name }) => name.endsWith('.xml') }));
  if (parts.reduce((cells, xml) => cells + areaOf(xml), 0) <= MAX_CELLS) return;
  throw unusableFile(
    'The workbook has cells far outside its list. Copy the list to a new workbook, and import that.',
  );
}

function tableOf(data: unknown[][]): TableRow[] {
  const textOf = (cell: unknown): string =>
    cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell ?? '');
  return data
    .map((cells, index) => ({ line: index + 1, cells: cells.map(textOf) }))
    .filter(({ cells }) => cells.some(Boolean));
}

async function readTables(bytes: Buffer): Promise<{ name: string; table: TableRow[] }[]> {
  try {
    checkUnpackedSize(bytes);
    checkArea(bytes);
    const sheets = await readXlsxFile(bytes);
    return sheets.map(({ sheet, data }) => ({ name: sheet, table: tableOf(data) }));
  } catch (error) {
    throw error instanceof Refusal ? error : unusableFile(WRONG_FORMAT);
  }
}

/** The fields that its header names count first, then its length, so a list beats its example. */
function listScore(table: TableRow[]): number {
  const top = table.slice(0, HEADER_WITHIN);
  const fields = Math.max(...top.map(({ cells }) => Object.keys(matchColumns(cells)).length));
  return fields * MAX_CELLS + table.length;
}

/** The sheet of a workbook that looks most like a list of restaurants. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet> {
  const filled = (await readTables(bytes)).filter(({ table }) => table.length);
  const best = highest(filled, ({ table }) => listScore(table));
  const others = filled.filter((each) => each !== best).map(({ name }) => name);
  return { ...findSheet(best?.table ?? []), name: best?.name, others };
}
