import { missedOn } from '@aaiye/rules/price';
import { addDays, DAY_MS, instantAt, later, MINUTE_MS } from '@aaiye/rules/time';
import { text } from '@aaiye/schemas/fields';
import { type Membership, type MembershipOverview } from '@aaiye/schemas/membership';

import { type Context } from '../core/context';
import { conflict, found, invalid } from '../core/errors';
import { type StoreSubscription } from '../gateways/store';
import {
  claimDueMemberships,
  findBySubscription,
  findMembership,
  listBillsAtPartners,
  saveMembership,
  tallyBenefits,
} from '../queries/memberships';
import { settleBatch } from './batches';
import { requireStore } from './features';

const RETRY_MS = 15 * MINUTE_MS;
const subscriptionId = text(1, 2000);

/** Notifications can be lost, so the store is asked daily, and as soon as a period ends. */
function nextCheck({ status, currentPeriodEnd }: StoreSubscription, now: Date): Date | null {
  if (status === 'expired') return null;
  if (status === 'pastDue') return later(now, DAY_MS);
  const leftMs = instantAt(addDays(currentPeriodEnd, 1)).getTime() - now.getTime();
  return later(now, leftMs > 0 ? Math.min(leftMs, DAY_MS) : RETRY_MS);
}

function record(
  ctx: Context,
  userId: string,
  subscription: StoreSubscription,
): Promise<Membership | undefined> {
  return saveMembership(ctx.db, userId, subscription, nextCheck(subscription, ctx.clock.now()));
}

async function refresh(ctx: Context, membership: Membership): Promise<void> {
  const { userId, externalSubscriptionId: id, planId, currentPeriodEnd } = membership;
  const latest = await requireStore(ctx).lookUp(id);
  await record(ctx, userId, latest ?? { id, planId, currentPeriodEnd, status: 'expired' });
}

export async function getMembership(ctx: Context, userId: string): Promise<Membership> {
  return found(await findMembership(ctx.db, userId), 'membership');
}

export async function getMembershipOverview(
  { db }: Context,
  userId?: string,
): Promise<MembershipOverview> {
  const membership = userId ? await findMembership(db, userId) : undefined;
  const bills = userId ? await listBillsAtPartners(db, userId) : [];
  const amounts = bills.map(missedOn).filter((amount) => amount > 0);
  const missed = { amount: amounts.reduce((sum, each) => sum + each, 0), bills: amounts.length };
  return { membership: membership ?? null, missed, ...(await tallyBenefits(db, userId ?? null)) };
}

export async function claimMembership(
  ctx: Context,
  userId: string,
  proof: string,
): Promise<Membership> {
  const subscription = await requireStore(ctx).verify(proof);
  if (!subscription) throw invalid({ proof: "The store doesn't know this purchase" });
  const membership = await record(ctx, userId, subscription);
  if (membership) return membership;
  throw conflict(
    'proof_in_use',
    'This subscription belongs to another account. Sign in with the number that bought it',
  );
}

export async function receiveStoreNotification(
  ctx: Context,
  notification: Record<string, unknown>,
): Promise<void> {
  const id = subscriptionId.safeParse(requireStore(ctx).subscriptionIdIn(notification)).data;
  const membership = id && (await findBySubscription(ctx.db, id));
  if (membership) await refresh(ctx, membership);
}

/** Learns of renewals and lapses with no help from the phone or a notification. */
export async function followUpMemberships(ctx: Context): Promise<number> {
  if (!ctx.gateways.store) return 0;
  const now = ctx.clock.now();
  const due = await claimDueMemberships(ctx.db, now, later(now, RETRY_MS));
  const checks = due.map((membership) => refresh(ctx, membership));
  return settleBatch(ctx.log, checks, 'Memberships could not be checked');
}
