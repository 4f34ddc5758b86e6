import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import { formatCount } from '@aaiye/rules/format';
import { MAX_IMPORT_BYTES } from '@aaiye/schemas/admin/import';

import { OperatorError, Refusal } from '../core/errors';
import { runProgram } from '../core/program';
import { matchColumns } from '../services/import/columns';
import { readSheet } from '../services/import/file';
import { countsOf } from '../services/import/plan';
import { readRows } from '../services/import/row';
import { saveImport } from '../services/import/save';
import { importReport } from './import-report';
import { withDatabase } from './with-database';

const USAGE = 'Usage: npm run import:restaurants -- FILE [--city NAME] [--json]';

function readArguments(): { file: string; city?: string; json?: boolean } {
  try {
    const { values, positionals } = parseArgs({
      options: { city: { type: 'string' }, json: { type: 'boolean' } },
      allowPositionals: true,
    });
    const [file, ...extra] = positionals;
    if (!file || extra.length)
      throw new Error('Name one file. Put quotes around names with spaces.');
    // npm runs scripts in the project's root, and keeps the user's own folder in INIT_CWD.
    return { ...values, file: path.resolve(process.env.INIT_CWD ?? '', file) };
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${USAGE}`);
  }
}

/** Stops one byte past the limit, which is enough for a file of any size to be refused. */
function readBytes(file: string): Promise<Buffer> {
  return buffer(createReadStream(file, { end: MAX_IMPORT_BYTES })).catch(
    (error: NodeJS.ErrnoException) => {
      const cause = error.code === 'ENOENT' ? 'there is no such file' : error.message;
      throw new OperatorError(`Can't read ${file}: ${cause}.`);
    },
  );
}

function showProgress(saved: number, total: number): void {
  console.error(`Saving ${formatCount(saved)} of ${formatCount(total)}`);
}

async function importRestaurants(): Promise<void> {
  const { file, city, json } = readArguments();
  const bytes = await readBytes(file);
  console.error(`Reading ${file}`);
  const sheet = await readSheet(bytes);
  const columns = matchColumns(sheet.header.cells);
  const rows = readRows(sheet, columns, city);
  const saved = await withDatabase('Imported restaurants', (ctx) =>
    saveImport(ctx, rows, showProgress),
  );
  console.log(importReport(sheet, columns, saved));
  if (json) console.log(JSON.stringify(countsOf(saved)));
}

runProgram(() =>
  importRestaurants().catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    throw new OperatorError(`${error.message} Nothing was imported.\n${USAGE}`);
  }),
);
