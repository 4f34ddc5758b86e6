import { type AdminEvent, type EventPatch, type NewEvent } from '@aaiye/schemas/admin/event';

import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { found, invalid, onBreach } from '../../core/errors';
import { ensureUser } from '../../queries/accounts/users';
import {
  findAdminEvent,
  insertEvent,
  replaceDoorStaff,
  updateEvent,
} from '../../queries/events/admin-events';
import { listHolders } from '../../queries/events/tickets';
import { queueMessages } from '../../queries/messages/queue';
import { editRecord } from '../edits';
import { formatMoment } from './moment';
import { replaceTiers } from './tiers';

const explainBreach = onBreach({
  event_city_exists: () => invalid({ cityId: 'There is no such city' }),
  event_position_is_whole: () => invalid({ lat: 'Give lat and lng together' }),
});

async function read(db: Db, id: string): Promise<AdminEvent> {
  return found(await findAdminEvent(db, id), 'event');
}

export function getAdminEvent(ctx: Context, id: string): Promise<AdminEvent> {
  return read(ctx.db, id);
}

/** Runs `edit` with the event locked, and gives the event as it leaves it. */
export function editEvent(
  ctx: Context,
  id: string,
  edit: (tx: Db, event: AdminEvent) => Promise<void>,
  version?: number,
): Promise<AdminEvent> {
  return editRecord(ctx.db, { table: 'events', id, version }, async (tx) => {
    await edit(tx, await read(tx, id));
    return read(tx, id);
  });
}

/** Door staff can be named before their first sign-in. */
async function staffDoor(ctx: Context, tx: Db, id: string, phones: string[]): Promise<void> {
  const userIds: string[] = [];
  // Each account is locked, so they are taken in one order.
  for (const phone of [...phones].sort())
    userIds.push(await ensureUser(tx, phone, ctx.clock.now()));
  await replaceDoorStaff(tx, id, userIds);
}

export function addEvent(
  ctx: Context,
  { tiers, doorPhones, ...fields }: NewEvent,
): Promise<AdminEvent> {
  return ctx.db.transaction(async (tx) => {
    const event = await insertEvent(tx, fields).catch(explainBreach);
    if (doorPhones) await staffDoor(ctx, tx, event.id, doorPhones);
    await replaceTiers(tx, event, tiers);
    return read(tx, event.id);
  });
}

async function announceMove(tx: Db, { id, title, startsAt, venue }: AdminEvent): Promise<void> {
  const words = {
    title: `New details for ${title}`,
    body: [formatMoment(startsAt), venue].filter(Boolean).join(' · '),
  };
  const messages = (await listHolders(tx, id)).map((ticket) => ({
    userId: ticket.userId,
    topic: 'always' as const,
    content: { ...words, path: `/ticket/${ticket.id}` },
    mail: { paymentId: ticket.id, isRefund: false },
  }));
  await queueMessages(tx, messages);
}

export function changeEvent(
  ctx: Context,
  id: string,
  { tiers, doorPhones, version, ...fields }: EventPatch,
): Promise<AdminEvent> {
  const edit = async (tx: Db, before: AdminEvent): Promise<void> => {
    // Accounts are locked before seats, as an order locks them.
    if (doorPhones) await staffDoor(ctx, tx, id, doorPhones);
    await updateEvent(tx, id, fields).catch(explainBreach);
    const after = await read(tx, id);
    if (after.startsAt !== before.startsAt || after.venue !== before.venue)
      await announceMove(tx, after);
    if (tiers) await replaceTiers(tx, after, tiers);
  };
  return editEvent(ctx, id, edit, version);
}

export function assignDoorStaff(ctx: Context, id: string, phones: string[]): Promise<AdminEvent> {
  return editEvent(ctx, id, (tx) => staffDoor(ctx, tx, id, phones));
}
