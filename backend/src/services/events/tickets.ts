import { randomBytes } from 'node:crypto';

import { HOUR_MS, later } from '@aaiye/rules/time';
import { id, instant } from '@aaiye/schemas/fields';
import { type Page, type WhenQuery } from '@aaiye/schemas/page';
import { type Ticket } from '@aaiye/schemas/ticket';
import { z } from 'zod';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { ownedBy } from '../../core/errors';
import { paginate } from '../../core/paging';
import { newShortCode } from '../../core/short-code';
import { findTicket, insertTicket, listTicketsOf } from '../../queries/events/tickets';

/** An event has no end time, and an all-day one must stay at hand until it closes. */
export const EVENT_LASTS_MS = 18 * HOUR_MS;

export function issueTicket(tx: Db, paymentId: string, qty: number): Promise<void> {
  const qrCode = randomBytes(18).toString('base64url');
  return insertTicket(tx, { id: paymentId, qty, qrCode, shortCode: newShortCode() });
}

export function listTickets(ctx: Context, userId: string, query: WhenQuery): Promise<Page<Ticket>> {
  const filter = { userId, when: query.when, overBy: later(ctx.clock.now(), -EVENT_LASTS_MS) };
  return paginate(query, z.tuple([instant, id]), {
    fetch: (window) => listTicketsOf(ctx.db, filter, window),
    keyOf: (ticket) => [ticket.event.startsAt, ticket.id],
  });
}

export async function getTicket(ctx: Context, caller: Caller, ticketId: string): Promise<Ticket> {
  return ownedBy(caller, await findTicket(ctx.db, ticketId), 'ticket');
}
