import { adminScheduleApi } from '@aaiye/schemas/admin/schedule';

import { previewSchedules, saveSchedules } from '../../../services/desk/bulk-schedules';
import { type Route, route } from '../../route';

export const adminScheduleRoutes: Route[] = [
  route(adminScheduleApi.preview, (ctx, { body }) => previewSchedules(ctx, body)),
  route(adminScheduleApi.save, (ctx, { body }) => saveSchedules(ctx, body)),
];
