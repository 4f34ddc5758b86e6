import { z } from 'zod';

import { cityFields } from '../city';
import { endpoint } from '../endpoint';
import { byId, text } from '../fields';
import { version } from './record';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_COLUMNS = 1000;
export const IMPORT_TOO_LARGE = `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Import it in parts.`;

export const FIELD_LABELS = {
  name: 'Name',
  city: 'City',
  address: 'Address',
  locality: 'Locality',
  lat: 'Latitude',
  lng: 'Longitude',
  position: 'Coordinates',
  cuisines: 'Cuisines',
  costForTwo: 'Cost for two',
  hours: 'Hours',
  country: 'Country',
  currency: 'Currency',
};
export type Field = keyof typeof FIELD_LABELS;
export const FIELDS = Object.keys(FIELD_LABELS) as Field[];

const columnMatch = z
  .partialRecord(z.enum(FIELDS), z.int().min(0).lt(MAX_IMPORT_COLUMNS))
  .describe('The column that holds each field, counted from 0');
export type ColumnMatch = z.infer<typeof columnMatch>;

export const importChoice = z.object({
  columns: columnMatch,
  city: cityFields.shape.name.nullable().describe('The city of the rows that name none'),
});
export type ImportChoice = z.infer<typeof importChoice>;

const sheetOutline = z.object({
  name: z.string().optional().describe('Which sheet of a workbook was read'),
  others: z.array(z.string()).describe("The workbook's other sheets that aren't empty"),
  headerLine: z.int(),
  rows: z.int(),
  columns: z.array(z.object({ header: z.string(), samples: z.array(z.string()) })),
});
export type SheetOutline = z.infer<typeof sheetOutline>;

const counts = z.record(z.enum(['rows', 'listed', 'drafts', 'unchanged', 'refused']), z.int());
export type ImportCounts = z.infer<typeof counts>;

const finding = z.object({
  kind: z.enum(['refused', 'draft', 'hours', 'listed', 'unchanged']),
  reason: z.string(),
  count: z.int(),
  firstRows: z.array(z.object({ line: z.int(), name: z.string(), detail: z.string() })),
});
export type Finding = z.infer<typeof finding>;

const importedCity = z.object({
  cityId: z.uuid().optional().describe('Once it is saved'),
  name: z.string(),
  isNew: z.boolean(),
  hasCentre: z.boolean(),
  listed: z.int(),
  drafts: z.int(),
});
export type ImportedCity = z.infer<typeof importedCity>;

const importReport = z.object({
  counts,
  findings: z.array(finding),
  cityCount: z.int(),
  cities: z.array(importedCity).describe('Those that gain most'),
  rowsToMend: z.int(),
});
export type ImportReport = z.infer<typeof importReport>;

const uploadRow = z.object({
  id: z.uuid(),
  fileName: z.string(),
  status: z.enum(['checking', 'ready', 'importing', 'done', 'failed']),
  createdAt: z.iso.datetime(),
});
export type UploadRow = z.infer<typeof uploadRow>;

export const upload = uploadRow
  .extend({
    version,
    sheet: sheetOutline.nullable(),
    choice: importChoice.nullable(),
    report: importReport.nullable().describe('A preview until the status is done'),
    percent: z.int(),
    problem: z.string().nullable(),
  })
  .meta({ id: 'Import' });
export type Upload = z.infer<typeof upload>;

export const adminImportApi = {
  list: endpoint({
    method: 'get',
    path: '/admin/imports',
    summary: 'The latest imports',
    access: 'admin',
    response: z.object({ items: z.array(uploadRow) }),
  }),
  create: endpoint({
    method: 'post',
    path: '/admin/imports',
    summary: 'Upload a CSV or xlsx file of restaurants to be checked',
    deed: 'Uploaded a sheet to check',
    access: 'admin',
    query: z.object({ fileName: text(1, 255) }),
    body: z.file().max(MAX_IMPORT_BYTES),
    response: upload,
    creates: true,
  }),
  get: endpoint({
    method: 'get',
    path: '/admin/imports/:id',
    summary: "An import's preview, progress or result",
    access: 'admin',
    params: byId,
    response: upload,
  }),
  choose: endpoint({
    method: 'put',
    path: '/admin/imports/:id/columns',
    summary: "Correct an import's columns",
    deed: "Corrected a sheet's columns",
    access: 'admin',
    params: byId,
    body: importChoice,
    response: upload,
    conflicts: ['import_changed'],
  }),
  start: endpoint({
    method: 'post',
    path: '/admin/imports/:id/start',
    summary: 'Start an import as it was previewed',
    deed: 'Started an import',
    access: 'admin',
    params: byId,
    body: z.object({ version }),
    response: upload,
    conflicts: ['import_changed'],
  }),
  toMend: endpoint({
    method: 'get',
    path: '/admin/imports/:id/rows-to-mend',
    summary: 'The rows that need mending, as a file that can be imported',
    access: 'admin',
    params: byId,
    response: z.file().mime('text/csv'),
  }),
};
