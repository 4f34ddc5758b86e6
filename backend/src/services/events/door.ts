import { later } from '@aaiye/rules/time';
import {
  type CheckIn,
  type DoorEvent,
  type DoorTicket,
  type Scan,
  type Verdict,
} from '@aaiye/schemas/door';
import { type Page } from '@aaiye/schemas/page';

import { type Caller, requireDoorStaffOf } from '../../core/caller';
import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { conflict, found, notFound, type Refusal } from '../../core/errors';
import { wholeList } from '../../core/paging';
import {
  admitOnTicket,
  findDoorEvent,
  findScannedTicket,
  listDoorEvents,
} from '../../queries/events/door';
import { onceFor } from '../idempotency';
import { formatMoment } from './moment';
import { EVENT_LASTS_MS } from './tickets';

export async function listDoors(ctx: Context, caller: Caller): Promise<Page<DoorEvent>> {
  const overBy = later(ctx.clock.now(), -EVENT_LASTS_MS);
  const eventIds = caller.role === 'admin' ? undefined : caller.eventIds;
  return wholeList(await listDoorEvents(ctx.db, overBy, eventIds));
}

export async function getDoor(ctx: Context, caller: Caller, eventId: string): Promise<DoorEvent> {
  requireDoorStaffOf(caller, eventId);
  return found(await findDoorEvent(ctx.db, eventId), 'event');
}

async function judge(db: Db, { eventId, qrCode }: Scan): Promise<Verdict> {
  const ticket = await findScannedTicket(db, qrCode);
  if (!ticket) return { verdict: 'unknown', ticket: null };
  if (ticket.eventId !== eventId) return { verdict: 'other_event', ticket: null };
  const verdicts = { valid: 'admit', used: 'already_used', refunded: 'refunded' } as const;
  return { verdict: verdicts[ticket.status], ticket };
}

function refusalFor({ verdict, ticket }: Verdict): Refusal {
  if (verdict === 'other_event') return conflict(verdict, 'This ticket is for another event');
  if (!ticket) return notFound('ticket');
  if (verdict === 'refunded') return conflict(verdict, 'This ticket was refunded');
  if (verdict === 'already_used' && ticket.lastAdmittedAt)
    return conflict(verdict, `Already used on ${formatMoment(ticket.lastAdmittedAt)}`);
  return conflict('too_many', `This ticket admits only ${ticket.qty - ticket.admitted} more`);
}

export async function inspectTicket(ctx: Context, caller: Caller, scan: Scan): Promise<Verdict> {
  requireDoorStaffOf(caller, scan.eventId);
  return judge(ctx.db, scan);
}

export async function checkIn(
  ctx: Context,
  caller: Caller,
  request: CheckIn,
  key?: string,
): Promise<DoorTicket> {
  requireDoorStaffOf(caller, request.eventId);
  return onceFor(ctx, { userId: caller.id, key, request }, async (tx) => {
    const ticket = await admitOnTicket(tx, request, ctx.clock.now());
    if (!ticket) throw refusalFor(await judge(tx, request));
    return ticket;
  });
}
