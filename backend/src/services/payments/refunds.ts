import { dayOf } from '@aaiye/rules/time';
import { type RefundPreview } from '@aaiye/schemas/admin/refund';
import { type Payment } from '@aaiye/schemas/payment';

import { type Context } from '../../core/context';
import { conflict, found, type Refusal } from '../../core/errors';
import { findPayment } from '../../queries/payments/payments';
import { requireGateway } from '../features';
import { planRefund } from './credit';
import { returnMoney } from './reconcile';
import { markRefunded } from './transitions';

function notRefundable(status: Payment['status']): Refusal {
  const why = status === 'refunded' ? 'has already been refunded' : 'was never paid';
  return conflict('wrong_status', `This payment ${why}`);
}

async function findRefundable(ctx: Context, id: string): Promise<Payment> {
  const payment = found(await findPayment(ctx.db, id), 'payment');
  if (payment.status !== 'paid') throw notRefundable(payment.status);
  return payment;
}

export async function previewRefund(ctx: Context, id: string): Promise<RefundPreview> {
  return planRefund(ctx.db, await findRefundable(ctx, id), dayOf(ctx.clock.now()));
}

/** The refund is recorded before the gateway is told, so a crash between them loses nothing. */
export async function refundPayment(ctx: Context, id: string, reason: string): Promise<Payment> {
  const { payable } = await findRefundable(ctx, id);
  if (payable) requireGateway(ctx);
  const refunded = await markRefunded(ctx, id, reason);
  if (!refunded) throw notRefundable('refunded');
  return returnMoney(ctx, refunded);
}
