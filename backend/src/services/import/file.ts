import { readCsv } from './csv';
import { findSheet, type Sheet } from './sheet';
import { checkSize, unusableFile, WRONG_FORMAT } from './table';
import { readWorkbook } from './xlsx';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** The list in a CSV file or an xlsx workbook, whatever the file is called. */
export async function readSheet(bytes: Buffer): Promise<Sheet> {
  checkSize(bytes.length);
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE)
    return readWorkbook(bytes);
  const sheet = findSheet(readCsv(bytes));
  const { cells, written = cells.join() } = sheet.header;
  if (written.includes('\0')) throw unusableFile(WRONG_FORMAT);
  return sheet;
}
