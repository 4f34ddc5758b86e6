import { DAY_MS, later, MINUTE_MS } from '@aaiye/rules/time';

import { type Context } from '../../core/context';
import { MAX_PUSHES_PER_SEND, MAX_RECEIPTS_PER_READ } from '../../gateways/push';
import { dropPushTokens } from '../../queries/accounts/sessions';
import {
  awaitReceipts,
  claimDueReceipts,
  deleteReceipts,
} from '../../queries/messages/push-receipts';
import { deliver } from './delivery';

const RECEIPT_WAIT_MS = 15 * MINUTE_MS;
/** The relay keeps a receipt for a day. */
const MAX_RECEIPT_READS = DAY_MS / RECEIPT_WAIT_MS;

export function deliverPushes(ctx: Context): Promise<number> {
  return deliver(ctx, { channel: 'push', limit: MAX_PUSHES_PER_SEND }, async (messages) => {
    const pushes = messages.map(({ to, content }) => ({ token: to, content }));
    const outcomes = await ctx.gateways.push.send(pushes);

    const receipts = pushes.flatMap(({ token }, index) => {
      const outcome = outcomes[index];
      return typeof outcome === 'object' ? { id: outcome.receiptId, token } : [];
    });
    await awaitReceipts(ctx.db, receipts, later(ctx.clock.now(), RECEIPT_WAIT_MS));
    const gone = pushes.filter((_, index) => outcomes[index] === 'unregistered');
    await dropPushTokens(
      ctx.db,
      gone.map(({ token }) => token),
    );
    return messages.filter((_, index) => outcomes[index] === 'retry');
  });
}

/** Learns which devices are gone. A push that failed this late is old news, and isn't resent. */
export async function readPushReceipts({ db, clock, gateways }: Context): Promise<number> {
  const now = clock.now();
  const batch = { limit: MAX_RECEIPTS_PER_READ, retryAt: later(now, RECEIPT_WAIT_MS) };
  const due = await claimDueReceipts(db, batch, now);
  if (!due.length) return 0;

  // Forgotten first, so that a relay that never answers leaves no token behind.
  const lastChances = due.filter(({ attempts }) => attempts >= MAX_RECEIPT_READS);
  await deleteReceipts(
    db,
    lastChances.map(({ id }) => id),
  );

  const ids = due.map(({ id }) => id);
  const outcomes = await gateways.push.readReceipts(ids);
  const gone = due.filter((_, index) => outcomes[index] === 'unregistered');
  await dropPushTokens(
    db,
    gone.map(({ token }) => token),
  );
  await deleteReceipts(
    db,
    ids.filter((_, index) => outcomes[index]),
  );
  return due.length;
}
