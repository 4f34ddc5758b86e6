import { later, MINUTE_MS } from '@aaiye/rules/time';
import { type Payment } from '@aaiye/schemas/payment';

import { type DataContext } from '../../core/context';
import { type Db } from '../../core/database';
import { newShortCode } from '../../core/short-code';
import { movePayment, type StatusChange } from '../../queries/payments/payments';
import { completeSeatedVisit } from '../bookings/status';
import { issueTicket } from '../events/tickets';
import { announcePayment } from './announce';
import { refundCredit, releaseCredit, settleCredit } from './credit';

// Each of these gives undefined, and does nothing, if someone else changed the payment first.
// Locks are always taken in one order: the payment, its diner's wallet, then what it paid for.

type Outcome = Promise<Payment | undefined>;

function transition(
  ctx: DataContext,
  id: string,
  from: Payment['status'],
  change: StatusChange,
  effects?: (tx: Db, payment: Payment) => Promise<void>,
): Outcome {
  return ctx.db.transaction(async (tx) => {
    const payment = await movePayment(tx, id, from, change);
    if (!payment) return undefined;
    await effects?.(tx, payment);
    await announcePayment(tx, payment);
    return payment;
  });
}

export function markPaid(ctx: DataContext, id: string): Outcome {
  const now = ctx.clock.now();
  const change = {
    status: 'paid',
    paidAt: now,
    receiptCode: newShortCode(),
    followUpAt: null,
  } as const;
  return transition(ctx, id, 'created', change, async (tx, payment) => {
    const { userId, restaurantId, tickets } = payment;
    await settleCredit(tx, payment, now);
    if (restaurantId) await completeSeatedVisit(tx, userId, restaurantId, now);
    if (tickets) await issueTicket(tx, id, tickets.qty);
  });
}

export function markFailed(ctx: DataContext, id: string, failure: Payment['failure']): Outcome {
  const followUpAt = later(ctx.clock.now(), MINUTE_MS);
  return transition(ctx, id, 'created', { status: 'failed', failure, followUpAt }, releaseCredit);
}

/** Money has come for a payment that had failed. It is owed back. */
export function markLate(ctx: DataContext, id: string): Outcome {
  const now = ctx.clock.now();
  return transition(ctx, id, 'failed', { status: 'refunded', refundedAt: now, followUpAt: now });
}

export function markRefunded(ctx: DataContext, id: string, refundReason: string): Outcome {
  const now = ctx.clock.now();
  const change = { status: 'refunded', refundedAt: now, refundReason, followUpAt: now } as const;
  return transition(ctx, id, 'paid', change, (tx, payment) => refundCredit(tx, payment, now));
}
