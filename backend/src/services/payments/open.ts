import { randomUUID } from 'node:crypto';

import { formatPaise } from '@aaiye/rules/format';
import { PAYMENT_HOLD_MS } from '@aaiye/rules/payment';
import { later } from '@aaiye/rules/time';
import { type Payment } from '@aaiye/schemas/payment';

import { type Context, type DataContext } from '../../core/context';
import { conflict, found, onBreach, Refusal } from '../../core/errors';
import { countOrderedSeats } from '../../queries/caps';
import { lockTierLoads } from '../../queries/events/tiers';
import { type Charge, insertPayment } from '../../queries/payments/payments';
import { requireGateway } from '../features';
import { type Attempt, firstAnswerTo, onceFor } from '../idempotency';
import { holdCredit } from './credit';
import { ASK_EVERY_MS } from './follow-up';
import { markFailed, markPaid } from './transitions';

type PaymentAttempt = Attempt & { request: { expectedPayable?: number | null } };

const MAX_PRICINGS = 5;
/** Another payment took the credit, the booked offer or the seats that this one was priced with. */
const OUTRUN = conflict('amount_changed', 'The amount has changed. Nothing was charged');
const explainBreach = onBreach({
  booked_offer_is_used_once: () => OUTRUN,
  buyer_has_one_open_order: () => OUTRUN,
  tier_is_not_oversold: () => OUTRUN,
});

/** For `.catch()` on a call to the gateway that must succeed before a payment can be opened. */
export function explainOutage(ctx: Context): (err: unknown) => never {
  return (err) => {
    if (err instanceof Refusal) throw err;
    ctx.log.error({ err }, 'The gateway gave no answer, so no payment was opened');
    throw new Refusal(
      503,
      'gateway_unavailable',
      "Payments aren't going through. Nothing was charged",
    );
  };
}

/** Runs in one transaction, so an order that is refused leaves the one before it open. */
async function record(
  ctx: DataContext,
  { replaces, ...charge }: Charge,
  ids: Pick<Payment, 'id' | 'userId' | 'gatewayOrderId'>,
): Promise<Payment> {
  if (replaces && !(await markFailed(ctx, replaces.id, 'cancelled'))) throw OUTRUN;
  const now = ctx.clock.now();
  const payment = await insertPayment(ctx.db, {
    ...charge,
    ...ids,
    createdAt: now,
    expiresAt: later(now, PAYMENT_HOLD_MS),
    followUpAt: later(now, ASK_EVERY_MS),
  });
  if (!(await holdCredit(ctx.db, payment, now))) throw OUTRUN;
  if (replaces && 'tierId' in charge && charge.tierId !== replaces.tierId)
    await lockTierLoads(ctx.db, [replaces.tierId, charge.tierId]);
  return payment.payable ? payment : found(await markPaid(ctx, payment.id), 'payment');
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
  const gatewayOrderId = charge.payable
    ? await requireGateway(ctx)
        .createOrder({ paymentId: id, amount: charge.payable })
        .catch(explainOutage(ctx))
    : null;

  return onceFor(ctx, attempt, async (tx) => {
    const payment = await record({ db: tx, clock: ctx.clock }, charge, {
      id,
      userId,
      gatewayOrderId,
    });
    // `buyer_has_one_open_order` made this order wait for any rival, so the count is exact.
    const seats = 'eventId' in charge ? await countOrderedSeats(tx, userId, charge.eventId) : 0;
    if (seats > ctx.limits.ticketsPerEvent.count) throw OUTRUN;
    return payment;
  }).catch(explainBreach);
}

/** Prices something, makes the gateway's order and holds its credit and seats, once for a key. */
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
