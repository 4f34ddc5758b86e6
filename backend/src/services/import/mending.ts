import { type ColumnMatch, type Field, FIELD_LABELS, FIELDS } from '@aaiye/schemas/admin/import';

import { csvFile } from '../../core/csv';
import { type ImportPlan } from './plan';
import { type Row } from './row';

/** These have a column to be typed into, even if the file had none. */
const ALWAYS: Field[] = ['city', 'lat', 'lng', 'hours'];

/** Under the standard headers and with its city named, so that it imports with nothing to match. */
export function rowsToMend(rows: Row[], plan: ImportPlan, columns: ColumnMatch): File {
  const fields = FIELDS.filter((field) => field in columns || ALWAYS.includes(field));
  const labels = fields.map((field) => FIELD_LABELS[field]);
  const lines = rows.flatMap(({ line, text, written }, index) => {
    const toMend = plan.rows[index]?.toMend;
    if (!toMend) return [];
    // Cells that may have shifted stay out of the fields, where they could pass as sound.
    const cells = fields.map((field) => (written ? '' : text[field]));
    return [[...cells, toMend, line, written ?? '']];
  });
  return csvFile('rows-to-mend.csv', [
    [...labels, 'What to mend', 'Line', 'Unreadable row as written'],
    ...lines,
  ]);
}
