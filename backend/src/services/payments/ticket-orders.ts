import { priceTickets } from '@aaiye/rules/tickets';
import { type Payment } from '@aaiye/schemas/payment';
import { type TicketOrder } from '@aaiye/schemas/ticket';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { conflict, found, invalid } from '../../core/errors';
import { findTicketTerms } from '../../queries/events/ticket-terms';
import { type Charge, findPayment } from '../../queries/payments/payments';
import { requireRoomForTickets } from '../caps';
import { explainOutage, openPayment } from './open';
import { reconcile } from './reconcile';

async function isStillOpen(ctx: Context, paymentId: string): Promise<boolean> {
  const payment = found(await findPayment(ctx.db, paymentId), 'payment');
  const { status } = await reconcile(ctx, payment).catch(explainOutage(ctx));
  return status === 'created';
}

/** One read refuses a rush on a full tier, before any lock is taken or the gateway is called. */
async function priceOrder(ctx: Context, userId: string, order: TicketOrder): Promise<Charge> {
  const { eventId, qty, usePromo } = order;
  const terms = await findTicketTerms(ctx.db, { userId, now: ctx.clock.now() }, order);
  const { isCancelled, hasStarted, tier, credit, owned, openOrder } = found(terms, 'event');
  if (isCancelled) throw conflict('sales_closed', 'This event has been cancelled');
  if (hasStarted) throw conflict('sales_closed', 'Sales closed when this event started');
  if (!tier) throw invalid({ tier: 'This event has no such tier' });
  if (tier.seatsLeft < qty)
    throw conflict('sold_out', tier.seatsLeft ? `Only ${tier.seatsLeft} left` : 'Sold out');
  requireRoomForTickets(ctx, owned, qty);
  if (openOrder && !(await isStillOpen(ctx, openOrder.id))) return priceOrder(ctx, userId, order);

  const amounts = priceTickets(tier.price, qty, usePromo ? credit : 0);
  return { ...amounts, eventId, tierId: tier.id, qty, replaces: openOrder };
}

export function orderTickets(
  ctx: Context,
  caller: Pick<Caller, 'id'>,
  request: TicketOrder,
  key?: string,
): Promise<Payment> {
  return openPayment(ctx, { userId: caller.id, key, request }, () =>
    priceOrder(ctx, caller.id, request),
  );
}
