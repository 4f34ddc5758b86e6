import {
  type ImportChoice,
  type ImportReport,
  type SheetOutline,
  type Upload,
  upload,
  type UploadRow,
} from '@aaiye/schemas/admin/import';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { selectFields } from '../fields';

const PART_BYTES = 64 * 1024;

const columns = selectFields('u', upload.keyof().options);

/** An upload at one step. Each step has a new version, so late work on an old one changes nothing. */
export type UploadStep = Pick<Upload, 'id' | 'version'>;

export interface UploadResult {
  sheet: SheetOutline;
  choice: ImportChoice;
  report?: ImportReport;
  toMend?: Buffer;
}

export function insertUpload(db: Db, fileName: string, file: Buffer, now: Date): Promise<Upload> {
  return db.one(sql`
    insert into uploads as u (file_name, file, created_at) values (${fileName}, ${file}, ${now})
    returning ${columns}`);
}

export function listLatestUploads(db: Db, limit: number): Promise<UploadRow[]> {
  return db.rows(sql`
    select id, file_name as "fileName", status, created_at as "createdAt" from uploads
    order by created_at desc limit ${limit}`);
}

export function findUpload(db: Db, id: string): Promise<Upload | undefined> {
  return db.maybe(sql`select ${columns} from uploads u where id = ${id}`);
}

/** In parts, because the driver needs several times a value's size to receive it. */
export async function readUploadedFile(db: Db, id: string): Promise<Buffer> {
  const parts = await db.rows<{ bytes: Buffer }>(sql`
    select substr(file, start, ${PART_BYTES}) as bytes
    from uploads, generate_series(1, length(file), ${PART_BYTES}::integer) as start
    where id = ${id} order by start`);
  return Buffer.concat(parts.map(({ bytes }) => bytes));
}

export function findRowsToMend(
  db: Db,
  id: string,
): Promise<{ csv: Buffer<ArrayBuffer> } | undefined> {
  return db.maybe(sql`select to_mend as csv from uploads where id = ${id} and to_mend is not null`);
}

export function queueCheck(db: Db, id: string, choice: ImportChoice): Promise<Upload | undefined> {
  return db.maybe(sql`
    update uploads u set status = 'checking', choice = ${JSON.stringify(choice)}, report = null,
      to_mend = null, problem = null, version = version + 1
    where id = ${id} and status = 'ready' returning ${columns}`);
}

export function queueImport(db: Db, { id, version }: UploadStep): Promise<Upload | undefined> {
  return db.maybe(sql`
    update uploads u set status = 'importing', percent = 0, problem = null, version = version + 1
    where id = ${id} and version = ${version}::bigint and status = 'ready' and report is not null
    returning ${columns}`);
}

export function findWaitingUpload(db: Db): Promise<UploadStep | undefined> {
  return db.maybe(sql`
    select id, version from uploads where status in ('checking', 'importing')
    order by created_at limit 1`);
}

/** One server works on uploads at a time, until its transaction ends or it dies. */
export async function tryLockUploads(db: Db): Promise<boolean> {
  return !!(await db.maybe(sql`select where pg_try_advisory_xact_lock(hashtext('uploads'))`));
}

export async function recordProgress(db: Db, step: UploadStep, percent: number): Promise<void> {
  await db.run(sql`
    update uploads set percent = ${percent} where id = ${step.id} and version = ${step.version}`);
}

/** Throws if the upload has moved on, which undoes the transaction that it is part of. */
export async function recordResult(db: Db, step: UploadStep, result: UploadResult): Promise<void> {
  await db.one(sql`
    update uploads set sheet = ${JSON.stringify(result.sheet)},
      choice = ${JSON.stringify(result.choice)}, report = ${JSON.stringify(result.report)},
      to_mend = ${result.toMend}, version = version + 1,
      status = case status when 'importing' then 'done' else 'ready' end,
      file = case status when 'checking' then file end
    where id = ${step.id} and version = ${step.version} returning id`);
}

/** A file that was read before can be tried again. */
export async function recordProblem(db: Db, step: UploadStep, problem: string): Promise<void> {
  await db.run(sql`
    update uploads set problem = ${problem}, version = version + 1,
      status = case when sheet is null then 'failed' else 'ready' end,
      file = case when sheet is not null then file end
    where id = ${step.id} and version = ${step.version}`);
}

export function deleteUploadsBefore(db: Db, cutoff: Date): Promise<number> {
  return db.run(sql`
    delete from uploads where created_at < ${cutoff} and status not in ('checking', 'importing')`);
}
