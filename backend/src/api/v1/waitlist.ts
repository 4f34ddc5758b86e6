import { waitlistApi } from '@aaiye/schemas/waitlist';

import { joinWaitlist, leaveWaitlist, listWaitlist } from '../../services/bookings/waitlist';
import { type Route, route } from '../route';

export const waitlistRoutes: Route[] = [
  route(waitlistApi.join, (ctx, { caller, body, idempotencyKey }) =>
    joinWaitlist(ctx, caller, body, idempotencyKey),
  ),
  route(waitlistApi.list, (ctx, { caller }) => listWaitlist(ctx, caller.id)),
  route(waitlistApi.leave, (ctx, { caller, params }) => leaveWaitlist(ctx, caller.id, params.id)),
];
