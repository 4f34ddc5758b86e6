import { id, instant, text } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import { type Payment, type PaymentsQuery } from '@aaiye/schemas/payment';
import { z } from 'zod';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { ownedBy } from '../../core/errors';
import { paginate } from '../../core/paging';
import { findPayment, findPaymentByOrder, listPaymentsOf } from '../../queries/payments/payments';
import { requireGateway } from '../features';
import { reconcile, reconcileIfPossible } from './reconcile';

const orderId = text(1, 200);

/** The caller's payment as the gateway has it. The phone's `report` can end one, but never pay it. */
export async function checkPayment(
  ctx: Context,
  caller: Caller,
  paymentId: string,
  report?: 'paid' | 'failed',
): Promise<Payment> {
  const payment = ownedBy(caller, await findPayment(ctx.db, paymentId), 'payment');
  return reconcileIfPossible(ctx, payment, report === 'failed' ? 'cancelled' : undefined);
}

/** A callback about an unknown order succeeds too, or the gateway would keep sending it. */
export async function receiveCallback(
  ctx: Context,
  callback: Record<string, unknown>,
): Promise<void> {
  const { data: named } = orderId.safeParse(requireGateway(ctx).orderIdIn(callback));
  const payment = named && (await findPaymentByOrder(ctx.db, named));
  if (payment) await reconcile(ctx, payment);
}

export function listPayments(
  ctx: Context,
  userId: string,
  query: PaymentsQuery,
): Promise<Page<Payment>> {
  return paginate(query, z.tuple([instant, id]), {
    fetch: (window) => listPaymentsOf(ctx.db, userId, query.status, window),
    keyOf: (payment) => [payment.createdAt, payment.id],
  });
}
