import { type Context } from '../core/context';
import { MAX_PUSHES_PER_SEND } from '../gateways/push';
import { claimDuePushes, deletePushes } from '../queries/push-queue';
import { dropPushTokens } from '../queries/sessions';

const RETRY_MS = 30_000;
/** With waits that grow by RETRY_MS each time, this is about a day. */
const MAX_ATTEMPTS = 75;

export async function deliverPushes(ctx: Context): Promise<number> {
  const batch = { limit: MAX_PUSHES_PER_SEND, retryMs: RETRY_MS };
  const claimed = await claimDuePushes(ctx.db, batch, ctx.clock.now());
  if (!claimed.length) return 0;

  const sendable = claimed.flatMap(({ id, token, content, attempts }) =>
    token && attempts <= MAX_ATTEMPTS ? { id, token, content } : [],
  );
  const outcomes = sendable.length ? await ctx.gateways.push.send(sendable) : [];
  const unregistered = sendable.filter((_, index) => outcomes[index] === 'unregistered');
  const toRetry = sendable.filter((_, index) => outcomes[index] === 'retry').map(({ id }) => id);

  await deletePushes(
    ctx.db,
    claimed.map(({ id }) => id).filter((id) => !toRetry.includes(id)),
  );
  await dropPushTokens(
    ctx.db,
    unregistered.map(({ token }) => token),
  );
  return claimed.length;
}
