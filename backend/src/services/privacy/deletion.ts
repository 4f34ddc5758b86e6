import { ERASE_AFTER_DAYS } from '@aaiye/rules/privacy';
import { DAY_MS, later } from '@aaiye/rules/time';
import { type DeletionRequest } from '@aaiye/schemas/admin/deletion';
import { type Page, type PageQuery } from '@aaiye/schemas/page';
import { type Losses } from '@aaiye/schemas/privacy';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { ALLOW_LONG_WORK } from '../../core/timeouts';
import { isLastAdmin } from '../../queries/accounts/team';
import { getUser } from '../../queries/accounts/users';
import { lockSeatsOfDiner } from '../../queries/bookings/seat-locks';
import { findMembership } from '../../queries/memberships';
import { eraseHoldings, redactHoldings } from '../../queries/privacy';
import {
  countUnusedSeats,
  insertRequest,
  listComingBookings,
  listOpenOrders,
  listRequests,
  lockOpenAccount,
  takeRequest,
} from '../../queries/privacy/deletions';
import { removeFromTeam } from '../accounts/team';
import { cancelBooking } from '../bookings/status';
import { EVENT_LASTS_MS } from '../events/tickets';
import { markFailed } from '../payments/transitions';
import { mentionsOf } from './mentions';

export async function getLosses({ db, clock }: Context, { id, role }: Caller): Promise<Losses> {
  const status = (await findMembership(db, id))?.status;
  return {
    credit: (await getUser(db, id)).promoBalance,
    bookings: (await listComingBookings(db, id, clock.now())).length,
    tickets: await countUnusedSeats(db, id, later(clock.now(), -EVENT_LASTS_MS)),
    membership: status && status !== 'expired' ? status : null,
    hasRole: role !== 'diner',
    isLastAdmin: role === 'admin' && (await isLastAdmin(db, id)),
  };
}

export function requestDeletion(outer: Context, caller: Caller): Promise<void> {
  return outer.db.transaction(async (tx) => {
    const ctx = { ...outer, db: tx };
    // Nobody could show these tickets, so money that still comes for them goes back. An open
    // bill is left to settle, since the meal was eaten.
    for (const { id } of await listOpenOrders(tx, caller.id))
      await markFailed(ctx, id, 'cancelled');

    // Before the account's own lock, which would block anyone booking them from a waitlist.
    await lockSeatsOfDiner(tx, caller.id, ctx.clock.now());
    const person = await lockOpenAccount(tx, caller.id);
    if (!person) return;
    await removeFromTeam(ctx, person.id);
    const now = ctx.clock.now();
    for (const { id } of await listComingBookings(tx, person.id, now))
      await cancelBooking(ctx, caller, id);
    await insertRequest(tx, person.id, now);
    await eraseHoldings(tx, person);
  });
}

export function anonymiseDueAccount({ db, clock }: Context): Promise<number> {
  return db.transaction(async (tx) => {
    const person = await takeRequest(tx, later(clock.now(), -ERASE_AFTER_DAYS * DAY_MS));
    if (!person) return 0;
    await tx.run(ALLOW_LONG_WORK);
    await redactHoldings(tx, { ...person, ...mentionsOf(person) });
    await eraseHoldings(tx, person);
    return 1;
  });
}

export function listOpenRequests(ctx: Context, query: PageQuery): Promise<Page<DeletionRequest>> {
  return listRequests(ctx.db, query);
}
