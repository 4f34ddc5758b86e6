import { type Caller } from '@aaiye/backend/core/caller';
import { type Context } from '@aaiye/backend/core/context';
import { assignDoorStaff } from '@aaiye/backend/services/events/editing';
import { reconcile } from '@aaiye/backend/services/payments/reconcile';
import { orderTickets } from '@aaiye/backend/services/payments/ticket-orders';
import { DAY_MS, later } from '@aaiye/rules/time';
import { type TicketOrder } from '@aaiye/schemas/ticket';

import { standInGateway } from '../../stand-ins/gateway';
import { TEST_LOGINS } from '../../test-logins';
import { diceFor, inTurn } from '../dice';
import { type People } from '../people';
import { backAt } from '../visit';

const OTHER_PARTIES = [4, 2, 6, 1, 3, 2, 5, 8, 2, 4];

export async function sellTickets(
  ctx: Context,
  buyer: Caller,
  order: Pick<TicketOrder, 'eventId' | 'tier' | 'qty'>,
): Promise<void> {
  const payments = standInGateway();
  const daysAgo = diceFor(`${order.tier} ${order.qty}`).between(1, 28);
  const then = backAt(
    { ...ctx, gateways: { ...ctx.gateways, payments } },
    later(ctx.clock.now(), -daysAgo * DAY_MS),
  );
  const payment = await orderTickets(then, buyer, { ...order, usePromo: false });
  payments.decide(String(payment.gatewayOrderId), 'paid');
  await reconcile(then, payment);
}

/** Puts the test staff on an event's door, and the test diner and a friend in its audience. */
export async function openDoor(
  ctx: Context,
  eventId: string,
  { diner, regulars }: People,
): Promise<void> {
  const seats = { eventId, tier: 'General' };
  await assignDoorStaff(ctx, eventId, [TEST_LOGINS.staff]);
  await sellTickets(ctx, diner, { ...seats, qty: 2 });
  for (const [index, qty] of OTHER_PARTIES.entries())
    await sellTickets(ctx, inTurn(regulars, index), { ...seats, qty });
}
