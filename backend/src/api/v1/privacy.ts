import { adminDeletionApi } from '@aaiye/schemas/admin/deletion';
import { privacyApi } from '@aaiye/schemas/privacy';

import { getLosses, listOpenRequests, requestDeletion } from '../../services/privacy/deletion';
import { exportData } from '../../services/privacy/export';
import { type Route, route } from '../route';

export const privacyRoutes: Route[] = [
  route(privacyApi.export, (ctx, { caller }) => exportData(ctx, caller.id)),
  route(privacyApi.losses, (ctx, { caller }) => getLosses(ctx, caller)),
  route(privacyApi.delete, (ctx, { caller }) => requestDeletion(ctx, caller)),
  route(adminDeletionApi.list, (ctx, { query }) => listOpenRequests(ctx, query)),
];
