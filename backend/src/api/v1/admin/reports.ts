import { adminOverviewApi } from '@aaiye/schemas/admin/overview';
import { adminStatementApi } from '@aaiye/schemas/admin/statement';

import { getOverview } from '../../../services/reports/overview';
import {
  getStatement,
  listStatementLines,
  writeStatement,
} from '../../../services/reports/statements';
import { type Route, route } from '../../route';

export const adminReportRoutes: Route[] = [
  route(adminOverviewApi.get, (ctx, { query }) => getOverview(ctx, query)),
  route(adminStatementApi.get, (ctx, { params, query }) => getStatement(ctx, params.id, query)),
  route(adminStatementApi.lines, (ctx, { params, query }) =>
    listStatementLines(ctx, params.id, query),
  ),
  route(adminStatementApi.csv, (ctx, { params, query }) => writeStatement(ctx, params.id, query)),
];
