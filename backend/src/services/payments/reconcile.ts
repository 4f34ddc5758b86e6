import { type Payment } from '@aaiye/schemas/payment';

import { type Context } from '../../core/context';
import { found } from '../../core/errors';
import { type OrderStatus } from '../../gateways/payment';
import { findPayment, setFollowUp } from '../../queries/payments/payments';
import { requireGateway } from '../features';
import { markFailed, markLate, markPaid } from './transitions';

/** Has the gateway return a refunded payment's money. If that fails, the follow-up job repeats it. */
export async function returnMoney(ctx: Context, payment: Payment): Promise<Payment> {
  try {
    if (payment.gatewayOrderId) await requireGateway(ctx).refund(payment.gatewayOrderId);
    await setFollowUp(ctx.db, payment, null);
  } catch (err) {
    ctx.log.warn({ err, paymentId: payment.id }, 'A refund is waiting for the gateway');
  }
  return payment;
}

async function apply(
  ctx: Context,
  payment: Payment,
  order: OrderStatus,
  giveUp: Payment['failure'],
): Promise<Payment> {
  const { id, status } = payment;
  let changed: Payment | undefined = payment;
  if (status === 'created') {
    if (order === 'paid') changed = await markPaid(ctx, id);
    else if (order !== 'open') changed = await markFailed(ctx, id, 'declined');
    else if (giveUp) changed = await markFailed(ctx, id, giveUp);
  } else if (status === 'failed' && order === 'paid') {
    changed = await markLate(ctx, id);
    if (changed) await returnMoney(ctx, changed);
  }
  // Whoever got there first may have known less: it may have failed a payment that is paid.
  return changed ?? apply(ctx, found(await findPayment(ctx.db, id), 'payment'), order, giveUp);
}

/**
 * Asks the gateway about a payment and brings it into line. Nothing else makes a payment paid.
 * One that is still unpaid is given up if the diner has `cancelled` it or its time is over.
 */
export async function reconcile(
  ctx: Context,
  payment: Payment,
  reason?: 'cancelled',
): Promise<Payment> {
  const { status, gatewayOrderId } = payment;
  if (status === 'paid' || status === 'refunded' || !gatewayOrderId) return payment;
  const isOverdue = new Date(payment.expiresAt) <= ctx.clock.now();
  const order = await requireGateway(ctx).statusOf(gatewayOrderId);
  return apply(ctx, payment, order, isOverdue ? 'abandoned' : (reason ?? null));
}

/** For a diner who is waiting: if the gateway can't be asked, the payment is shown as it stands. */
export function reconcileIfPossible(
  ctx: Context,
  payment: Payment,
  reason?: 'cancelled',
): Promise<Payment> {
  return reconcile(ctx, payment, reason).catch((err: unknown) => {
    ctx.log.warn({ err, paymentId: payment.id }, 'A payment could not be checked');
    return payment;
  });
}
