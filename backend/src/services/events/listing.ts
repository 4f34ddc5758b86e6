import { later } from '@aaiye/rules/time';
import { type EventRow, type EventTableQuery } from '@aaiye/schemas/admin/event';
import { type Event, type EventsQuery } from '@aaiye/schemas/event';
import { id, instant } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import { z } from 'zod';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { found } from '../../core/errors';
import { paginate } from '../../core/paging';
import { listEventTable } from '../../queries/events/event-table';
import { findEvent, listComingEvents } from '../../queries/events/events';
import { EVENT_LASTS_MS } from './tickets';

export function listEvents(
  ctx: Context,
  caller: Caller | undefined,
  query: EventsQuery,
): Promise<Page<Event>> {
  const viewer = { userId: caller?.id, now: ctx.clock.now() };
  return paginate(query, z.tuple([instant, id]), {
    fetch: (window) => listComingEvents(ctx.db, viewer, query, window),
    keyOf: (event) => [event.startsAt, event.id],
  });
}

export async function getEvent(
  ctx: Context,
  caller: Caller | undefined,
  eventId: string,
): Promise<Event> {
  const viewer = { userId: caller?.id, now: ctx.clock.now() };
  return found(await findEvent(ctx.db, viewer, eventId), 'event');
}

export function browseEvents(ctx: Context, query: EventTableQuery): Promise<Page<EventRow>> {
  const now = ctx.clock.now();
  return listEventTable(ctx.db, query, { now, overBy: later(now, -EVENT_LASTS_MS) });
}
