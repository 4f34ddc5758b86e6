import { doorApi } from '@aaiye/schemas/door';
import { eventApi } from '@aaiye/schemas/event';
import { ticketApi } from '@aaiye/schemas/ticket';

import { checkIn, getDoor, inspectTicket, listDoors } from '../../services/events/door';
import { getEvent, listEvents } from '../../services/events/listing';
import { getTicket, listTickets } from '../../services/events/tickets';
import { orderTickets } from '../../services/payments/ticket-orders';
import { type Route, route } from '../route';

export const eventRoutes: Route[] = [
  route(eventApi.list, (ctx, { caller, query }) => listEvents(ctx, caller, query)),
  route(eventApi.get, (ctx, { caller, params }) => getEvent(ctx, caller, params.id)),
  route(ticketApi.order, (ctx, { caller, body, idempotencyKey }) =>
    orderTickets(ctx, caller, body, idempotencyKey),
  ),
  route(ticketApi.list, (ctx, { caller, query }) => listTickets(ctx, caller.id, query)),
  route(ticketApi.get, (ctx, { caller, params }) => getTicket(ctx, caller, params.id)),
  route(doorApi.events, (ctx, { caller }) => listDoors(ctx, caller)),
  route(doorApi.event, (ctx, { caller, params }) => getDoor(ctx, caller, params.id)),
  route(doorApi.inspect, (ctx, { caller, body }) => inspectTicket(ctx, caller, body)),
  route(doorApi.checkIn, (ctx, { caller, body, idempotencyKey }) =>
    checkIn(ctx, caller, body, idempotencyKey),
  ),
];
