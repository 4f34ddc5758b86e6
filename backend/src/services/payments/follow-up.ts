import { DAY_MS, later } from '@aaiye/rules/time';
import { type Payment } from '@aaiye/schemas/payment';

import { type Context } from '../../core/context';
import { claimFollowUps, setFollowUp } from '../../queries/payments/payments';
import { settleBatch } from '../batches';
import { reconcile, returnMoney } from './reconcile';

export const ASK_EVERY_MS = 15_000;
const WATCH_FOR_LATE_MONEY_MS = 7 * DAY_MS;

/** Callbacks can be lost, so a failed payment is asked about too, at gaps that double. */
function nextFollowUp({ status, createdAt, expiresAt }: Payment, now: Date): Date | null {
  if (status === 'created')
    return new Date(Math.min(now.getTime() + ASK_EVERY_MS, Date.parse(expiresAt)));
  const ageMs = now.getTime() - Date.parse(createdAt);
  return ageMs < WATCH_FOR_LATE_MONEY_MS ? later(now, Math.max(ageMs, ASK_EVERY_MS)) : null;
}

async function followUp(ctx: Context, payment: Payment): Promise<void> {
  if (payment.status === 'refunded') return void (await returnMoney(ctx, payment));
  await reconcile(ctx, payment);
  await setFollowUp(ctx.db, payment, nextFollowUp(payment, ctx.clock.now()));
}

/** Settles, abandons and refunds with no help from the phone or a callback. */
export async function followUpPayments(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  const due = await claimFollowUps(ctx.db, now, later(now, ASK_EVERY_MS));
  const checks = due.map((payment) => followUp(ctx, payment));
  return settleBatch(ctx.log, checks, 'Payments could not be checked');
}
