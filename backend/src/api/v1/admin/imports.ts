import { adminImportApi } from '@aaiye/schemas/admin/import';

import {
  addUpload,
  chooseColumns,
  getRowsToMend,
  getUpload,
  latestUploads,
  startImport,
} from '../../../services/import/uploads';
import { type Route, route } from '../../route';

export const adminImportRoutes: Route[] = [
  route(adminImportApi.list, (ctx) => latestUploads(ctx)),
  route(adminImportApi.create, (ctx, { query, body }) => addUpload(ctx, query.fileName, body)),
  route(adminImportApi.get, (ctx, { params }) => getUpload(ctx, params.id)),
  route(adminImportApi.choose, (ctx, { params, body }) => chooseColumns(ctx, params.id, body)),
  route(adminImportApi.start, (ctx, { params, body }) => startImport(ctx, { ...params, ...body })),
  route(adminImportApi.toMend, (ctx, { params }) => getRowsToMend(ctx, params.id)),
];
