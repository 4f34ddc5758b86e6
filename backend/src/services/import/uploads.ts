import { type ImportChoice, type Upload, type UploadRow } from '@aaiye/schemas/admin/import';

import { type Context } from '../../core/context';
import { conflict, found, invalid } from '../../core/errors';
import { ALLOW_LONG_WORK } from '../../core/timeouts';
import { noteChange } from '../../queries/audit';
import {
  findRowsToMend,
  findUpload,
  findWaitingUpload,
  insertUpload,
  listLatestUploads,
  queueCheck,
  queueImport,
  recordProblem,
  tryLockUploads,
  type UploadStep,
} from '../../queries/import/uploads';
import { gapsIn } from './columns';

const LATEST = 20;
const STOPPED =
  'The work stopped part way, and nothing was saved. Try again, or import the file in parts.';

function refuseAsChanged(): never {
  throw conflict('import_changed', 'This import has changed since you saw it. Check it again');
}

export async function addUpload(ctx: Context, fileName: string, file: File): Promise<Upload> {
  return insertUpload(ctx.db, fileName, Buffer.from(await file.arrayBuffer()), ctx.clock.now());
}

export async function latestUploads({ db }: Context): Promise<{ items: UploadRow[] }> {
  return { items: await listLatestUploads(db, LATEST) };
}

export async function getUpload({ db }: Context, id: string): Promise<Upload> {
  return found(await findUpload(db, id), 'import');
}

export async function chooseColumns(
  ctx: Context,
  id: string,
  choice: ImportChoice,
): Promise<Upload> {
  await getUpload(ctx, id);
  const gaps = gapsIn(choice);
  if (gaps) throw invalid(gaps);
  return (await queueCheck(ctx.db, id, choice)) ?? refuseAsChanged();
}

export async function startImport(ctx: Context, previewed: UploadStep): Promise<Upload> {
  const { report } = await getUpload(ctx, previewed.id);
  return ctx.db.transaction(async (tx) => {
    const upload = (await queueImport(tx, previewed)) ?? refuseAsChanged();
    // Another process saves the rows, and the report is kept for only a day.
    const after = { file: upload.fileName, ...report?.counts };
    await noteChange(tx, { kind: 'import', id: upload.id, after });
    return upload;
  });
}

export async function getRowsToMend({ db }: Context, id: string): Promise<File> {
  const { csv } = found(await findRowsToMend(db, id), 'import');
  return new File([csv], 'rows-to-mend.csv', { type: 'text/csv' });
}

/** If a server dies at this, the upload is still waiting, and the next server starts it afresh. */
export async function advanceUploads({ db, log, importer }: Context): Promise<number> {
  if (!(await findWaitingUpload(db))) return 0;
  return db.transaction(async (tx) => {
    const step = (await tryLockUploads(tx)) && (await findWaitingUpload(tx));
    if (!step) return 0;
    await tx.run(ALLOW_LONG_WORK);
    try {
      log.info({ uploadId: step.id, ...(await importer(step.id)) }, 'Worked on an import');
    } catch (err) {
      log.error({ err, uploadId: step.id }, 'An import stopped');
      await recordProblem(tx, step, STOPPED);
    }
    return 1;
  });
}
