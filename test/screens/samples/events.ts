import { randomUUID } from 'node:crypto';

import { eventApi } from '@aaiye/schemas/event';
import { ticketApi } from '@aaiye/schemas/ticket';

import { page, server } from '../support/server';

export const aTier = (name, price, seatsLeft) => ({
  name,
  price,
  seats: 50,
  sold: 50 - seatsLeft,
  seatsLeft,
});

export const anEvent = (fields = {}) => ({
  id: randomUUID(),
  cityId: randomUUID(),
  title: 'Open Mic',
  description: '',
  picture: null,
  category: 'comedy' as const,
  hosted: false,
  trending: false,
  startsAt: '2099-03-12T14:30:00.000Z',
  venue: 'The Loft',
  lat: null,
  lng: null,
  onlineOnly: false,
  memberOnly: false,
  cancelledAt: null,
  tiers: [aTier('General', 500_00, 50)],
  ...fields,
});

export function serveEvents(events = []) {
  server.on(eventApi.list, page(events));
  server.on(ticketApi.list, page([]));
}
