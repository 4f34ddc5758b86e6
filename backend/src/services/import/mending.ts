import { type ColumnMatch, type Field, FIELD_LABELS, FIELDS } from '@aaiye/schemas/admin/import';

import { csvFile } from '../../core/csv';
import { batchesOf } from '../../core/lists';
import { BATCH_SIZE, type ImportPlan } from './plan';
import { type Row } from './row';

/** These have a column to be typed into, even if the file had none. */
const ALWAYS: Field[] = ['city', 'lat', 'lng', 'hours'];
const NOTES = ['What to mend', 'Line', 'Unreadable row as written'];
const BYTE_ORDER_MARK_SIZE = 3;

/** Under the standard headers and with its city named, so that it imports with nothing to match. */
export function rowsToMend(rows: Row[], plan: ImportPlan, columns: ColumnMatch): Blob {
  const fields = FIELDS.filter((field) => field in columns || ALWAYS.includes(field));
  const labels = fields.map((field) => FIELD_LABELS[field]);
  const faulty = rows.flatMap((row, index) => {
    const toMend = plan.rows[index]?.toMend;
    return toMend ? { row, toMend } : [];
  });

  // Written all at once, a long file takes many times its size in memory.
  const parts = Array.from(batchesOf(faulty, BATCH_SIZE), (batch) => {
    const lines = batch.map(({ row: { line, text, written }, toMend }) => {
      // Cells that may have shifted stay out of the fields, where they could pass as sound.
      const cells = fields.map((field) => (written ? '' : text[field]));
      return [...cells, toMend, line, written];
    });
    return csvFile('rows', lines).slice(BYTE_ORDER_MARK_SIZE);
  });
  return new Blob([csvFile('header', [[...labels, ...NOTES]]), ...parts]);
}
