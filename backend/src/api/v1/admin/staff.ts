import { adminStaffApi } from '@aaiye/schemas/admin/staff';

import { assignStaff } from '../../../services/accounts/roles';
import { type Route, route } from '../../route';

export const adminStaffRoutes: Route[] = [
  route(adminStaffApi.assign, (ctx, { body }) => assignStaff(ctx, body)),
];
