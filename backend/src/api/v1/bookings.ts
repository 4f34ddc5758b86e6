import { bookingApi } from '@aaiye/schemas/booking';

import { bookTable, getBooking, listBookings } from '../../services/bookings/bookings';
import { changeBooking } from '../../services/bookings/changes';
import { cancelBooking } from '../../services/bookings/status';
import { type Route, route } from '../route';

export const bookingRoutes: Route[] = [
  route(bookingApi.create, (ctx, { caller, body, idempotencyKey }) =>
    bookTable(ctx, caller, body, idempotencyKey),
  ),
  route(bookingApi.list, (ctx, { caller, query }) => listBookings(ctx, caller.id, query)),
  route(bookingApi.get, (ctx, { caller, params }) => getBooking(ctx, caller, params.id)),
  route(bookingApi.change, (ctx, { caller, params, body }) =>
    changeBooking(ctx, caller, params.id, body),
  ),
  route(bookingApi.cancel, (ctx, { caller, params }) => cancelBooking(ctx, caller, params.id)),
];
