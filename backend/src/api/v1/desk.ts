import { closureApi } from '@aaiye/schemas/closure';
import { deskApi } from '@aaiye/schemas/desk';

import { cancelGuestBooking } from '../../services/bookings/status';
import { addClosure, previewClosure, removeClosure } from '../../services/desk/closures';
import { getDayCovers } from '../../services/desk/covers';
import { bookByPhone, seatWalkIn } from '../../services/desk/guest-bookings';
import { type Route, route } from '../route';

export const deskRoutes: Route[] = [
  route(deskApi.covers, (ctx, { caller, params, query }) =>
    getDayCovers(ctx, caller, params.id, query.date),
  ),
  route(deskApi.bookByPhone, (ctx, { caller, body, idempotencyKey }) =>
    bookByPhone(ctx, caller, body, idempotencyKey),
  ),
  route(deskApi.seatWalkIn, (ctx, { caller, body, idempotencyKey }) =>
    seatWalkIn(ctx, caller, body, idempotencyKey),
  ),
  route(deskApi.cancel, (ctx, { caller, params }) => cancelGuestBooking(ctx, caller, params.id)),
  route(closureApi.preview, (ctx, { caller, params, query }) =>
    previewClosure(ctx, caller, params.id, query),
  ),
  route(closureApi.create, (ctx, { caller, params, body, idempotencyKey }) =>
    addClosure(ctx, caller, params.id, body, idempotencyKey),
  ),
  route(closureApi.remove, (ctx, { caller, params }) => removeClosure(ctx, caller, params.id)),
];
