import { DAY_MS, later } from '@aaiye/rules/time';
import { type AdminEvent, type CancelPreview } from '@aaiye/schemas/admin/event';

import { type Context } from '../../core/context';
import { conflict } from '../../core/errors';
import {
  listOrdersToUndo,
  sumPaidOrders,
  updateEvent,
  windUpEvents,
} from '../../queries/events/admin-events';
import { markFailed, markRefunded } from '../payments/transitions';
import { editEvent, getAdminEvent } from './editing';

export async function previewCancelling(ctx: Context, id: string): Promise<CancelPreview> {
  const event = await getAdminEvent(ctx, id);
  return sumPaidOrders(ctx.db, event.id);
}

/** Stops sales and voids the tickets at once. The job below does the rest, whatever crashes. */
export function cancelEvent(ctx: Context, id: string, cancelReason: string): Promise<AdminEvent> {
  return editEvent(ctx, id, async (tx, event) => {
    if (event.cancelledAt) throw conflict('wrong_status', 'This event is already cancelled');
    await updateEvent(tx, id, { cancelledAt: ctx.clock.now(), cancelReason });
  });
}

/**
 * Closes and refunds what cancelled events still have, such as an order that was under way at
 * the time. Following up each payment then returns its money.
 */
export async function undoCancelledOrders(ctx: Context): Promise<number> {
  const orders = await listOrdersToUndo(ctx.db);
  for (const { id, status, reason } of orders) {
    await (status === 'paid' ? markRefunded(ctx, id, reason) : markFailed(ctx, id, 'cancelled'));
  }
  // No order is still under way a day after the cancellation.
  if (!orders.length) await windUpEvents(ctx.db, later(ctx.clock.now(), -DAY_MS));
  return orders.length;
}
