import { partnerApi } from '@aaiye/schemas/partner';

import { markBooking } from '../../services/bookings/status';
import { listPartnerBookings, listPartnerDays, listWorkplaces } from '../../services/desk/partner';
import { previewSchedule, saveSchedule } from '../../services/desk/schedules';
import { type Route, route } from '../route';

export const partnerRoutes: Route[] = [
  route(partnerApi.restaurants, (ctx, { caller }) => listWorkplaces(ctx, caller)),
  route(partnerApi.days, (ctx, { caller, params }) => listPartnerDays(ctx, caller, params.id)),
  route(partnerApi.bookings, (ctx, { caller, query }) => listPartnerBookings(ctx, caller, query)),
  route(partnerApi.setStatus, (ctx, { caller, params, body }) =>
    markBooking(ctx, caller, params.id, body.status),
  ),
  route(partnerApi.previewSchedule, (ctx, { caller, params, body }) =>
    previewSchedule(ctx, caller, params.id, body),
  ),
  route(partnerApi.saveSchedule, (ctx, { caller, params, body }) =>
    saveSchedule(ctx, caller, params.id, body),
  ),
];
