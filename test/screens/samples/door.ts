import { randomUUID } from 'node:crypto';

import { doorApi } from '@aaiye/schemas/door';
import { eventSummary } from '@aaiye/schemas/event';

import { page, server } from '../support/server';
import { aUser } from './accounts';
import { anEvent } from './events';

const door = { ...eventSummary.parse(anEvent()), sold: 1200, admitted: 40 };

export const doorkeeper = aUser({ name: 'Kabir Das', role: 'staff', eventIds: [door.id] });

/** One door, where every code is a good ticket for so many. */
export function serveDoor(qty) {
  const ticket = {
    id: randomUUID(),
    userId: randomUUID(),
    paymentId: randomUUID(),
    eventId: door.id,
    holderName: 'Nisha Menon',
    tier: 'General',
    qty,
    promoUsed: 0,
    qrCode: 'token',
    shortCode: '7K2M-9QXD',
    status: 'valid',
    admitted: 0,
    lastAdmittedAt: null,
  };
  server.on(doorApi.events, page([door]));
  server.on(doorApi.event, door);
  server.on(doorApi.inspect, { verdict: 'admit', ticket });
  server.on(doorApi.checkIn, ({ body }) => ({ ...ticket, admitted: body.count }));
}
