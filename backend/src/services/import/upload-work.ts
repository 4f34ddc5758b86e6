import { type Upload } from '@aaiye/schemas/admin/import';

import { type DataContext } from '../../core/context';
import { found, Refusal } from '../../core/errors';
import {
  findUpload,
  readUploadedFile,
  recordProblem,
  recordProgress,
  recordResult,
  type UploadResult,
} from '../../queries/import/uploads';
import { gapsIn, matchColumns } from './columns';
import { readSheet } from './file';
import { rowsToMend } from './mending';
import { type ImportPlan, planImport } from './plan';
import { outlineOf, reportOf } from './report';
import { readRows, type Row } from './row';
import { saveImport } from './save';

/** There are no rows until the columns are matched well enough to read them. */
async function readUpload(
  { db }: DataContext,
  upload: Upload,
): Promise<UploadResult & { rows?: Row[] }> {
  const sheet = await readSheet(await readUploadedFile(db, upload.id));
  const choice = upload.choice ?? { columns: matchColumns(sheet.header.cells), city: null };
  const rows = gapsIn(choice) ? undefined : readRows(sheet, choice.columns, choice.city ?? '');
  return { sheet: outlineOf(sheet), choice, rows };
}

async function takeStep(ctx: DataContext, upload: Upload): Promise<void> {
  const { rows, ...read } = await readUpload(ctx, upload);
  if (!rows) return recordResult(ctx.db, upload, read);

  const resultOf = async (plan: ImportPlan): Promise<UploadResult> => ({
    ...read,
    report: reportOf(plan),
    toMend: Buffer.from(await rowsToMend(rows, plan, read.choice.columns).arrayBuffer()),
  });
  if (upload.status !== 'importing') {
    return recordResult(ctx.db, upload, await resultOf(await planImport(ctx, rows)));
  }
  // The result is saved with the restaurants. Progress goes outside, where others can see it.
  await ctx.db.transaction(async (db) => {
    const saved = await saveImport({ ...ctx, db }, rows, (count, total) =>
      recordProgress(ctx.db, upload, Math.floor((100 * count) / total)),
    );
    await recordResult(db, upload, await resultOf(saved));
  });
}

/** Previews or imports an upload. It keeps a processor busy, so the server never calls it itself. */
export async function workOnUpload(ctx: DataContext, id: string): Promise<void> {
  const upload = found(await findUpload(ctx.db, id), 'import');
  // The importer of a server that died may have finished it meanwhile.
  if (upload.status !== 'checking' && upload.status !== 'importing') return;
  try {
    await takeStep(ctx, upload);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await recordProblem(ctx.db, upload, error.message);
  }
}
