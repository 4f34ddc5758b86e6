import { auditApi } from '@aaiye/schemas/admin/audit';

import { readAuditLog } from '../../../services/audit/reading';
import { type Route, route } from '../../route';

export const adminAuditRoutes: Route[] = [
  route(auditApi.list, (ctx, { query }) => readAuditLog(ctx, query)),
];
