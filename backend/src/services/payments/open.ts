import { randomUUID } from 'node:crypto';

import { formatPaise } from '@aaiye/rules/format';
import { PAYMENT_HOLD_MS } from '@aaiye/rules/payment';
import { later } from '@aaiye/rules/time';
import { type Payment } from '@aaiye/schemas/payment';

import { type Context } from '../../core/context';
import { conflict, onBreach, Refusal } from '../../core/errors';
import { type Charge, insertPayment } from '../../queries/payments';
import { requireGateway } from '../features';
import { type Attempt, firstAnswerTo, onceFor } from '../idempotency';
import { holdCredit } from './credit';
import { ASK_EVERY_MS } from './follow-up';

type PaymentAttempt = Attempt & { request: { expectedPayable?: number | null } };

const MAX_PRICINGS = 5;
/** Another payment took the credit or the booked offer that this one was priced with. */
const OUTRUN = conflict('amount_changed', 'The amount has changed. Nothing was charged');

async function createOrder(ctx: Context, paymentId: string, amount: number): Promise<string> {
  return requireGateway(ctx)
    .createOrder({ paymentId, amount })
    .catch((err: unknown) => {
      ctx.log.error({ err }, 'The gateway made no order');
      throw new Refusal(
        503,
        'gateway_unavailable',
        "Payments aren't going through. Nothing was charged",
      );
    });
}

async function openAt(ctx: Context, attempt: PaymentAttempt, charge: Charge): Promise<Payment> {
  const { userId, request } = attempt;
  if (charge.payable !== (request.expectedPayable ?? charge.payable)) {
    throw conflict(
      'amount_changed',
      `The amount is now ${formatPaise(charge.payable)}. Nothing was charged`,
    );
  }
  // The order comes first, so that no lock waits on the gateway. If the rest fails, nobody
  // ever learns the order's id, and so nobody can pay it.
  const id = randomUUID();
  const gatewayOrderId = await createOrder(ctx, id, charge.payable);

  const now = ctx.clock.now();
  const times = {
    createdAt: now,
    expiresAt: later(now, PAYMENT_HOLD_MS),
    followUpAt: later(now, ASK_EVERY_MS),
  };
  return onceFor(ctx, attempt, async (tx) => {
    const payment = await insertPayment(tx, { ...charge, ...times, id, userId, gatewayOrderId });
    if (!(await holdCredit(tx, payment, now))) throw OUTRUN;
    return payment;
  }).catch(onBreach({ booked_offer_is_used_once: () => OUTRUN }));
}

/** Prices something, makes the gateway's order and holds the promo credit, once for a key. */
export async function openPayment(
  ctx: Context,
  attempt: PaymentAttempt,
  price: () => Promise<Charge>,
): Promise<Payment> {
  let failure: unknown;
  for (let pricings = 0; ; pricings++) {
    // Asked after a failure too: a twin request may just have changed the price by succeeding.
    const first = await firstAnswerTo<Payment>(ctx, attempt);
    if (first) return first;
    if (failure && (failure !== OUTRUN || pricings === MAX_PRICINGS)) throw failure;
    try {
      return await openAt(ctx, attempt, await price());
    } catch (error) {
      failure = error;
    }
  }
}
