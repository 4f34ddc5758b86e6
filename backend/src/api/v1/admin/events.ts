import { adminEventApi } from '@aaiye/schemas/admin/event';

import { cancelEvent, previewCancelling } from '../../../services/events/cancelling';
import {
  addEvent,
  assignDoorStaff,
  changeEvent,
  getAdminEvent,
} from '../../../services/events/editing';
import { browseEvents } from '../../../services/events/listing';
import { type Route, route } from '../../route';

export const adminEventRoutes: Route[] = [
  route(adminEventApi.list, (ctx, { query }) => browseEvents(ctx, query)),
  route(adminEventApi.create, (ctx, { body }) => addEvent(ctx, body)),
  route(adminEventApi.get, (ctx, { params }) => getAdminEvent(ctx, params.id)),
  route(adminEventApi.update, (ctx, { params, body }) => changeEvent(ctx, params.id, body)),
  route(adminEventApi.setDoorStaff, (ctx, { params, body }) =>
    assignDoorStaff(ctx, params.id, body.phones),
  ),
  route(adminEventApi.previewCancel, (ctx, { params }) => previewCancelling(ctx, params.id)),
  route(adminEventApi.cancel, (ctx, { params, body }) => cancelEvent(ctx, params.id, body.reason)),
];
